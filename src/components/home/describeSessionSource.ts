import type { TFunction } from 'i18next';

import type { CatalogLookup } from '../../domain/content/catalogLookup';
import type { PracticeSource } from '../../domain/practiceSession';

/** `name` goes in the continue card's title and `origin` in its subtitle. */
type SourceDescription = { name: string; origin: string };

function describeSubjectSource(
  t: TFunction,
  { subjectId, topicIds }: Extract<PracticeSource, { kind: 'subject' }>,
  { subjectsById }: CatalogLookup,
): SourceDescription {
  const subject = subjectsById.get(subjectId);
  const subjectName = subject?.name ?? t('common.unknownSubject');
  const topic = subject?.topics.find(({ id }) => topicIds.includes(id));
  if (topic && topicIds.length === 1) return { name: topic.name, origin: subjectName };
  return { name: subjectName, origin: t('home.resume.topicCount', { count: topicIds.length }) };
}

export function describeSessionSource(
  t: TFunction,
  source: PracticeSource,
  catalogLookup: CatalogLookup,
): SourceDescription {
  switch (source.kind) {
    case 'subject':
      return describeSubjectSource(t, source, catalogLookup);
    case 'search':
      return { name: `“${source.query}”`, origin: t('home.resume.search') };
    case 'reviewQueue':
      return { name: t('home.resume.review'), origin: t('review.title') };
    case 'errorNotebook':
      return { name: t('home.resume.review'), origin: t('home.resume.errorNotebook') };
    case 'singleQuestion':
      throw new Error('A session with source.kind "singleQuestion" is not resumable');
  }
}
