import { useTranslation } from 'react-i18next';

import { usePrepareSignOut, useSignOut } from '../../hooks/account/useSignOut';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { MenuRow } from './MenuRow';

/** Always asks first: signing in again needs a connection, which the user may not have. */
export function SignOutRow() {
  const { t } = useTranslation();
  const upload = usePrepareSignOut();
  const signOut = useSignOut();
  const hasUnsentItems = upload.isSuccess && upload.data > 0;
  return (
    <>
      <MenuRow icon="signOut" title={t('account.signOut.action')} onPress={() => upload.mutate()} />
      {(upload.isPending || upload.isSuccess) && (
        <ConfirmationDialog
          title={t('account.signOut.title')}
          message={
            upload.isSuccess
              ? t('account.signOut.message', { count: upload.data })
              : t('account.signOut.uploading')
          }
          confirmLabel={t(
            hasUnsentItems ? 'account.signOut.confirmUnsent' : 'account.signOut.confirm',
          )}
          isDestructive={hasUnsentItems}
          isLoading={upload.isPending || signOut.isPending}
          onConfirm={signOut.mutate}
          onCancel={upload.reset}
        />
      )}
    </>
  );
}
