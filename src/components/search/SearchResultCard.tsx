import type { SearchResult } from '@certame/contract';

import { useCatalogLookup } from '../../hooks/content/useCatalog';
import { QuestionLocation } from '../question/QuestionLocation';
import { Card } from '../ui/Card';
import { Typography } from '../ui/Typography';

type Props = { result: SearchResult; onPress: () => void };

export function SearchResultCard({ result, onPress }: Props) {
  const board = useCatalogLookup().boardsById.get(result.boardId);
  return (
    <Card gap="xs" onPress={onPress}>
      <QuestionLocation reference={result} />
      <Typography variant="excerpt" numberOfLines={4}>
        {result.excerpt}
      </Typography>
      <Typography variant="caption" weight="semibold" tone="neutral">
        {board ? `${board.name} · ${result.year}` : result.year}
      </Typography>
    </Card>
  );
}
