import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ModalCard } from './ModalCard';
import { Typography } from './Typography';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Open while it is mounted. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  return (
    <ModalCard
      title={title}
      placement="center"
      onDismiss={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'danger' : 'action'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="outlined" onPress={onCancel} />
        </>
      }
    >
      <Typography tone="neutral">{message}</Typography>
    </ModalCard>
  );
}
