import {
  buildNoteId,
  listMockAttempts,
  resolveMockExamConflict,
  type AttemptBatchResult,
  type AttemptUpload,
  type MockExam,
} from '@certame/contract';
import {
  AttemptBatchSchema,
  ContentReportSchema,
  MockExamSchema,
  NoteEditSchema,
  SyncQuerySchema,
} from '@certame/contract/schemas';

import type { Clock } from '../../src/lib/services/dataServices';
import { buildSyncPage } from './buildSyncPage';
import { getPublishedQuestion, type ContentState } from './contentState';
import { createEditTimes } from './editTimes';
import { RouteError, validateInput, type ProtectedRoutes } from './routing';
import { createUserRecords, type UserRecords } from './userRecords';

function assertPathId(pathId: string, expectedId: string): void {
  if (pathId !== expectedId) {
    throw new RouteError('invalid_request', `Path id is ${pathId}, expected ${expectedId}`);
  }
}

function saveMockExam({ attempts, mockExams }: UserRecords, incomingExam: MockExam): MockExam {
  const storedExam = mockExams.findRow(incomingExam.id);
  const exam = storedExam ? resolveMockExamConflict(storedExam, incomingExam) : incomingExam;
  if (JSON.stringify(exam) === JSON.stringify(storedExam)) return exam;

  if (storedExam) listMockAttempts(storedExam).forEach(({ id }) => attempts.deleteRow(id));
  listMockAttempts(exam).forEach(attempts.saveRow);
  mockExams.saveRow(exam);
  return exam;
}

export function createMemoryProgress(content: ContentState, clock: Clock) {
  const { clampEditTime } = createEditTimes(clock);
  const recordsByUserId = new Map<string, UserRecords>();

  function getRecords(userId: string): UserRecords {
    const records = recordsByUserId.get(userId) ?? createUserRecords();
    recordsByUserId.set(userId, records);
    return records;
  }

  function assertQuestionExists(questionId: string): void {
    getPublishedQuestion(content, questionId);
  }

  function saveAttempts({ attempts }: UserRecords, uploads: AttemptUpload[]): AttemptBatchResult {
    const rejectedAttempts = [];
    for (const upload of uploads) {
      if (!content.questions.has(upload.questionId)) {
        const message = `Unknown questionId ${upload.questionId}`;
        rejectedAttempts.push({ id: upload.id, code: 'question_not_found', message });
      } else if (!attempts.findRow(upload.id)) {
        const { subjectId, topicId, boardId } = getPublishedQuestion(content, upload.questionId);
        attempts.saveRow({ ...upload, subjectId, topicId, boardId });
      }
    }
    return { rejectedAttempts };
  }

  const routes: ProtectedRoutes = {
    'POST /attempts/batch': ({ body }, userId) =>
      saveAttempts(getRecords(userId), validateInput(AttemptBatchSchema, body).attempts),
    'PUT /notes/:id': ({ body, pathId: id }, userId) => {
      const edit = validateInput(NoteEditSchema, body);
      assertPathId(id, buildNoteId(userId, edit.questionId));
      const { subjectId, topicId } = getPublishedQuestion(content, edit.questionId);
      const updatedAt = clampEditTime(userId, edit);
      const { notes } = getRecords(userId);
      const storedNote = notes.findRow(id);
      if (storedNote && storedNote.updatedAt >= updatedAt) return storedNote;
      const text = edit.isDeleted ? '' : edit.text;
      const note = { ...edit, id, subjectId, topicId, text, updatedAt };
      notes.saveRow(note);
      return note;
    },
    'PUT /mock-exams/:id': ({ body, pathId }, userId) => {
      const exam = validateInput(MockExamSchema, body);
      assertPathId(pathId, exam.id);
      exam.questions.forEach(({ id }) => assertQuestionExists(id));
      return saveMockExam(getRecords(userId), exam);
    },
    'POST /reports': ({ body }, userId) => {
      const report = validateInput(ContentReportSchema, body);
      assertQuestionExists(report.questionId);
      getRecords(userId).reports.set(report.id, report);
      return {};
    },
    'GET /sync': ({ query }, userId) =>
      buildSyncPage(getRecords(userId), content, validateInput(SyncQuerySchema, query).since),
  };

  return {
    routes,
    deleteRecords: (userId: string) => recordsByUserId.delete(userId),
    controls: {
      listAttempts: (userId: string) => getRecords(userId).attempts.listRows(),
      listNotes: (userId: string) => getRecords(userId).notes.listRows(),
      listMockExams: (userId: string) => getRecords(userId).mockExams.listRows(),
      listReports: (userId: string) => [...getRecords(userId).reports.values()],
    },
  };
}
