import { useTranslation } from 'react-i18next';

import { useDeleteNote } from '../../hooks/notes/useNotes';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';

type Props = { questionId: string; onDeleted: () => void; onCancel: () => void };

export function NoteDeletionDialog({ questionId, onDeleted, onCancel }: Props) {
  const { t } = useTranslation();
  const { mutate: deleteNote, isPending } = useDeleteNote();
  return (
    <ConfirmationDialog
      title={t('notes.deletion.title')}
      message={t('notes.deletion.message')}
      confirmLabel={t('notes.deletion.confirm')}
      isDestructive
      isLoading={isPending}
      onConfirm={() => deleteNote(questionId, { onSuccess: onDeleted })}
      onCancel={onCancel}
    />
  );
}
