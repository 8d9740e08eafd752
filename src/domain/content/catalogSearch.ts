import { normalizeName, type Subject, type Topic } from '@certame/contract';

export type TopicMatch = { subject: Subject; topic: Topic };
export type CatalogMatches = { subjects: Subject[]; topics: TopicMatch[] };

/**
 * Finds the subjects and topics whose name contains every word of `query`, ignoring case and
 * accents. A blank query matches every subject and no topic.
 */
export function searchCatalog(subjects: Subject[], query: string): CatalogMatches {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') return { subjects, topics: [] };
  const queryWords = normalizedQuery.split(' ');

  function hasMatchingName({ name }: Subject | Topic): boolean {
    const normalizedName = normalizeName(name);
    return queryWords.every((word) => normalizedName.includes(word));
  }

  return {
    subjects: subjects.filter(hasMatchingName),
    topics: subjects.flatMap((subject) =>
      subject.topics.filter(hasMatchingName).map((topic) => ({ subject, topic })),
    ),
  };
}
