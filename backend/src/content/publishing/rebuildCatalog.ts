import type { Subject } from '@certame/contract';

import type { Database } from '../../database/createDatabase';
import { sumValues } from '../collections';
import { buildDocument } from '../documents';

/** A subject with neither questions nor guides is omitted. */
async function readCatalogSubjects(database: Database): Promise<Subject[]> {
  const subjects = await database
    .selectFrom('subjects')
    .innerJoin('packs', 'packs.subject_id', 'subjects.id')
    .select(['id', 'name', 'sort_order as order', 'icon', 'version'])
    .select(['updated_at as updatedAt', 'size_bytes as sizeBytes', 'topics'])
    .orderBy('sort_order')
    .execute();
  return subjects
    .filter((subject) => subject.topics.length > 0)
    .map((subject) => ({
      ...subject,
      updatedAt: subject.updatedAt.toISOString(),
      questionCount: sumValues(subject.topics.map((topic) => topic.questionCount)),
    }));
}

export async function rebuildCatalog(database: Database): Promise<void> {
  const subjects = await readCatalogSubjects(database);
  const boards = await database.selectFrom('boards').select(['id', 'name']).execute();
  boards.sort((left, right) => left.name.localeCompare(right.name, 'pt-BR'));
  await database.updateTable('catalog').set(buildDocument({ subjects, boards })).execute();
}
