import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '../../lib/services/appServices';
import { Button } from '../ui/Button';
import { ModalCard } from '../ui/ModalCard';

type Props = DateTimePickerProps & {
  renderInput: (value: Date, setValue: (value: Date) => void) => ReactNode;
};

/** A sheet with a confirm button, for an input that has no dialog of its own. */
export function DateTimePickerSheet({
  title,
  initialValue,
  onConfirm,
  onDismiss,
  renderInput,
}: Props) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  return (
    <ModalCard
      title={title}
      placement="bottom"
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(value)} />}
    >
      {renderInput(value, setValue)}
    </ModalCard>
  );
}
