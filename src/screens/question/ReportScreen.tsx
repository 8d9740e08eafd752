import { StyleSheet } from 'react-native';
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
  const { reasonController, detailsController, ...form } = useReportForm(route.params.questionId);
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
      <FormField
        label={t('reports.prompt')}
        errorMessage={reasonController.fieldState.error && t('reports.reasonRequired')}
      >
        <RadioCards
          label={t('reports.prompt')}
          choices={reasonChoices}
          value={reasonController.field.value}
          onChange={reasonController.field.onChange}
        />
      </FormField>
      <TextField
        ref={detailsController.field.ref}
        label={t('reports.details')}
        isOptional={reasonController.field.value !== 'other'}
        placeholder={t('reports.detailsPlaceholder')}
        errorMessage={detailsController.fieldState.error && t('reports.detailsRequired')}
        multiline
        textAlignVertical="top"
        maxLength={MAX_DETAILS_LENGTH}
        value={detailsController.field.value}
        onChangeText={detailsController.field.onChange}
        style={styles.details}
      />
      {form.discardDialogProps && <ConfirmationDialog {...form.discardDialogProps} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  details: { height: 112 },
});
