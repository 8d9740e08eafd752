import type { QuestionReference } from '@certame/contract';

import { groupItems, shuffleItems, type RandomSource } from './collections';
import {
  createFilterPredicate,
  createUnansweredPredicate,
  type AnsweredPredicate,
  type QuestionFilter,
  type RowPredicate,
} from './questionFilter';
import { getQuestionReference, type IndexSegment, type QuestionIndex } from './questionIndex';

type PracticeRequest = {
  index: QuestionIndex;
  filter: QuestionFilter;
  questionCount: number;
  isAnswered: AnsweredPredicate;
  getRandom: RandomSource;
};

function groupRowsByChunk(segment: IndexSegment, isMatch: RowPredicate): number[][] {
  const rowIndexes = [...segment.ids.keys()].filter((rowIndex) => isMatch(segment, rowIndex));
  return [...groupItems(rowIndexes, (rowIndex) => segment.chunkNumbers[rowIndex]).values()];
}

function takeRandomSlice(rowIndexes: number[], maxLength: number, getRandom: RandomSource) {
  const maxStartIndex = Math.max(0, rowIndexes.length - maxLength);
  const startIndex = Math.floor(getRandom() * (maxStartIndex + 1));
  return rowIndexes.slice(startIndex, startIndex + maxLength);
}

/**
 * Draws chunks rather than single questions, favoring those with many matches. A session then
 * fetches and inflates few chunks, and the questions of one passage stay adjacent.
 */
function drawQuestions(
  { index, getRandom }: PracticeRequest,
  questionCount: number,
  isMatch: RowPredicate,
): QuestionReference[] {
  const references: QuestionReference[] = [];
  for (const segment of shuffleItems(index, getRandom)) {
    if (references.length === questionCount) break;
    const rowGroups = groupRowsByChunk(segment, isMatch);
    for (const rowGroup of shuffleItems(rowGroups, getRandom, (group) => group.length)) {
      const rowIndexes = takeRandomSlice(rowGroup, questionCount - references.length, getRandom);
      references.push(...rowIndexes.map((rowIndex) => getQuestionReference(segment, rowIndex)));
    }
  }
  return references;
}

/** Selects up to `questionCount` matches: unanswered ones, then answered and annulled ones. */
export function selectPracticeQuestions(request: PracticeRequest): QuestionReference[] {
  const isMatch = createFilterPredicate(request.filter, request.isAnswered);
  const isUnanswered = createUnansweredPredicate(request.isAnswered);
  const unansweredQuestions = drawQuestions(
    request,
    request.questionCount,
    (segment, rowIndex) => isMatch(segment, rowIndex) && isUnanswered(segment, rowIndex),
  );
  const otherQuestions = drawQuestions(
    request,
    request.questionCount - unansweredQuestions.length,
    (segment, rowIndex) => isMatch(segment, rowIndex) && !isUnanswered(segment, rowIndex),
  );
  return [...unansweredQuestions, ...otherQuestions];
}
