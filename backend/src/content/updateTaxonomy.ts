import { normalizeName, type SubjectIconName } from '@certame/contract';

import type { Database } from '../database/createDatabase';
import type { UpdatedSubject } from './publishing/publication';
import { runPublication } from './publishing/runPublication';

/** `order` is a position in the list, counted from 1. */
export type TopicUpdate = { name?: string; order?: number };
export type SubjectUpdate = TopicUpdate & { icon?: SubjectIconName };

type ListEntry = { id: string; name: string; former_names: string[]; sort_order: number };

function listNames(entry: ListEntry): string[] {
  return [...entry.former_names, entry.name];
}

function renameEntry(entries: ListEntry[], id: string, name: string): ListEntry[] {
  const nameOwner = entries.find((entry) =>
    listNames(entry).map(normalizeName).includes(normalizeName(name)),
  );
  if (nameOwner && nameOwner.id !== id) {
    throw new Error(
      `The name "${name}" belongs to "${nameOwner.name}". To merge the two, export the questions, edit the column and import the file`,
    );
  }
  return entries.map((entry) =>
    entry.id === id ? { ...entry, name, former_names: [...new Set(listNames(entry))] } : entry,
  );
}

function moveEntry(entries: ListEntry[], id: string, order: number): ListEntry[] {
  return entries
    .filter((entry) => entry.id !== id)
    .toSpliced(order - 1, 0, ...entries.filter((entry) => entry.id === id))
    .map((entry, index) => ({ ...entry, sort_order: index + 1 }));
}

/** `entries` is the ordered list that contains `id`. */
function applyUpdate(entries: ListEntry[], id: string, { name, order }: TopicUpdate): ListEntry[] {
  const renamedEntries = name === undefined ? entries : renameEntry(entries, id, name);
  return order === undefined ? renamedEntries : moveEntry(renamedEntries, id, order);
}

async function saveEntries(database: Database, table: 'subjects' | 'topics', entries: ListEntry[]) {
  for (const { id, ...values } of entries) {
    await database.updateTable(table).set(values).where('id', '=', id).execute();
  }
}

export function updateSubject(
  database: Database,
  subjectName: string,
  update: SubjectUpdate,
): Promise<UpdatedSubject[]> {
  return runPublication(database, async ({ database: transaction, taxonomy }) => {
    const subjectId = taxonomy.getSubjectId(subjectName);
    const subjects = await transaction
      .selectFrom('subjects')
      .selectAll()
      .orderBy('sort_order')
      .execute();
    await saveEntries(transaction, 'subjects', applyUpdate(subjects, subjectId, update));
    const { icon } = update;
    if (icon)
      await transaction.updateTable('subjects').set({ icon }).where('id', '=', subjectId).execute();
  });
}

export function updateTopic(
  database: Database,
  subjectName: string,
  topicName: string,
  update: TopicUpdate,
): Promise<UpdatedSubject[]> {
  return runPublication(database, async ({ database: transaction, taxonomy, staleSubjectIds }) => {
    const subjectId = taxonomy.getSubjectId(subjectName);
    const topicId = taxonomy.getTopicId(subjectId, topicName);
    const topics = await transaction
      .selectFrom('topics')
      .selectAll()
      .where('subject_id', '=', subjectId)
      .orderBy('sort_order')
      .execute();
    await saveEntries(transaction, 'topics', applyUpdate(topics, topicId, update));
    staleSubjectIds.add(subjectId);
  });
}
