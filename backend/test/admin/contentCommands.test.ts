import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createProgram } from '../../src/admin/createProgram';
import { buildNumberedRows, setUpContentFixture } from '../content/contentFixture';
import { runWithFiles } from '../support/publishTestContent';

const TEMPLATE_PATH = path.join(__dirname, '../../../docs/question-template.xlsx');

const { getDatabase, importRows, listQuestions, listSubjects } = setUpContentFixture();

/** Returns the printed lines. */
async function runCommand(...commandArguments: string[]): Promise<string[]> {
  const lines: string[] = [];
  const program = createProgram({ getDatabase, printLine: (line) => lines.push(line) });
  await program.parseAsync(commandArguments, { from: 'user' });
  return lines.flatMap((line) => line.split('\n'));
}

describe('import-questions', () => {
  it('fills missing columns from the options', async () => {
    const options = '--subject Ética --board Alfa --year 2020 --exam-name TJ --level superior';

    await runWithFiles({ 'a.csv': 'enunciado;gabarito\nUm;Certo' }, (directory) =>
      runCommand('import-questions', path.join(directory, 'a.csv'), ...options.split(' ')),
    );

    expect(await listQuestions()).toMatchObject([
      { boardName: 'Alfa', year: 2020, examName: 'TJ', level: 'higher' },
    ]);
  });

  it('accepts the template in a dry run', async () => {
    expect(await runCommand('import-questions', TEMPLATE_PATH, '--dry-run')).toEqual([
      'New subject: Matemática.',
      'New subject: Direito Constitucional.',
      'New subject: Língua Portuguesa.',
      'Dry run: nothing was published.',
      'Questions: 3 added, 0 changed, 0 unchanged.',
    ]);
  });
});

describe('export-questions', () => {
  it('prints how many questions it wrote', async () => {
    await importRows([{ year: '2020' }, { year: '2021' }]);

    const lines = await runWithFiles({}, (directory) =>
      runCommand('export-questions', path.join(directory, 'a.csv'), '--year', '2020'),
    );

    expect(lines).toEqual([expect.stringContaining('a.csv. Questions: 1. Figures: 0.')]);
  });
});

describe('annul-question', () => {
  it('publishes the question as annulled', async () => {
    await importRows([{}]);

    await runCommand('annul-question', 'q1');

    expect(await listQuestions()).toMatchObject([{ status: 'annulled' }]);
  });

  it('changes no version when repeated', async () => {
    await importRows([{ status: 'annulled' }]);

    expect(await runCommand('annul-question', 'q1')).toEqual([
      'Question q1 is annulled. No subject version changed.',
    ]);
  });

  it('does not restore a removed question', async () => {
    await importRows([{ status: 'removed' }]);

    await expect(runCommand('annul-question', 'q1')).rejects.toThrow('Question q1 is removed');
  });
});

describe('remove-question', () => {
  it('takes the question out of its pack', async () => {
    await importRows(buildNumberedRows(2));

    await runCommand('remove-question', 'q1');

    expect(await listQuestions()).toMatchObject([{ id: 'q2' }]);
  });
});

describe('update-subject and update-topic', () => {
  it('sets the icon of a subject', async () => {
    await importRows([{ subject: 'Ética' }]);

    await runCommand('update-subject', 'Ética', '--icon', 'globe');

    expect(await listSubjects()).toMatchObject([{ icon: 'globe' }]);
  });

  it('renames a topic', async () => {
    await importRows([{ subject: 'Ética', topic: 'Antes' }]);

    await runCommand('update-topic', 'Ética', 'Antes', '--name', 'Depois');

    expect(await listSubjects()).toMatchObject([{ topics: [{ name: 'Depois' }] }]);
  });

  it('requires an option', async () => {
    await expect(runCommand('update-subject', 'Ética')).rejects.toThrow('No change was given');
  });
});
