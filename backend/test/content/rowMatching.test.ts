import { describe, expect, it } from 'vitest';

import { setQuestionStatus } from '../../src/content/questions/setQuestionStatus';
import {
  buildNumberedRows,
  buildRowsCsv,
  listProblems,
  setUpContentFixture,
} from './contentFixture';

const { getDatabase, importFiles, importRows, listQuestions } = setUpContentFixture();

describe('by question_id', () => {
  it('edits the question whatever else differs', async () => {
    await importRows([{ stem: 'Antes' }]);

    await importRows([{ question_id: 'q1', stem: 'Depois', year: '2020', subject: 'Ética' }]);

    expect(await listQuestions()).toMatchObject([{ id: 'q1', stem: 'Depois', subjectId: 's2' }]);
  });

  it('refuses an unknown question_id', async () => {
    expect(await listProblems(importRows([{ question_id: 'q7' }]))).toEqual([
      'a.csv, row 2: question_id "q7" does not exist; leave it empty to add a question',
    ]);
  });

  it("refuses another question's id", async () => {
    await importRows(buildNumberedRows(2));

    expect(await listProblems(importRows([{ question_id: 'q1', id: '2' }]))).toEqual([
      'a.csv, row 2: id "2" belongs to question q2 in this exam and subject',
    ]);
  });
});

describe("by the operator's id", () => {
  it('edits the question that has the id', async () => {
    await importRows([{ id: '1', stem: 'Antes' }]);

    const summary = await importRows([{ id: '1', stem: 'Depois' }]);

    expect(summary).toMatchObject({ addedCount: 0, changedCount: 1 });
    expect(await listQuestions()).toMatchObject([{ id: 'q1', stem: 'Depois' }]);
  });

  it.each([{ board: 'Beta' }, { year: '2020' }, { exam_name: 'Outra' }, { subject: 'Ética' }])(
    'adds a question with the same id and %o',
    async (scope) => {
      await importRows([{ id: '1', stem: 'Um' }]);

      await importRows([{ id: '1', stem: 'Dois', ...scope }]);

      expect(await listQuestions()).toMatchObject([{ stem: 'Um' }, { stem: 'Dois' }]);
    },
  );

  it('moves a question whose subject is the only change', async () => {
    await importRows([{ id: '1', subject: 'Direto' }]);

    await importRows([{ id: '1', subject: 'Direito' }]);

    expect(await listQuestions()).toMatchObject([{ id: 'q1', subjectId: 's2' }]);
  });

  it('keeps two questions that have the same text and different ids', async () => {
    await importRows([{ id: '1' }]);

    expect(await importRows([{ id: '2' }])).toMatchObject({ addedCount: 1 });
  });

  it('gives the id to a question that was published without one', async () => {
    await importRows([{ stem: 'Um' }]);

    expect(await importRows([{ id: '1', stem: 'Um' }])).toMatchObject({
      addedCount: 0,
      changedCount: 1,
    });
  });
});

describe('by text', () => {
  it('corrects the key of the question that has the same text', async () => {
    await importRows([{ answer_key: 'B' }]);

    await importRows([{ answer_key: 'C' }]);

    expect(await listQuestions()).toMatchObject([{ id: 'q1', answerKey: 'C' }]);
  });

  it('refuses to add a row without ids to a published exam', async () => {
    await importRows([{ stem: 'Asinale' }]);

    expect(await listProblems(importRows([{ stem: 'Assinale' }]))).toEqual([
      expect.stringMatching(/row 2: .*export-questions.*--append/),
    ]);
  });

  it('adds a row without ids to a published exam with the append option', async () => {
    await importRows([{ stem: 'Um' }]);

    const summary = await importRows([{ stem: 'Um' }, { stem: 'Dois' }], { append: true });

    expect(summary).toMatchObject({ addedCount: 1, unchangedCount: 1 });
  });

  it('accepts a new exam without ids that spans two files', async () => {
    const summary = await importFiles({
      'a.csv': buildRowsCsv([{ stem: 'Um' }]),
      'b.csv': buildRowsCsv([{ stem: 'Dois' }]),
    });

    expect(summary.addedCount).toBe(2);
  });
});

describe('a corrected exam', () => {
  it.each([{ board: 'Beta' }, { year: '2020' }, { exam_name: 'Outra' }])(
    'refuses a row with an id whose only change is %o',
    async (correction) => {
      await importRows([{ id: '1' }]);

      expect(await listProblems(importRows([{ id: '1', ...correction }]))).toEqual([
        expect.stringMatching(/row 2: .*same text as question q1.*export-questions.*--append/),
      ]);
    },
  );

  it('refuses a row without ids whose only change is the year', async () => {
    await importRows([{ year: '2020' }]);

    expect(await listProblems(importRows([{ year: '2021' }]))).toEqual([
      expect.stringContaining('same text as question q1'),
    ]);
  });

  it('adds the same question to a second exam with the append option', async () => {
    await importRows([{ id: '1', exam_name: 'Técnico' }]);

    const summary = await importRows([{ id: '1', exam_name: 'Analista' }], { append: true });

    expect(summary).toMatchObject({ addedCount: 1, changedCount: 0 });
  });

  it('accepts two exams of one import that share a question', async () => {
    const summary = await importFiles({
      'a.csv': buildRowsCsv([{ id: '1', exam_name: 'Técnico' }]),
      'b.csv': buildRowsCsv([{ id: '1', exam_name: 'Analista' }]),
    });

    expect(summary.addedCount).toBe(2);
  });

  it("edits only the row's exam when two exams share a question", async () => {
    await importRows([{ exam_name: 'Técnico' }, { exam_name: 'Analista' }]);

    await importRows([{ exam_name: 'Analista', answer_key: 'C' }]);

    expect(await listQuestions()).toMatchObject([{ answerKey: 'A' }, { answerKey: 'C' }]);
  });
});

describe('duplicates', () => {
  it.each([
    [
      'id',
      [
        { id: '1', stem: 'Um' },
        { id: '1', stem: 'Dois' },
      ],
    ],
    ['text', [{ answer_key: 'A' }, { answer_key: 'B' }]],
  ])('refuses two rows with the same %s', async (_identity, rows) => {
    expect(await listProblems(importRows(rows))).toEqual([
      'a.csv, row 3: it has the same id or text as a.csv, row 2',
    ]);
  });

  it('refuses a duplicate in a later batch', async () => {
    const rows = [...buildNumberedRows(600), { id: '1' }];

    expect(await listProblems(importRows(rows))).toEqual([
      'a.csv, row 602: it has the same id or text as a.csv, row 2',
    ]);
  });
});

describe('what a file omits', () => {
  it('keeps a question that is absent from the file', async () => {
    await importRows(buildNumberedRows(2));

    await importRows(buildNumberedRows(1));

    expect(await listQuestions()).toHaveLength(2);
  });

  it('keeps the topic and commentary when the file lacks those columns', async () => {
    await importRows([{ id: '1', topic: 'Atos', commentary: 'Veja a lei.' }]);

    expect(await importRows([{ id: '1', topic: undefined }])).toMatchObject({ unchangedCount: 1 });
  });

  it('clears the commentary when its cell is empty', async () => {
    await importRows([{ id: '1', commentary: 'Veja a lei.' }]);

    await importRows([{ id: '1', commentary: '' }]);

    expect(await listQuestions()).toMatchObject([{ commentary: null }]);
  });

  it('refuses to drop a passage because the file lacks its column', async () => {
    await importRows([{ id: '1', passage: 'Texto.' }]);

    expect(await listProblems(importRows([{ id: '1' }]))).toEqual([
      'a.csv, row 2: column passage is missing, and question q1 uses it',
    ]);
  });

  it('refuses to drop an option because the file lacks its column', async () => {
    await importRows([{ id: '1' }]);

    expect(await listProblems(importRows([{ id: '1', option_e: undefined }]))).toEqual([
      'a.csv, row 2: column option_e is missing, and question q1 uses it',
    ]);
  });

  it.each(['annulled', 'removed'] as const)(
    'keeps a question %s when its row has no status',
    async (status) => {
      await importRows([{ id: '1' }]);
      await setQuestionStatus(getDatabase(), 'q1', status);

      expect(await importRows([{ id: '1' }])).toMatchObject({ unchangedCount: 1 });
    },
  );
});

describe('restoring', () => {
  it.each([
    ['annulled', 'active'],
    ['removed', 'active'],
    ['removed', 'annulled'],
  ] as const)('refuses to change a question from %s to %s', async (publishedStatus, status) => {
    await importRows([{ id: '1' }]);
    await setQuestionStatus(getDatabase(), 'q1', publishedStatus);

    expect(await listProblems(importRows([{ id: '1', status }]))).toEqual([
      expect.stringMatching(/row 2: question q1 .*--restore/),
    ]);
  });

  it('restores a removed question with the restore option', async () => {
    await importRows([{ id: '1' }]);
    await setQuestionStatus(getDatabase(), 'q1', 'removed');

    await importRows([{ id: '1', status: 'active' }], { restore: true });

    expect(await listQuestions()).toMatchObject([{ id: 'q1', status: 'active' }]);
  });

  it('keeps a question removed when its key is X', async () => {
    await importRows([{ answer_key: 'X' }]);
    await setQuestionStatus(getDatabase(), 'q1', 'removed');

    await importRows([{ answer_key: 'X' }]);

    expect(await listQuestions()).toEqual([]);
  });

  it('refuses a key that changes from X to a letter', async () => {
    await importRows([{ answer_key: 'X' }]);

    expect(await listProblems(importRows([{ answer_key: 'B' }]))).toEqual([
      expect.stringContaining('--restore'),
    ]);
  });

  it('activates a question whose key changes from X to a letter, with the restore option', async () => {
    await importRows([{ answer_key: 'X' }]);

    await importRows([{ answer_key: 'B' }], { restore: true });

    expect(await listQuestions()).toMatchObject([{ status: 'active', answerKey: 'B' }]);
  });
});
