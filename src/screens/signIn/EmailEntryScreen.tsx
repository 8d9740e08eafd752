import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Heading } from '../../components/ui/Heading';
import { Page } from '../../components/ui/Page';
import { TextField } from '../../components/ui/TextField';
import { TopBar } from '../../components/ui/TopBar';
import { useEmailForm } from '../../hooks/signIn/useEmailForm';
import type { ScreenProps } from '../../navigation/routes';

export function EmailEntryScreen({ navigation }: ScreenProps<'EmailEntry'>) {
  const { t } = useTranslation();
  const form = useEmailForm(() => navigation.navigate('CodeEntry'));
  return (
    <Page
      gutter="xl"
      header={<TopBar />}
      footer={
        <Button
          label={t('signIn.email.action')}
          isLoading={form.isSending}
          onPress={form.sendCode}
        />
      }
    >
      <Heading variant="headline">{t('signIn.email.title')}</Heading>
      <ErrorNotice error={form.requestError} />
      <TextField
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        hint={t('signIn.email.hint')}
        errorMessage={form.isEmailInvalid ? t('signIn.email.invalid') : undefined}
        icon="email"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={form.email}
        onChangeText={form.setEmail}
        onSubmitEditing={form.sendCode}
      />
    </Page>
  );
}
