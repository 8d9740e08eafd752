import { useTranslation } from 'react-i18next';

import { NoteEditor } from '../../components/notes/NoteEditor';
import { ErrorState } from '../../components/ui/ErrorState';
import { LoadingState } from '../../components/ui/LoadingState';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { useNote } from '../../hooks/notes/useNotes';
import type { ScreenProps } from '../../navigation/routes';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { t } = useTranslation();
  const { question } = route.params;
  const { data: note, error, refetch } = useNote(question.id);
  if (note !== undefined) return <NoteEditor question={question} note={note} />;
  return (
    <Page header={<TopBar title={t('notes.editor.title')} navigationIcon="close" />}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Page>
  );
}
