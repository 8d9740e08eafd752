import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import type { PracticeSession } from '../../domain/practiceSession';
import { useDeleteSessionOnClose } from '../../hooks/player/usePracticeSession';
import { useSessionResults } from '../../hooks/player/useSessionResults';
import { useStartSession } from '../../hooks/practice/useStartSession';
import { formatDuration } from '../../i18n/formatDuration';
import { ScoreRing } from '../accuracy/ScoreRing';
import { Button } from '../ui/Button';
import { MetricTiles } from '../ui/MetricTiles';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';
import { FollowUpCard } from './FollowUpCard';
import { GoalProgressCard } from './GoalProgressCard';

type Props = {
  session: PracticeSession;
  isDoneDisabled: boolean;
  onRevisit: (questions: QuestionReference[]) => void;
};

export function SessionSummary({ session, isDoneDisabled, onRevisit }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: startSession } = useStartSession();
  const results = useSessionResults(session);
  const { correctCount, wrongQuestions, skippedQuestions, averageSeconds } = results;
  useDeleteSessionOnClose(session.id);

  return (
    <Page
      header={<TopBar title={t('player.summary.title')} navigationIcon="close" />}
      footer={
        <Button
          label={t('player.done')}
          isDisabled={isDoneDisabled}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <ScoreRing
        correctCount={correctCount}
        questionCount={results.answeredCount}
        caption={t('player.summary.totalTime', { duration: formatDuration(results.totalSeconds) })}
      />
      <MetricTiles
        metrics={[
          { label: t('player.summary.correct'), value: `${correctCount}`, tone: 'success' },
          { label: t('player.summary.wrong'), value: `${wrongQuestions.length}`, tone: 'danger' },
          { label: t('player.summary.skipped'), value: `${skippedQuestions.length}` },
          {
            label: t('player.summary.average'),
            value: averageSeconds === null ? '—' : formatDuration(averageSeconds),
          },
        ]}
      />
      <FollowUpCard
        icon="undo"
        tone="warning"
        title={t('player.summary.answerSkipped')}
        questions={skippedQuestions}
        onOpen={onRevisit}
      />
      <FollowUpCard
        icon="errorNotebook"
        tone="danger"
        title={t('player.summary.redoWrong')}
        questions={wrongQuestions}
        onOpen={(questions) => startSession({ source: session.source, questions })}
      />
      <GoalProgressCard />
    </Page>
  );
}
