import { useTranslation } from 'react-i18next';

import { useDailyGoal } from '../../hooks/progress/useDailyGoal';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { LinearProgress } from '../ui/LinearProgress';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

export function GoalProgressCard() {
  const { t } = useTranslation();
  const { attemptCount, dailyGoal, remainingCount, percentage } = useDailyGoal();
  const isReached = remainingCount === 0;
  const tone = isReached ? 'success' : 'action';
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={isReached ? 'celebration' : 'goal'} tone={tone} />}
        title={t('home.goal.title')}
        subtitle={t('home.goal.remaining', { count: remainingCount })}
        trailing={
          <Typography variant="cardTitle" weight="bold" tone={tone} isCompact>
            {`${attemptCount}/${dailyGoal}`}
          </Typography>
        }
      />
      <LinearProgress fraction={percentage / 100} tone={tone} height={8} />
    </Card>
  );
}
