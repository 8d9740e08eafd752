import { useTranslation } from 'react-i18next';

import { useVerifyEntitlement } from '../../hooks/premium/useEntitlement';
import { EmptyState } from '../ui/EmptyState';

/** Replaces premium content while the access level is `unverified`. */
export function VerificationPrompt() {
  const { t } = useTranslation();
  const verification = useVerifyEntitlement();
  return (
    <EmptyState
      icon="offline"
      tone="warning"
      title={t('premium.verification.title')}
      message={t('premium.verification.message')}
      action={{
        label: t('premium.verification.action'),
        isLoading: verification.isPending,
        onPress: verification.mutate,
      }}
    />
  );
}
