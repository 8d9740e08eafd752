import { normalizeName } from '@certame/contract';

import type { Database } from '../database/createDatabase';
import { InvalidValueError } from './contentErrors';
import { suggestSubjectIcon } from './subjectIcon';

type NamedRecord = { id: string; name: string; former_names?: string[] };

export type Taxonomy = Awaited<ReturnType<typeof loadTaxonomy>>;

function indexIdsByName(records: NamedRecord[]): Map<string, string> {
  return new Map(
    records.flatMap(({ id, name, former_names: formerNames = [] }) =>
      [name, ...formerNames].map((knownName) => [normalizeName(knownName), id]),
    ),
  );
}

function getId(idsByName: Map<string, string>, kind: string, name: string): string {
  const id = idsByName.get(normalizeName(name));
  if (!id) throw new InvalidValueError(`No ${kind} is named "${name}"`);
  return id;
}

async function getOrCreateId(
  idsByName: Map<string, string>,
  name: string,
  insertRecord: () => Promise<string>,
): Promise<string> {
  const normalizedName = normalizeName(name);
  const id = idsByName.get(normalizedName) ?? (await insertRecord());
  idsByName.set(normalizedName, id);
  return id;
}

/**
 * Maps the names of boards, subjects and topics to ids. The `getOrCreate` functions number new
 * records by counting, which is safe only under the publication lock.
 */
export async function loadTaxonomy(database: Database) {
  const boards = await database.selectFrom('boards').selectAll().execute();
  const subjects = await database.selectFrom('subjects').selectAll().execute();
  const topics = await database.selectFrom('topics').selectAll().execute();
  const boardIds = indexIdsByName(boards);
  const subjectIds = indexIdsByName(subjects);
  const topicIdsBySubjectId = new Map<string, Map<string, string>>();

  function listTopics(subjectId: string) {
    return topics.filter((topic) => topic.subject_id === subjectId);
  }

  function getTopicIds(subjectId: string): Map<string, string> {
    const topicIds = topicIdsBySubjectId.get(subjectId) ?? indexIdsByName(listTopics(subjectId));
    topicIdsBySubjectId.set(subjectId, topicIds);
    return topicIds;
  }

  async function insertBoard(name: string): Promise<string> {
    const board = { id: `b${boards.length + 1}`, name };
    await database.insertInto('boards').values(board).execute();
    boards.push(board);
    return board.id;
  }

  async function insertSubject(name: string): Promise<string> {
    const subject = {
      id: `s${subjects.length + 1}`,
      name,
      former_names: [],
      sort_order: subjects.length + 1,
      icon: suggestSubjectIcon(name),
    };
    await database.insertInto('subjects').values(subject).execute();
    subjects.push(subject);
    return subject.id;
  }

  async function insertTopic(subjectId: string, name: string): Promise<string> {
    const topic = {
      id: `t${topics.length + 1}`,
      subject_id: subjectId,
      name,
      former_names: [],
      sort_order: listTopics(subjectId).length + 1,
    };
    await database.insertInto('topics').values(topic).execute();
    topics.push(topic);
    return topic.id;
  }

  return {
    getBoardId: (name: string) => getId(boardIds, 'board', name),
    getSubjectId: (name: string) => getId(subjectIds, 'subject', name),
    getTopicId: (subjectId: string, name: string) =>
      getId(getTopicIds(subjectId), 'topic of the subject', name),
    getOrCreateBoardId: (name: string) => getOrCreateId(boardIds, name, () => insertBoard(name)),
    getOrCreateSubjectId: (name: string) =>
      getOrCreateId(subjectIds, name, () => insertSubject(name)),
    getOrCreateTopicId: (subjectId: string, name: string) =>
      getOrCreateId(getTopicIds(subjectId), name, () => insertTopic(subjectId, name)),
  };
}
