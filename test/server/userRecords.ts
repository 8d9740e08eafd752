import type { Attempt, ContentReport, MockExam, Note } from '@certame/contract';

/** One user's rows. Each write takes the next revision, on which the sync cursor is built. */
export function createUserRecords() {
  let lastRevision = 0;

  function createTable<Row extends { id: string }>() {
    const entries = new Map<string, { row: Row; revision: number }>();
    return {
      findRow: (id: string) => entries.get(id)?.row,
      deleteRow: (id: string) => entries.delete(id),
      saveRow: (row: Row) => {
        lastRevision += 1;
        entries.set(row.id, { row, revision: lastRevision });
      },
      listRows: (afterRevision = 0, maxRevision = Infinity) =>
        [...entries.values()]
          .filter(({ revision }) => revision > afterRevision && revision <= maxRevision)
          .map(({ row }) => row),
    };
  }

  return {
    attempts: createTable<Attempt>(),
    notes: createTable<Note>(),
    mockExams: createTable<MockExam>(),
    reports: new Map<string, ContentReport>(),
    getLastRevision: () => lastRevision,
  };
}

export type UserRecords = ReturnType<typeof createUserRecords>;
