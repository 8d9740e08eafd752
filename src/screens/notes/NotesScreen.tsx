import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from 'react-i18next';

import { NoteDeletionDialog } from '../../components/notes/NoteDeletionDialog';
import { NoteList } from '../../components/notes/NoteList';
import { HistoryEmptyState } from '../../components/progress/HistoryEmptyState';
import { Page } from '../../components/ui/Page';
import { QueryContent } from '../../components/ui/QueryContent';
import { TopBar } from '../../components/ui/TopBar';
import { useNotes } from '../../hooks/notes/useNotes';
import type { ScreenProps } from '../../navigation/routes';

export function NotesScreen({ navigation }: ScreenProps<'Notes'>) {
  const { t } = useTranslation();
  const notesQuery = useNotes();
  const hasNotes = Boolean(notesQuery.data?.length);
  const [deletionQuestionId, setDeletionQuestionId] = useState<string | null>(null);

  function openDeletionDialog(questionId: string): void {
    Keyboard.dismiss();
    setDeletionQuestionId(questionId);
  }

  const closeDeletionDialog = () => setDeletionQuestionId(null);
  const openSubjects = () => navigation.popTo('Tabs', { screen: 'Subjects' });

  return (
    <>
      <Page header={<TopBar title={t('notes.title')} />} isScrollable={!hasNotes}>
        <QueryContent query={notesQuery}>
          {(notes) =>
            hasNotes ? (
              <NoteList notes={notes} onDelete={openDeletionDialog} />
            ) : (
              <HistoryEmptyState
                icon="note"
                tone="warning"
                title={t('notes.empty.title')}
                message={t('notes.empty.message')}
                action={{ label: t('notes.empty.action'), onPress: openSubjects }}
              />
            )
          }
        </QueryContent>
      </Page>
      {deletionQuestionId !== null && (
        <NoteDeletionDialog
          questionId={deletionQuestionId}
          onDeleted={closeDeletionDialog}
          onCancel={closeDeletionDialog}
        />
      )}
    </>
  );
}
