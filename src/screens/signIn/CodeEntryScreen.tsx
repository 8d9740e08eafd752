import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@certame/contract';

import { ResendCodeButton } from '../../components/signIn/ResendCodeButton';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Heading';
import { Page } from '../../components/ui/Page';
import { TextField } from '../../components/ui/TextField';
import { TopBar } from '../../components/ui/TopBar';
import { Typography } from '../../components/ui/Typography';
import { useCancelSignIn, useSignInState, useVerifyCode } from '../../hooks/signIn/useSignIn';
import { translateError } from '../../i18n/translateError';
import type { ScreenProps } from '../../navigation/routes';
import { FONT_FAMILY, GAP, TEXT_STYLES } from '../../theme/tokens';

export function CodeEntryScreen({ navigation }: ScreenProps<'CodeEntry'>) {
  const { t } = useTranslation();
  const { pendingCode } = useSignInState();
  const verification = useVerifyCode();
  const { mutate: cancelSignIn } = useCancelSignIn();
  const [code, setCode] = useState('');

  useEffect(
    () => navigation.addListener('beforeRemove', () => cancelSignIn()),
    [navigation, cancelSignIn],
  );

  // The input has no `maxLength`, which would cut a pasted "012 345" before its space is removed.
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) verification.mutate(digits);
    else verification.reset();
  }

  return (
    <Page
      gutter="xl"
      header={<TopBar />}
      footer={
        <Button
          label={t('signIn.code.action')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      <Heading variant="headline">{t('signIn.code.title')}</Heading>
      <Typography tone="neutral">
        {`${t('signIn.code.subtitle', { length: SIGN_IN_CODE_LENGTH })} `}
        <Typography weight="semibold">{pendingCode?.email}</Typography>
      </Typography>
      <TextField
        label={t('signIn.code.label')}
        hint={t('signIn.code.hint', { minutes: SIGN_IN_CODE_TTL_MINUTES })}
        errorMessage={verification.error ? translateError(t, verification.error) : undefined}
        placeholder={'•'.repeat(SIGN_IN_CODE_LENGTH)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={changeCode}
        style={styles.codeInput}
      />
      {pendingCode && <ResendCodeButton pendingCode={pendingCode} onSent={() => changeCode('')} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    textAlign: 'center',
    letterSpacing: GAP.md,
    fontFamily: FONT_FAMILY.bold,
    fontSize: TEXT_STYLES.pageTitle.fontSize,
  },
});
