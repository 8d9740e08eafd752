import type { Attempt, MockExam } from './schemas';

/**
 * Resolves a conflict between two copies of one exam. The first submission wins, except that an
 * automatic submission never prevails over later answers.
 */
export function shouldReplaceMockExam(stored: MockExam, incoming: MockExam): boolean {
  const editTimeDifference = Date.parse(incoming.editedAt) - Date.parse(stored.editedAt);
  if (stored.state === 'submitted') {
    return stored.isAutoSubmitted && incoming.state === 'submitted' && editTimeDifference > 0;
  }
  const isManualSubmission = incoming.state === 'submitted' && !incoming.isAutoSubmitted;
  return isManualSubmission || editTimeDifference >= 0;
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
