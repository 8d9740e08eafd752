import { useQueries, useQuery } from '@tanstack/react-query';

import type { ContentRepository } from '../../data/content/contentTypes';
import { useUserData } from '../../store/appContext';

function buildFigureQuery(content: ContentRepository, hash: string) {
  return { queryKey: ['figure', hash], queryFn: () => content.loadFigure(hash) };
}

export function useFigure(hash: string) {
  return useQuery(buildFigureQuery(useUserData().content, hash));
}

/** Loads the figures and keeps them in memory while the component is mounted. */
export function usePrefetchFigures(hashes: string[]): void {
  const { content } = useUserData();
  useQueries({ queries: hashes.map((hash) => buildFigureQuery(content, hash)) });
}
