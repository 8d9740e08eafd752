import { countAttemptsOnDate } from '../../domain/progress/dailyAttempts';
import { useProfile } from '../account/useProfile';
import { useToday } from '../useToday';
import { useProgressSummary } from './useProgressSummary';

export function useDailyGoal() {
  const { dailyGoal } = useProfile();
  const attemptCount = countAttemptsOnDate(useProgressSummary(), useToday());
  return {
    dailyGoal,
    attemptCount,
    remainingCount: Math.max(0, dailyGoal - attemptCount),
    // Rounded down, so that 199 of 200 is not shown as 100%.
    percentage: Math.min(100, Math.floor((100 * attemptCount) / dailyGoal)),
  };
}
