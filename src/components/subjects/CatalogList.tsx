import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MIN_SEARCH_QUERY_LENGTH, type Subject } from '@certame/contract';
import { useTranslation } from 'react-i18next';

import type { CatalogResult } from '../../hooks/search/useCatalogSearch';
import { useManualSync } from '../../hooks/sync/useManualSync';
import { useAction } from '../../hooks/useAction';
import { DownloadRemovalDialog } from '../downloads/DownloadRemovalDialog';
import { QuestionSearchLink } from '../search/QuestionSearchLink';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { SubjectCard } from './SubjectCard';
import { TopicCard } from './TopicCard';

type Props = { query: string; results: CatalogResult[] };

export function CatalogList({ query, results }: Props) {
  const { t } = useTranslation();
  const manualSync = useAction(useManualSync());
  const [subjectToRemove, setSubjectToRemove] = useState<Subject | null>(null);

  function openRemovalDialog(subject: Subject): void {
    // The search keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    setSubjectToRemove(subject);
  }

  function renderResult({ subject, topic }: CatalogResult) {
    if (topic) return <TopicCard subject={subject} topic={topic} hasSubjectName />;
    return <SubjectCard subject={subject} onRemoveDownload={() => openRemovalDialog(subject)} />;
  }

  const emptyBankState = (
    <EmptyState
      icon="subjects"
      title={t('subjects.emptyTitle')}
      message={t('subjects.emptyMessage')}
      action={{
        label: t('subjects.refresh'),
        isLoading: manualSync.isPending,
        onPress: manualSync.mutate,
      }}
    />
  );
  const noMatchesState = (
    <EmptyState
      icon="noResults"
      tone="neutral"
      title={t('subjects.noMatchesTitle')}
      message={t('subjects.noMatchesMessage')}
    />
  );

  return (
    <>
      <CardList
        // A new query starts at the top of the list.
        key={query}
        items={results}
        getKey={({ subject, topic }) => `${subject.id}/${topic?.id ?? ''}`}
        renderCard={renderResult}
        header={
          query.length >= MIN_SEARCH_QUERY_LENGTH ? <QuestionSearchLink query={query} /> : undefined
        }
        emptyState={query === '' ? emptyBankState : noMatchesState}
        onRefresh={manualSync.mutateAsync}
      />
      {subjectToRemove && (
        <DownloadRemovalDialog subject={subjectToRemove} onClose={() => setSubjectToRemove(null)} />
      )}
    </>
  );
}
