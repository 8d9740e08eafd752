import { useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { StatisticsRow } from '../../domain/progress/accuracy';
import { useCatalogLookup } from '../../hooks/content/useCatalog';
import { useFormatters } from '../../hooks/useFormatters';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/tokens';
import { describeAccuracy, formatPercentage } from '../accuracy/accuracyAppearance';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { Typography, type TypographyProps } from '../ui/Typography';

const COLUMN_WIDTHS = { attempts: 64, accuracy: 48 };

type CellProps = TypographyProps & { column: keyof typeof COLUMN_WIDTHS };

function NumberCell({ column, ...typographyProps }: CellProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);
  const style = { minWidth: COLUMN_WIDTHS[column] * fontScale };
  return <Typography align="right" isCompact style={style} {...typographyProps} />;
}

function BoardRow({ board: { id, attemptCount, accuracy } }: { board: StatisticsRow }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const name = useCatalogLookup().boardsById.get(id)?.name ?? t('statistics.boards.unknown');
  const attempts = t('statistics.attemptCount', { count: attemptCount });
  return (
    <Row
      accessible
      role="group"
      aria-label={`${name}: ${attempts}, ${describeAccuracy(t, accuracy)}`}
    >
      <Column isExpanded>
        <Typography variant="label" weight="regular" isCompact>
          {name}
        </Typography>
      </Column>
      <NumberCell column="attempts" variant="label" weight="regular">
        {formatNumber(attemptCount)}
      </NumberCell>
      <NumberCell column="accuracy" variant="label" weight="bold">
        {formatPercentage(accuracy)}
      </NumberCell>
    </Row>
  );
}

export function BoardTable({ boards }: { boards: StatisticsRow[] }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Row>
        <Column isExpanded>
          <Heading isCompact>{t('statistics.boards.title')}</Heading>
        </Column>
        <NumberCell aria-hidden column="attempts" variant="caption" tone="neutral">
          {t('statistics.attempts')}
        </NumberCell>
        <NumberCell aria-hidden column="accuracy" variant="caption" tone="neutral">
          {t('statistics.accuracy')}
        </NumberCell>
      </Row>
      {boards.map((board) => (
        <BoardRow key={board.id} board={board} />
      ))}
    </Card>
  );
}
