import { randomBytes } from 'node:crypto';

import type { PackTopic } from '@certame/contract';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { runPublication } from '../../src/content/publishing/runPublication';
import { setQuestionStatus } from '../../src/content/questions/setQuestionStatus';
import type { Cells } from '../../src/content/spreadsheets/columns';
import { buildNumberedRows, listProblems, setUpContentFixture } from './contentFixture';

const {
  getChunkContent,
  getDatabase,
  getFirstTopic,
  getJson,
  getServer,
  importRows,
  listQuestionChunks,
  listQuestions,
  listSubjects,
  sendGet,
} = setUpContentFixture();

async function listChunkLengths(): Promise<number[]> {
  return (await listQuestionChunks()).map((questions) => questions.length);
}

/** Counts the chunks that a device holding `previousTopic` has to download. */
async function countNewChunks(previousTopic: PackTopic) {
  const topic = await getFirstTopic();
  const countNewHashes = (kind: 'questionChunks' | 'indexChunks') =>
    topic[kind].filter(({ hash }) => !previousTopic[kind].some((chunk) => chunk.hash === hash))
      .length;
  return { question: countNewHashes('questionChunks'), index: countNewHashes('indexChunks') };
}

describe('chunk layout', () => {
  it('fills the last chunk of a topic before starting another', async () => {
    await importRows(buildNumberedRows(30));

    await importRows(buildNumberedRows(52));

    expect(await listChunkLengths()).toEqual([25, 25, 2]);
  });

  it('starts a chunk rather than split the questions of a passage', async () => {
    const rows = buildNumberedRows(27).map((row, index) => ({
      ...row,
      passage: index < 23 ? '' : 'Texto.',
    }));

    await importRows(rows);

    expect(await listChunkLengths()).toEqual([23, 4]);
  });

  it('splits a passage that has more than 25 questions', async () => {
    await importRows(buildNumberedRows(30, { passage: 'Texto.' }));

    expect(await listChunkLengths()).toEqual([25, 5]);
  });

  it('splits a chunk that would exceed 512 kB', async () => {
    const generateIncompressibleText = () => `a${randomBytes(14_000).toString('base64')}`;
    const rows = buildNumberedRows(25).map((row) => ({
      ...row,
      option_a: generateIncompressibleText(),
      option_b: generateIncompressibleText(),
    }));

    await importRows(rows);

    expect(await listChunkLengths()).toEqual([13, 12]);
  });

  it('writes the filter columns and chunk number of each question to the index', async () => {
    await importRows([
      { stem: 'Um', year: '2020', level: 'elementary' },
      { stem: 'Dois', year: '2021', level: 'higher', board: 'Beta', status: 'annulled' },
    ]);

    const { indexChunks } = await getFirstTopic();

    expect(JSON.parse(await getChunkContent(indexChunks[0]?.hash))).toEqual({
      ids: 'q1,q2',
      boardIds: { values: ['b1', 'b2'], codes: '01' },
      years: { values: [2020, 2021], codes: '01' },
      levels: { values: ['elementary', 'higher'], codes: '01' },
      statuses: { values: ['active', 'annulled'], codes: '01' },
      chunkNumbers: { values: [0], codes: '00' },
      subtotals: [
        { level: 'elementary', status: 'active', rowCounts: [1, 0] },
        { level: 'higher', status: 'annulled', rowCounts: [0, 1] },
      ],
    });
  });

  it('starts a second index chunk after 500 questions', async () => {
    await importRows(buildNumberedRows(501));

    const { indexChunks } = await getFirstTopic();

    expect(JSON.parse(await getChunkContent(indexChunks[1]?.hash))).toMatchObject({
      ids: 'q501',
      chunkNumbers: { values: [20] },
    });
  });
});

describe('corrections', () => {
  it.each<[string, Cells, object]>([
    ['stem', { stem: 'Corrigido' }, { question: 1, index: 0 }],
    ['key', { answer_key: 'C' }, { question: 1, index: 0 }],
    ['year', { year: '2019' }, { question: 1, index: 1 }],
    ['status to annulled', { status: 'annulled' }, { question: 1, index: 1 }],
    ['status to removed', { status: 'removed' }, { question: 1, index: 1 }],
  ])(
    "replaces only the question's chunks after a change of %s",
    async (_column, cells, expected) => {
      await importRows(buildNumberedRows(510));
      const previousTopic = await getFirstTopic();

      await importRows(buildNumberedRows(1, { question_id: 'q1', ...cells }));

      expect(await countNewChunks(previousTopic)).toEqual(expected);
    },
  );

  it('applies a correction to a chunk that the same import has already filled', async () => {
    await importRows([{ id: 'first' }]);

    await importRows([...buildNumberedRows(500), { id: 'first', stem: 'Corrigido' }]);

    expect((await listQuestions())[0]).toMatchObject({ id: 'q1', stem: 'Corrigido' });
  });

  it('raises the versions of only the two subjects that a question moves between', async () => {
    await importRows([
      { stem: 'Um', subject: 'Origem' },
      { stem: 'Dois', subject: 'Origem' },
      { stem: 'Três', subject: 'Destino' },
      { stem: 'Quatro', subject: 'Outra' },
    ]);

    await importRows([{ question_id: 'q1', stem: 'Um', subject: 'Destino' }]);

    expect(await listSubjects()).toMatchObject([
      { name: 'Origem', version: 2, questionCount: 1 },
      { name: 'Destino', version: 2, questionCount: 2 },
      { name: 'Outra', version: 1, questionCount: 1 },
    ]);
  });

  it.each<[Cells, number | null]>([
    [{ answer_key: 'C' }, 2],
    [{ status: 'annulled' }, 2],
    [{ status: 'removed' }, 2],
    [{ subject: 'Ética' }, 2],
    [{ topic: 'Atos' }, 2],
    [{ board: 'Beta' }, 2],
    [{ stem: 'Corrigido' }, null],
  ])('sets change_revision after %o to %s', async (cells, expectedRevision) => {
    await importRows([{}]);

    await importRows([{ question_id: 'q1', ...cells }]);

    const rows = await getDatabase().selectFrom('questions').select('change_revision').execute();
    expect(rows).toEqual([{ change_revision: expectedRevision }]);
  });

  it('omits a subject from the catalog once its last question is removed', async () => {
    await importRows([{}]);

    await setQuestionStatus(getDatabase(), 'q1', 'removed');

    expect(await listSubjects()).toEqual([]);
  });
});

describe('chunk retention', () => {
  async function restartServerAfterDays(dayCount: number): Promise<void> {
    await sql`
      update chunks set unreferenced_at = unreferenced_at - make_interval(days => ${dayCount})
    `.execute(getDatabase());
    const instance = getServer().addInstance();
    await instance.listen({ host: '127.0.0.1', port: 0 });
    await instance.close();
  }

  it.each([
    [6, 200],
    [8, 404],
  ])('answers a chunk replaced %i days ago with %i', async (dayCount, expectedStatus) => {
    await importRows([{ answer_key: 'B' }]);
    const [replacedChunk] = (await getFirstTopic()).questionChunks;
    await importRows([{ answer_key: 'C' }]);

    await restartServerAfterDays(dayCount);

    expect((await sendGet(`/chunks?hashes=${replacedChunk?.hash}`)).statusCode).toBe(
      expectedStatus,
    );
  });

  it('keeps an expired chunk while a publication is running', async () => {
    await importRows([{ answer_key: 'B' }]);
    const [replacedChunk] = (await getFirstTopic()).questionChunks;
    await importRows([{ answer_key: 'C' }]);

    await runPublication(getDatabase(), () => restartServerAfterDays(8));

    expect((await sendGet(`/chunks?hashes=${replacedChunk?.hash}`)).statusCode).toBe(200);
  });

  it('keeps a replaced chunk that a later version references again', async () => {
    await importRows([{ id: '1', status: 'active' }]);
    const [indexChunk] = (await getFirstTopic()).indexChunks;
    await importRows([{ id: '1', status: 'annulled' }]);
    await importRows([{ id: '1', status: 'active' }], { restore: true });

    await restartServerAfterDays(8);

    expect((await sendGet(`/chunks?hashes=${indexChunk?.hash}`)).statusCode).toBe(200);
  });
});

describe('transaction', () => {
  it('counts the rows of a dry run and publishes nothing', async () => {
    const summary = await importRows(buildNumberedRows(3), { dryRun: true });

    expect(summary.addedCount).toBe(3);
    expect(await getJson('/subjects')).toEqual({ subjects: [], boards: [] });
  });

  it('keeps the previous content when an import is interrupted after writing chunks', async () => {
    await importRows(buildNumberedRows(1, { stem: 'Antes' }));
    const interruptAtChunks = (stage: string) => {
      if (stage === 'Building chunks') throw new Error('Interrupted');
    };

    const pendingImport = importRows(buildNumberedRows(30), { onProgress: interruptAtChunks });

    await expect(pendingImport).rejects.toThrow('Interrupted');
    expect(await listQuestions()).toMatchObject([{ stem: 'Antes' }]);
  });

  it('publishes each question once when overlapping imports run concurrently', async () => {
    await Promise.all([20, 40, 60].map((rowCount) => importRows(buildNumberedRows(rowCount))));

    expect(await listChunkLengths()).toEqual([25, 25, 10]);
  });

  it('refuses to grow a subject beyond 100,000 questions', async () => {
    await importRows(buildNumberedRows(1));
    // Importing 100,000 real rows would take most of a minute.
    await getDatabase().updateTable('topic_chunks').set({ question_count: 100_000 }).execute();

    expect(await listProblems(importRows(buildNumberedRows(2)))).toEqual([
      expect.stringContaining('would have 100001 questions; the limit is 100000'),
    ]);
  });
});
