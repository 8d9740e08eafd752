import type { Attempt, MockExam } from './schemas';

/** An absent time stands for no edit, and precedes every other. */
function isLaterEdit(editTime: string | undefined, otherEditTime: string | undefined): boolean {
  if (!editTime) return false;
  return !otherEditTime || Date.parse(editTime) > Date.parse(otherEditTime);
}

function hasLaterAnswer(exam: MockExam, otherExam: MockExam): boolean {
  return exam.questions.some(({ id }) =>
    isLaterEdit(exam.answerEditTimes[id], otherExam.answerEditTimes[id]),
  );
}

/** Gives each question its later answer, its later mark and its longer time. `incoming` wins ties. */
function mergeQuestions(stored: MockExam, incoming: MockExam): MockExam {
  const merged: MockExam = {
    ...stored,
    editedAt: isLaterEdit(stored.editedAt, incoming.editedAt) ? stored.editedAt : incoming.editedAt,
    answers: {},
    answerEditTimes: {},
    marked: [],
    markEditTimes: {},
    secondsByQuestionId: {},
  };
  for (const { id } of stored.questions) {
    const selectLaterCopy = (field: 'answerEditTimes' | 'markEditTimes') =>
      isLaterEdit(stored[field][id], incoming[field][id]) ? stored : incoming;

    const { answers, answerEditTimes } = selectLaterCopy('answerEditTimes');
    if (answers[id]) merged.answers[id] = answers[id];
    if (answerEditTimes[id]) merged.answerEditTimes[id] = answerEditTimes[id];

    const { marked, markEditTimes } = selectLaterCopy('markEditTimes');
    if (marked.includes(id)) merged.marked.push(id);
    if (markEditTimes[id]) merged.markEditTimes[id] = markEditTimes[id];

    const seconds = Math.max(
      stored.secondsByQuestionId[id] ?? 0,
      incoming.secondsByQuestionId[id] ?? 0,
    );
    if (seconds > 0) merged.secondsByQuestionId[id] = seconds;
  }
  return merged;
}

/**
 * True when `incoming` supersedes `stored` as a whole. The first submission wins, except that an
 * automatic submission never prevails over later answers.
 */
export function shouldReplaceMockExam(stored: MockExam, incoming: MockExam): boolean {
  const isSubmission = incoming.state === 'submitted';
  if (stored.state === 'submitted') {
    return (
      stored.isAutoSubmitted && isSubmission && isLaterEdit(incoming.editedAt, stored.editedAt)
    );
  }
  const isManualSubmission = isSubmission && !incoming.isAutoSubmitted;
  return isManualSubmission || !hasLaterAnswer(stored, incoming);
}

/**
 * Returns the exam to keep out of two copies. Unless a submission prevails, the copies are merged
 * per question and the exam keeps running.
 */
export function resolveMockExamConflict(stored: MockExam, incoming: MockExam): MockExam {
  if (incoming.state === 'submitted' && shouldReplaceMockExam(stored, incoming)) return incoming;
  return stored.state === 'submitted' ? stored : mergeQuestions(stored, incoming);
}

/** Returns one attempt per answer of a submitted exam. Devices and server derive the same list. */
export function listMockAttempts(exam: MockExam): Attempt[] {
  if (exam.state !== 'submitted') return [];
  return exam.questions.flatMap(({ id: questionId, subjectId, topicId, boardId }) => {
    const answer = exam.answers[questionId];
    if (!answer) return [];
    return {
      ...answer,
      id: `${exam.id}_${questionId}`,
      questionId,
      subjectId,
      topicId,
      boardId,
      seconds: exam.secondsByQuestionId[questionId] ?? 0,
      context: 'mock',
      sessionId: exam.id,
    };
  });
}
