import { useTranslation } from 'react-i18next';

import { useVerifyEntitlement } from '../../hooks/premium/useEntitlement';
import { useSyncState } from '../../hooks/sync/useSync';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';

/** Replaces premium content while the access level is `unverified`. */
export function VerificationPrompt() {
  const { t } = useTranslation();
  const verification = useVerifyEntitlement();
  const isSyncing = useSyncState().status === 'syncing';
  if (isSyncing) return <LoadingState message={t('premium.verification.loading')} />;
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
