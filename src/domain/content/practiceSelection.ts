import { groupItems, type QuestionReference } from '@certame/contract';

import { shuffleItems, type RandomSource } from './shuffleItems';
import { listMatchingRows, type AnsweredPredicate, type QuestionFilter } from './questionFilter';
import {
  getColumnValue,
  getQuestionReference,
  type IndexSegment,
  type QuestionIndex,
} from './questionIndex';

type PracticeRequest = {
  index: QuestionIndex;
  filter: QuestionFilter;
  questionCount: number;
  isAnswered: AnsweredPredicate;
  getRandom: RandomSource;
};

function groupRowsByChunk({ columns }: IndexSegment, rowIndexes: number[]): number[][] {
  const getChunkNumber = (rowIndex: number) => getColumnValue(columns.chunkNumbers, rowIndex);
  return [...groupItems(rowIndexes, getChunkNumber).values()];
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
  listRows: (segment: IndexSegment) => number[],
): QuestionReference[] {
  const references: QuestionReference[] = [];
  for (const segment of shuffleItems(index, getRandom)) {
    if (references.length === questionCount) break;
    const rowGroups = groupRowsByChunk(segment, listRows(segment));
    for (const rowGroup of shuffleItems(rowGroups, getRandom, (group) => group.length)) {
      const rowIndexes = takeRandomSlice(rowGroup, questionCount - references.length, getRandom);
      references.push(...rowIndexes.map((rowIndex) => getQuestionReference(segment, rowIndex)));
    }
  }
  return references;
}

/** Selects up to `questionCount` matches: unanswered ones, then answered and annulled ones. */
export function selectPracticeQuestions(request: PracticeRequest): QuestionReference[] {
  const { filter, questionCount, isAnswered } = request;

  function listUnansweredRows(segment: IndexSegment): number[] {
    return listMatchingRows(segment, { ...filter, isUnansweredOnly: true }, isAnswered);
  }

  function listOtherRows(segment: IndexSegment): number[] {
    const unansweredRows = new Set(listUnansweredRows(segment));
    return listMatchingRows(segment, filter, isAnswered).filter(
      (rowIndex) => !unansweredRows.has(rowIndex),
    );
  }

  const unansweredQuestions = drawQuestions(request, questionCount, listUnansweredRows);
  const remainingCount = questionCount - unansweredQuestions.length;
  return [...unansweredQuestions, ...drawQuestions(request, remainingCount, listOtherRows)];
}
