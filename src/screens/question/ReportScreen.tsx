import { StyleSheet } from 'react-native';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { ConfirmationDialog } from '../../components/ui/ConfirmationDialog';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { FormField } from '../../components/ui/FormField';
import { Page } from '../../components/ui/Page';
import { RadioCards } from '../../components/ui/RadioCards';
import { TextField } from '../../components/ui/TextField';
import { TopBar } from '../../components/ui/TopBar';
import {
  MAX_DETAILS_LENGTH,
  REPORT_REASONS,
  useReportForm,
} from '../../hooks/question/useReportForm';
import { useScrollToEndOnKeyboard } from '../../hooks/question/useScrollToEndOnKeyboard';
import type { ScreenProps } from '../../navigation/routes';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const form = useReportForm(route.params.questionId);
  const reasonChoices = REPORT_REASONS.map((value) => ({
    value,
    label: t(`reports.reasons.${value}`),
  }));
  return (
    <Page
      scrollRef={useScrollToEndOnKeyboard()}
      header={<TopBar title={t('reports.title')} navigationIcon="close" />}
      footer={
        <>
          <ErrorNotice error={form.sendError} />
          <Button label={t('reports.send')} isLoading={form.isSending} onPress={form.sendReport} />
        </>
      }
    >
      <Controller
        control={form.control}
        name="reason"
        rules={{ deps: 'details' }}
        render={({ field, fieldState }) => (
          <FormField
            label={t('reports.prompt')}
            errorMessage={fieldState.error && t('reports.reasonRequired')}
          >
            <RadioCards
              label={t('reports.prompt')}
              choices={reasonChoices}
              value={field.value}
              onChange={field.onChange}
            />
          </FormField>
        )}
      />
      <Controller
        control={form.control}
        name="details"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('reports.details')}
            isOptional={form.areDetailsOptional}
            placeholder={t('reports.detailsPlaceholder')}
            errorMessage={fieldState.error && t('reports.detailsRequired')}
            multiline
            textAlignVertical="top"
            maxLength={MAX_DETAILS_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
            style={styles.details}
          />
        )}
      />
      {form.discardDialogProps && <ConfirmationDialog {...form.discardDialogProps} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  details: { height: 112 },
});
