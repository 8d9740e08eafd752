import { groupItems, type MockExamQuestion } from '@certame/contract';

import { shuffleItems, type RandomSource } from './shuffleItems';
import {
  filterActiveRows,
  listMatchingRows,
  sumSubtotals,
  type AnsweredPredicate,
  type QuestionFilter,
} from './questionFilter';
import {
  getColumnValue,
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

/** Iterators are lazy, so drawing 120 questions does not scan every segment of every subject. */
type QuestionIterator = Generator<MockExamQuestion, void>;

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

/** Yields each eligible question whose id satisfies `isMatch` once, starting at a random row. */
function* iterateSegment(
  segment: IndexSegment,
  { filter, getRandom }: MockRequest,
  isMatch: (questionId: string) => boolean,
): QuestionIterator {
  const rowIndexes = filterActiveRows(listMatchingRows(segment, filter), segment);
  const startIndex = Math.floor(getRandom() * rowIndexes.length);
  for (const rowIndex of rowIndexes.slice(startIndex).concat(rowIndexes.slice(0, startIndex))) {
    const reference = getQuestionReference(segment, rowIndex);
    if (!isMatch(reference.id)) continue;
    yield { ...reference, boardId: getColumnValue(segment.columns.boardIds, rowIndex) };
  }
}

function* iterateSubject(segments: IndexSegment[], request: MockRequest): QuestionIterator {
  const { isAnswered, getRandom } = request;
  const isUnanswered = (questionId: string) => !isAnswered(questionId);
  for (const isMatch of [isUnanswered, isAnswered]) {
    yield* interleaveIterators(
      shuffleItems(segments, getRandom).map((segment) => iterateSegment(segment, request, isMatch)),
    );
  }
}

/** Counts the questions that `selectMockQuestions` can draw: annulled ones are excluded. */
export function countMockQuestions(index: QuestionIndex, filter: MockFilter): number {
  return index.reduce((total, segment) => total + sumSubtotals(segment, filter, 'active'), 0);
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
