import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../../hooks/account/useDeleteAccount';
import { Button } from '../ui/Button';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  // The dialog closes first, because its cancel button cannot stop a request that has been sent.
  function confirmDeletion(): void {
    setIsDialogOpen(false);
    deletion.mutate();
  }

  return (
    <>
      <Button
        label={t('account.deletion.action')}
        tone="danger"
        icon="delete"
        isLoading={deletion.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmationDialog
          title={t('account.deletion.confirmation.title')}
          message={t('account.deletion.confirmation.message')}
          confirmLabel={t('account.deletion.confirmation.confirm')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
