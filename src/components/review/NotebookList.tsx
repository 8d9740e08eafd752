import { useTranslation } from 'react-i18next';

import { useStartSession } from '../../hooks/practice/useStartSession';
import type { ErrorNotebook } from '../../hooks/review/useErrorNotebook';
import { useManualSync } from '../../hooks/sync/useManualSync';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { NotebookEntryCard } from './NotebookEntryCard';
import { NotebookFilters } from './NotebookFilters';

export function NotebookList({ notebook }: { notebook: ErrorNotebook }) {
  const { t } = useTranslation();
  const { mutate: startSession } = useStartSession();
  const { entries, matchingEntries, filter, setFilter, clearFilter } = notebook;
  return (
    <CardList
      items={matchingEntries}
      getKey={(entry) => entry.id}
      renderCard={(entry) => (
        <NotebookEntryCard
          entry={entry}
          onPress={() => startSession({ source: { kind: 'singleQuestion' }, questions: [entry] })}
        />
      )}
      header={<NotebookFilters entries={entries} filter={filter} onChange={setFilter} />}
      emptyState={
        <EmptyState
          icon="noResults"
          tone="neutral"
          title={t('notebook.noResults.title')}
          message={t('notebook.noResults.message')}
          action={{ label: t('notebook.noResults.action'), onPress: clearFilter }}
        />
      }
      onRefresh={useManualSync()}
    />
  );
}
