import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useUserData } from '../../store/appContext';
import { showToast } from '../../store/toastStore';
import { useAction } from '../useAction';
import { useFocusedStore } from '../useFocusedStore';

function useNoteRevision(): number {
  return useFocusedStore(useUserData().notes.state, (state) => state.revision);
}

/** `data` is null when the question has no note. */
export function useNote(questionId: string) {
  const { notes } = useUserData();
  return useQuery({
    queryKey: ['note', questionId, useNoteRevision()],
    queryFn: () => notes.getNote(questionId),
    placeholderData: keepPreviousData,
  });
}

export function useNotes() {
  const { notes } = useUserData();
  return useQuery({
    queryKey: ['notes', useNoteRevision()],
    queryFn: notes.listNotes,
    placeholderData: keepPreviousData,
  });
}

export function useDeleteNote() {
  const { t } = useTranslation();
  const { notes } = useUserData();
  return useAction(async (questionId: string) => {
    await notes.deleteNote(questionId);
    showToast(t('notes.deleted'));
  });
}
