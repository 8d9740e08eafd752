import {
  MAX_DAILY_GOAL,
  type Answer,
  type AttemptContext,
  type QuestionReference,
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
  startedAt: string;
};

export function createPracticeSession(
  sessionId: string,
  source: PracticeSource,
  questions: QuestionReference[],
  now: Date,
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
    startedAt: now.toISOString(),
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
      session.questions.some(({ id }) => !session.answers[id]),
  );
}
