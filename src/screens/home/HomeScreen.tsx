import { DailyGoalCard } from '../../components/home/DailyGoalCard';
import { DueReviewCard } from '../../components/home/DueReviewCard';
import { HomeHeader } from '../../components/home/HomeHeader';
import { PracticeCard } from '../../components/home/PracticeCard';
import { ShortcutGrid } from '../../components/home/ShortcutGrid';
import { RunningExamCard } from '../../components/mockExams/RunningExamCard';
import { AdSlot } from '../../components/premium/AdSlot';
import { PartialHistoryNotice } from '../../components/progress/PartialHistoryNotice';
import { FocusTopics } from '../../components/statistics/FocusTopics';
import { Page } from '../../components/ui/Page';
import { useManualSync } from '../../hooks/sync/useManualSync';

export function HomeScreen() {
  return (
    <Page header={<HomeHeader />} onRefresh={useManualSync()}>
      <PartialHistoryNotice />
      <DailyGoalCard />
      <RunningExamCard />
      <PracticeCard />
      <DueReviewCard />
      <ShortcutGrid />
      <AdSlot />
      <FocusTopics />
    </Page>
  );
}
