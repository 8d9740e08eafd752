import { MIN_SEARCH_QUERY_LENGTH } from '@certame/contract';
import { useTranslation } from 'react-i18next';

import type { QuestionSearch } from '../../hooks/search/useQuestionSearch';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { ErrorNotice } from '../ui/ErrorNotice';
import { QueryContent } from '../ui/QueryContent';
import { SearchResultCard } from './SearchResultCard';

export function SearchResultList({ search }: { search: QuestionSearch }) {
  const { t } = useTranslation();
  const { resultsQuery } = search;

  if (!search.isQueryValid) {
    return (
      <EmptyState
        icon="search"
        title={t('search.promptTitle')}
        message={t('search.promptMessage', { minLength: MIN_SEARCH_QUERY_LENGTH })}
      />
    );
  }

  const nextPageFooter = (
    <>
      <ErrorNotice error={resultsQuery.error} />
      <Button
        label={t('search.loadMore')}
        variant="text"
        isLoading={resultsQuery.isFetching}
        onPress={search.loadNextPage}
      />
    </>
  );
  return (
    <QueryContent query={resultsQuery} offlineMessage={t('search.offline')}>
      {(results) => (
        <CardList
          items={results}
          getKey={(result) => result.id}
          renderCard={(result, index) => (
            <SearchResultCard result={result} onPress={() => search.openResult(index)} />
          )}
          footer={resultsQuery.hasNextPage ? nextPageFooter : undefined}
          emptyState={
            <EmptyState
              icon="noResults"
              tone="neutral"
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
            />
          }
          onEndReached={resultsQuery.isError ? undefined : search.loadNextPage}
        />
      )}
    </QueryContent>
  );
}
