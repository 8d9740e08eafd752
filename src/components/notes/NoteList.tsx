import { useTranslation } from 'react-i18next';

import type { Note } from '@certame/contract';

import { useNoteSearch } from '../../hooks/notes/useNoteSearch';
import { useManualSync } from '../../hooks/sync/useManualSync';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { Typography } from '../ui/Typography';
import { NoteCard } from './NoteCard';

type Props = { notes: Note[]; onDelete: (questionId: string) => void };

export function NoteList({ notes, onDelete }: Props) {
  const { t } = useTranslation();
  const { query, setQuery, matchingNotes } = useNoteSearch(notes);
  return (
    <CardList
      items={matchingNotes}
      getKey={(note) => note.id}
      renderCard={(note) => <NoteCard note={note} onDelete={() => onDelete(note.questionId)} />}
      header={
        <>
          <SearchField label={t('notes.search')} value={query} onChangeText={setQuery} />
          <Typography aria-live="polite" variant="supporting" tone="neutral">
            {t('notes.count', { count: matchingNotes.length })}
          </Typography>
        </>
      }
      emptyState={
        <EmptyState
          icon="noResults"
          tone="neutral"
          title={t('notes.noResults.title')}
          message={t('notes.noResults.message')}
          action={{ label: t('notes.noResults.action'), onPress: () => setQuery('') }}
        />
      }
      onRefresh={useManualSync()}
    />
  );
}
