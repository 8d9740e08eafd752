import {
  MAX_DAILY_GOAL,
  type Answer,
  type AttemptContext,
  type QuestionReference,
  type QuestionUpdate,
} from '@certame/contract';

/** A session is rewritten on every answer, so its size is bounded. */
export const MAX_PRACTICE_QUESTION_COUNT = MAX_DAILY_GOAL;

/** Where the questions came from. An empty `topicIds` means the whole subject. */
export type PracticeSource =
  | { kind: 'subject'; subjectId: string; topicIds: string[] }
  | { kind: 'errorNotebook' }
  | { kind: 'reviewQueue' }
  | { kind: 'search'; query: string }
  | { kind: 'singleQuestion' };

export type PracticeAnswer = Pick<Answer, 'chosen' | 'correct'>;

export type PracticeSession = {
  id: string;
  source: PracticeSource;
  context: AttemptContext;
  questions: QuestionReference[];
  currentIndex: number;
  /** By question id. A skipped question has no entry. */
  answers: Record<string, PracticeAnswer>;
  secondsByQuestionId: Record<string, number>;
  /** False once every unanswered question is known to be annulled or removed. */
  hasAnswerableQuestions: boolean;
};

export function createPracticeSession(
  sessionId: string,
  source: PracticeSource,
  questions: QuestionReference[],
): PracticeSession {
  const isReview = source.kind === 'errorNotebook' || source.kind === 'reviewQueue';
  return {
    id: sessionId,
    source,
    context: isReview ? 'review' : 'practice',
    questions: questions
      .slice(0, MAX_PRACTICE_QUESTION_COUNT)
      .map(({ id, subjectId, topicId }) => ({ id, subjectId, topicId })),
    currentIndex: 0,
    answers: {},
    secondsByQuestionId: {},
    hasAnswerableQuestions: true,
  };
}

/** A device keeps one session per slot, so a single question never replaces a longer session. */
export function getSessionSlot({ source }: PracticeSession): 'singleQuestion' | 'resumable' {
  return source.kind === 'singleQuestion' ? 'singleQuestion' : 'resumable';
}

/** Returns the session for Home's continue card. */
export function findResumableSession(sessions: PracticeSession[]): PracticeSession | undefined {
  return sessions.find(
    (session) =>
      getSessionSlot(session) === 'resumable' &&
      session.hasAnswerableQuestions &&
      session.questions.some(({ id }) => !session.answers[id]),
  );
}

/** Grades the answers by the keys in `updates`, and drops the questions that they annul. */
export function regradeSession(
  session: PracticeSession,
  updates: ReadonlyMap<string, QuestionUpdate>,
): PracticeSession {
  const answers = { ...session.answers };
  for (const [questionId, { chosen }] of Object.entries(session.answers)) {
    const answerKey = updates.get(questionId)?.answerKey;
    if (answerKey) answers[questionId] = { chosen, correct: chosen === answerKey };
  }
  const questions = session.questions.filter(({ id }) => updates.get(id)?.status !== 'annulled');
  return { ...session, answers, questions };
}
