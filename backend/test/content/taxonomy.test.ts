import { describe, expect, it } from 'vitest';

import { updateSubject, updateTopic } from '../../src/content/updateTaxonomy';
import { setUpContentFixture } from './contentFixture';

const { getDatabase, importRows, listSubjects } = setUpContentFixture();

describe('subjects', () => {
  it.each([
    ['Língua Portuguesa', 'language'],
    ['Raciocínio Lógico-Matemático', 'logic'],
    ['Matemática Financeira', 'calculator'],
    ['Direito Administrativo', 'law'],
    ['Direito Processual Penal', 'gavel'],
    ['Administração Pública', 'management'],
    ['Filosofia', 'book'],
  ])('gives %s the %s icon', async (subject, icon) => {
    await importRows([{ subject }]);

    expect(await listSubjects()).toMatchObject([{ icon }]);
  });

  it('changes the name and icon without a new version to download', async () => {
    await importRows([{ subject: 'Português' }]);

    await updateSubject(getDatabase(), 'portugues', { name: 'Língua Portuguesa', icon: 'book' });

    expect(await listSubjects()).toMatchObject([
      { name: 'Língua Portuguesa', icon: 'book', version: 1 },
    ]);
  });

  it('matches a file written two renames earlier', async () => {
    await importRows([{ id: '1', subject: 'Port' }]);
    await updateSubject(getDatabase(), 'Port', { name: 'Português' });
    await updateSubject(getDatabase(), 'Português', { name: 'Língua Portuguesa' });

    await importRows([{ id: '1', subject: 'Port' }]);

    expect(await listSubjects()).toMatchObject([{ name: 'Língua Portuguesa', version: 1 }]);
  });

  it('moves a subject to a position and shifts the others', async () => {
    await importRows(['Um', 'Dois', 'Três'].map((name) => ({ subject: name, stem: name })));

    await updateSubject(getDatabase(), 'Três', { order: 1 });

    expect(await listSubjects()).toMatchObject([
      { name: 'Três', order: 1 },
      { name: 'Um', order: 2 },
      { name: 'Dois', order: 3 },
    ]);
  });

  it("refuses another subject's name", async () => {
    await importRows(['Um', 'Dois'].map((name) => ({ subject: name, stem: name })));

    await expect(updateSubject(getDatabase(), 'Um', { name: 'DOIS' })).rejects.toThrow(
      'The name "DOIS" belongs to "Dois"',
    );
  });
});

describe('topics', () => {
  it('publishes a new name and position as a new version', async () => {
    await importRows(['Um', 'Dois'].map((name) => ({ subject: 'Ética', topic: name, stem: name })));

    await updateTopic(getDatabase(), 'Ética', 'Dois', { name: 'Zero', order: 1 });

    expect(await listSubjects()).toMatchObject([
      { version: 2, topics: [{ name: 'Zero' }, { name: 'Um' }] },
    ]);
  });

  it('matches a file written before a rename', async () => {
    await importRows([{ subject: 'Ética', topic: 'Antes' }]);
    await updateTopic(getDatabase(), 'Ética', 'Antes', { name: 'Depois' });

    expect(await importRows([{ subject: 'Ética', topic: 'Antes' }])).toMatchObject({
      unchangedCount: 1,
    });
  });
});
