import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useDailyGoal } from '../../hooks/progress/useDailyGoal';
import { FIXED_COLORS } from '../../theme/palettes';
import { CORNER, GAP } from '../../theme/tokens';
import { CircularProgress } from '../ui/CircularProgress';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

export function DailyGoalCard() {
  const { t } = useTranslation();
  const { attemptCount, dailyGoal, remainingCount, percentage } = useDailyGoal();
  const status = t('home.goal.remaining', { count: remainingCount });
  return (
    <Row
      accessible
      role="group"
      aria-label={t('home.goal.summary', { attemptCount, dailyGoal, status })}
      style={styles.card}
    >
      <Column isExpanded>
        <Typography variant="supporting" weight="semibold" style={styles.text}>
          {t('home.goal.title')}
        </Typography>
        <Typography variant="headline" isCompact style={styles.text}>
          {`${attemptCount}/${dailyGoal}`}
        </Typography>
        <Typography variant="supporting" style={styles.text}>
          {status}
        </Typography>
      </Column>
      <CircularProgress
        fraction={percentage / 100}
        size={80}
        strokeWidth={7}
        color={FIXED_COLORS.white}
        trackColor={FIXED_COLORS.brandTrack}
      >
        {remainingCount === 0 ? (
          <Icon name="check" size={36} color={FIXED_COLORS.white} />
        ) : (
          <Typography variant="metric" allowFontScaling={false} style={styles.text}>
            {`${percentage}%`}
          </Typography>
        )}
      </CircularProgress>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.lg, borderRadius: CORNER.card, backgroundColor: FIXED_COLORS.brand },
  text: { color: FIXED_COLORS.white },
});
