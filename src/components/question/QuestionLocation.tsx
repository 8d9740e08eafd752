import type { QuestionReference } from '@certame/contract';

import { useCatalogLookup } from '../../hooks/content/useCatalog';
import { Typography } from '../ui/Typography';

/** The names of a question's subject and topic. */
export function QuestionLocation({ reference }: { reference: QuestionReference }) {
  const { subjectsById, topicsById } = useCatalogLookup();
  const names = [
    subjectsById.get(reference.subjectId)?.name,
    topicsById.get(reference.topicId)?.name,
  ];
  return (
    <Typography variant="caption" tone="neutral" numberOfLines={2}>
      {names.filter((name) => name !== undefined).join(' · ')}
    </Typography>
  );
}
