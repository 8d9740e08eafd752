import type { Subject } from '@certame/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { useUserData } from '../../store/appContext';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';

type Props = { subject: Subject; onClose: () => void };

export function DownloadRemovalDialog({ subject, onClose }: Props) {
  const { t } = useTranslation();
  const removal = useAction(useUserData().content.removeDownload);
  return (
    <ConfirmationDialog
      title={t('downloads.removal.title')}
      message={t('downloads.removal.message', { name: subject.name })}
      confirmLabel={t('downloads.removal.confirm')}
      isDestructive
      isLoading={removal.isPending}
      onConfirm={() => removal.mutate(subject.id, { onSettled: onClose })}
      onCancel={onClose}
    />
  );
}
