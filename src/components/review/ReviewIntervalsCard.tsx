import { useTranslation } from 'react-i18next';

import { REVIEW_INTERVAL_DAYS } from '../../domain/progress/reviewCard';
import { CORNER, GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { Typography } from '../ui/Typography';

export function ReviewIntervalsCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <Column gap="xs">
        <Heading>{t('review.intervals.title')}</Heading>
        <Typography variant="supporting" tone="neutral">
          {t('review.intervals.message')}
        </Typography>
      </Column>
      <Row accessible gap="xs">
        {REVIEW_INTERVAL_DAYS.map((dayCount) => (
          <Column key={dayCount} align="center" style={styles.interval}>
            <Typography variant="cardTitle" weight="bold" isCompact>
              {dayCount}
            </Typography>
            <Typography variant="caption" tone="neutral" isCompact>
              {t('review.intervals.unit', { count: dayCount })}
            </Typography>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  interval: {
    flex: 1,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.tile,
    backgroundColor: palette.panel,
  },
}));
