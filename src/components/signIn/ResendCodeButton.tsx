import { useTranslation } from 'react-i18next';

import { RESEND_COOLDOWN_SECONDS } from '@certame/contract';

import type { PendingCode } from '../../data/account/authStorage';
import { useRequestCode } from '../../hooks/signIn/useSignIn';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { formatDuration } from '../../i18n/formatDuration';
import { showToast } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';

type Props = { pendingCode: PendingCode; onSent: () => void };

export function ResendCodeButton({ pendingCode, onSent }: Props) {
  const { t } = useTranslation();
  const codeRequest = useRequestCode();
  const cooldownSeconds = useRemainingSeconds(
    Date.parse(pendingCode.requestedAt) + RESEND_COOLDOWN_SECONDS * 1000,
  );

  function reportSent(): void {
    showToast(t('signIn.code.resent'));
    onSent();
  }

  return (
    <>
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={
          cooldownSeconds > 0
            ? t('signIn.code.resendCountdown', { time: formatDuration(cooldownSeconds) })
            : t('signIn.code.resend')
        }
        variant="text"
        size="small"
        isDisabled={cooldownSeconds > 0}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(pendingCode.email, { onSuccess: reportSent })}
      />
    </>
  );
}
