import type { OptionKey, QuestionReference } from '@certame/contract';

export type PublishedQuestion = QuestionReference & { boardId: string };

/** Each name is also a valid id, because the in-memory server uses one value for both. */
export type QuestionSource = { subject: string; topic: string; stem: string; answerKey: OptionKey };

/** What the contract suite needs beyond HTTP: the inbox and the operator's actions. */
export type ServerDriver = {
  url: string;
  getLastCode: (email: string) => string;
  publishQuestions: (sources: QuestionSource[]) => Promise<PublishedQuestion[]>;
  editQuestion: (questionId: string, source: QuestionSource) => Promise<unknown>;
  setQuestionStatus: (questionId: string, status: 'annulled' | 'removed') => Promise<unknown>;
  /** Publishes the sections of `buildGuide()`, and resolves to the id of their subject. */
  publishGuide: () => Promise<string>;
  stopServer: () => Promise<void>;
};
