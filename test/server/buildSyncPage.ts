import type { Question, QuestionUpdate, SyncPage } from '@certame/contract';

import type { ContentState } from './contentState';
import { RouteError } from './routing';
import type { UserRecords } from './userRecords';

const REVISIONS_PER_PAGE = 500;

type UserRows = Pick<SyncPage, 'attempts' | 'notes' | 'mockExams'>;

function listUserRows(records: UserRecords, afterRevision: number, maxRevision: number): UserRows {
  return {
    attempts: records.attempts.listRows(afterRevision, maxRevision),
    notes: records.notes.listRows(afterRevision, maxRevision),
    mockExams: records.mockExams.listRows(afterRevision, maxRevision),
  };
}

function listQuestionIds({ attempts, notes, mockExams }: UserRows): string[] {
  return [
    ...[...attempts, ...notes].map((row) => row.questionId),
    ...mockExams.flatMap((exam) => exam.questions.map((question) => question.id)),
  ];
}

function listChangedQuestions(content: ContentState, rows: UserRows, afterRevision: number) {
  return listQuestionIds(rows).flatMap((questionId) => {
    const entry = content.questions.get(questionId);
    return entry && entry.changeRevision > afterRevision ? [entry.question] : [];
  });
}

function buildQuestionUpdate(question: Question): QuestionUpdate {
  const { id, subjectId, topicId, boardId, status, answerKey, updatedAt } = question;
  return { id, subjectId, topicId, boardId, status, answerKey, updatedAt };
}

export function buildSyncPage(
  records: UserRecords,
  content: ContentState,
  since = '0-0',
): SyncPage {
  const match = /^(\d+)-(\d+)$/.exec(since);
  if (!match) throw new RouteError('invalid_request', `since is not a sync cursor: ${since}`);
  const [userRevision, contentRevision] = [Number(match[1]), Number(match[2])];
  const maxRevision = Math.min(userRevision + REVISIONS_PER_PAGE, records.getLastRevision());
  const newRows = listUserRows(records, userRevision, maxRevision);
  const changedQuestions = new Set([
    ...listChangedQuestions(content, listUserRows(records, 0, userRevision), contentRevision),
    ...listChangedQuestions(content, newRows, 0),
  ]);
  return {
    cursor: `${maxRevision}-${content.revision}`,
    hasMore: maxRevision < records.getLastRevision(),
    ...newRows,
    questionUpdates: [...changedQuestions].map(buildQuestionUpdate),
  };
}
