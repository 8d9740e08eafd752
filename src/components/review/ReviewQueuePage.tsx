import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/account/useProfile';
import { useReviewQueue } from '../../hooks/review/useReviewQueue';
import { useManualSync } from '../../hooks/sync/useManualSync';
import { PartialHistoryNotice } from '../progress/PartialHistoryNotice';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { QueryContent } from '../ui/QueryContent';
import { TopBar } from '../ui/TopBar';
import { DueSummaryCard } from './DueSummaryCard';
import { ReviewIntervalsCard } from './ReviewIntervalsCard';
import { ReviewSessionFooter } from './ReviewSessionFooter';
import { UpcomingReviewsCard } from './UpcomingReviewsCard';

export function ReviewQueuePage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dailyGoal } = useProfile();
  const { query, dueQuestions, upcomingCounts } = useReviewQueue();

  const footer =
    dueQuestions.length > 0 ? (
      <ReviewSessionFooter
        source={{ kind: 'reviewQueue' }}
        questions={dueQuestions}
        maxSessionSize={dailyGoal}
      />
    ) : (
      <Button
        label={t('review.practice')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Subjects' }, { pop: true })}
      />
    );

  return (
    <Page
      header={<TopBar title={t('review.title')} />}
      footer={query.isSuccess && footer}
      onRefresh={useManualSync()}
    >
      <QueryContent query={query}>
        {() => (
          <>
            <PartialHistoryNotice />
            <DueSummaryCard dueQuestions={dueQuestions} />
            <UpcomingReviewsCard dailyCounts={upcomingCounts} />
            <ReviewIntervalsCard />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
