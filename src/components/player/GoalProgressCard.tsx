import { useTranslation } from 'react-i18next';

import { countAttemptsOnDate } from '../../domain/progress/dailyAttempts';
import { useProfile } from '../../hooks/account/useProfile';
import { useProgressSummary } from '../../hooks/progress/useProgressSummary';
import { useToday } from '../../hooks/useToday';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { LinearProgress } from '../ui/LinearProgress';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

export function GoalProgressCard() {
  const { t } = useTranslation();
  const { dailyGoal } = useProfile();
  const attemptCount = countAttemptsOnDate(useProgressSummary(), useToday());
  const remainingCount = Math.max(0, dailyGoal - attemptCount);
  const isReached = remainingCount === 0;
  const tone = isReached ? 'success' : 'action';
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={isReached ? 'celebration' : 'goal'} tone={tone} />}
        title={t('player.summary.goal')}
        subtitle={t('player.summary.goalRemaining', { count: remainingCount })}
        trailing={
          <Typography variant="cardTitle" weight="bold" tone={tone} isCompact>
            {`${attemptCount}/${dailyGoal}`}
          </Typography>
        }
      />
      <LinearProgress fraction={Math.min(1, attemptCount / dailyGoal)} tone={tone} height={8} />
    </Card>
  );
}
