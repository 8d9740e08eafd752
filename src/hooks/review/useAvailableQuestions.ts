import type { QuestionReference } from '@certame/contract';

import { useDownloads } from '../downloads/useDownloads';
import { useIsOffline } from '../sync/useIsOffline';

/** Returns all `questions` when online, and those of downloaded subjects when offline. */
export function useAvailableQuestions(questions: QuestionReference[]): QuestionReference[] {
  const isOffline = useIsOffline();
  const downloads = useDownloads();
  return isOffline ? questions.filter(({ subjectId }) => downloads[subjectId]?.pack) : questions;
}
