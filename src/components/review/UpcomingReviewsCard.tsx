import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { DailyCount } from '../../domain/progress/dateCounts';
import { useFormatters } from '../../hooks/useFormatters';
import { GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { Typography } from '../ui/Typography';

const MAX_BAR_HEIGHT = 80;
/** Seven labels share the width of a small phone. */
const MAX_LABEL_FONT_SCALE = 1.1;

export function UpcomingReviewsCard({ dailyCounts }: { dailyCounts: DailyCount[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndMonth, formatNumber, formatWeekday } = useFormatters();
  const maxCount = Math.max(1, ...dailyCounts.map(({ count }) => count));
  return (
    <Card>
      <Heading>{t('review.upcoming')}</Heading>
      <Row gap="xs" align="flex-end">
        {dailyCounts.map(({ date, count }) => (
          <Column
            key={date}
            accessible
            role="img"
            aria-label={`${formatDayAndMonth(date)}: ${t('common.questionCount', { count })}`}
            gap="xs"
            align="center"
            isExpanded
          >
            <Typography
              variant="label"
              tone={count === 0 ? 'neutral' : undefined}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {formatNumber(count)}
            </Typography>
            <View
              style={[
                styles.bar,
                count === 0 && styles.emptyBar,
                { height: (MAX_BAR_HEIGHT * count) / maxCount },
              ]}
            />
            <Typography
              variant="caption"
              tone="neutral"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {formatWeekday(date)}
            </Typography>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { width: '70%', minHeight: GAP.xs, borderRadius: 6, backgroundColor: palette.premium.fill },
  emptyBar: { backgroundColor: palette.outline },
}));
