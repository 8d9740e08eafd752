import type { MockExamQuestion } from '@certame/contract';

import { groupItems, shuffleItems, type RandomSource } from './collections';
import {
  countRows,
  createFilterPredicate,
  isActiveRow,
  type AnsweredPredicate,
  type QuestionFilter,
  type RowPredicate,
} from './questionFilter';
import {
  getCell,
  getQuestionReference,
  type IndexSegment,
  type QuestionIndex,
} from './questionIndex';

export type MockFilter = Pick<QuestionFilter, 'boardIds' | 'level'>;

type MockRequest = {
  /** The concatenated indexes of the chosen subjects. */
  index: QuestionIndex;
  filter: MockFilter;
  questionCount: number;
  isAnswered: AnsweredPredicate;
  getRandom: RandomSource;
};

/** Iterators are lazy, so drawing 120 questions does not scan every row of every subject. */
type QuestionIterator = Generator<MockExamQuestion, void>;

function createEligibilityPredicate(filter: MockFilter): RowPredicate {
  const isMatch = createFilterPredicate(filter);
  return (segment, rowIndex) => isMatch(segment, rowIndex) && isActiveRow(segment, rowIndex);
}

/** Yields one question from each iterator in turn, until all are exhausted. */
function* interleaveIterators(iterators: QuestionIterator[]): QuestionIterator {
  const queue = [...iterators];
  for (let iterator = queue.shift(); iterator; iterator = queue.shift()) {
    const result = iterator.next();
    if (result.done) continue;
    yield result.value;
    queue.push(iterator);
  }
}

/** Yields every match once, starting at a random row. */
function* iterateSegment(
  segment: IndexSegment,
  isMatch: RowPredicate,
  getRandom: RandomSource,
): QuestionIterator {
  const rowCount = segment.ids.length;
  const startIndex = Math.floor(getRandom() * rowCount);
  for (let offset = 0; offset < rowCount; offset++) {
    const rowIndex = (startIndex + offset) % rowCount;
    if (!isMatch(segment, rowIndex)) continue;
    const boardId = getCell(segment.boardIds, rowIndex);
    yield { ...getQuestionReference(segment, rowIndex), boardId };
  }
}

function* iterateSubject(segments: IndexSegment[], request: MockRequest): QuestionIterator {
  const { filter, isAnswered, getRandom } = request;
  const isEligible = createEligibilityPredicate(filter);
  for (const isAnsweredPass of [false, true]) {
    const isMatch: RowPredicate = (segment, rowIndex) =>
      isEligible(segment, rowIndex) &&
      isAnswered(getCell(segment.ids, rowIndex)) === isAnsweredPass;
    yield* interleaveIterators(
      shuffleItems(segments, getRandom).map((segment) =>
        iterateSegment(segment, isMatch, getRandom),
      ),
    );
  }
}

/** Counts the questions that `selectMockQuestions` can draw: annulled ones are excluded. */
export function countMockQuestions(index: QuestionIndex, filter: MockFilter): number {
  return countRows(index, createEligibilityPredicate(filter));
}

/**
 * Selects up to `questionCount` questions in equal shares per subject, unanswered ones first
 * within each. The result is grouped by subject, as an exam paper is.
 */
export function selectMockQuestions(request: MockRequest): MockExamQuestion[] {
  const segmentsBySubject = groupItems(request.index, (segment) => segment.subjectId);
  const iterators = [...segmentsBySubject.values()].map((segments) =>
    iterateSubject(segments, request),
  );
  const questions: MockExamQuestion[] = [];
  for (const question of interleaveIterators(iterators)) {
    if (questions.length === request.questionCount) break;
    questions.push(question);
  }
  return [...groupItems(questions, (question) => question.subjectId).values()].flat();
}
