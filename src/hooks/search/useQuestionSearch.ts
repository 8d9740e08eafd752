import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MIN_SEARCH_QUERY_LENGTH } from '@certame/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useUserData } from '../../store/appContext';
import { useStartSession } from '../practice/useStartSession';

const SEARCH_DEBOUNCE_MS = 500;

/** Searches question stems on the server, a page at a time. */
export function useQuestionSearch(initialText: string) {
  const { content } = useUserData();
  const sessionStart = useStartSession();
  const [searchText, setSearchText] = useState(initialText);
  const [query] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  // The server counts code points, not UTF-16 units.
  const isQueryValid = [...query].length >= MIN_SEARCH_QUERY_LENGTH;

  const resultsQuery = useInfiniteQuery({
    queryKey: ['questionSearch', query],
    queryFn: ({ pageParam, signal }) =>
      content.searchQuestions({ q: query, cursor: pageParam }, signal),
    enabled: isQueryValid,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.questions),
  });

  function loadNextPage(): void {
    if (resultsQuery.hasNextPage && !resultsQuery.isFetching) void resultsQuery.fetchNextPage();
  }

  /** The session continues through the loaded results that follow `resultIndex`. */
  function openResult(resultIndex: number): void {
    if (sessionStart.isPending || !resultsQuery.data) return;
    Keyboard.dismiss();
    sessionStart.mutate({
      source: { kind: 'search', query },
      questions: resultsQuery.data.slice(resultIndex),
    });
  }

  return { searchText, setSearchText, isQueryValid, resultsQuery, loadNextPage, openResult };
}

export type QuestionSearch = ReturnType<typeof useQuestionSearch>;
