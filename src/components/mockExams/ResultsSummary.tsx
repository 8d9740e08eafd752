import { useTranslation } from 'react-i18next';

import type { MockResults } from '../../domain/mockExam/results';
import { formatDuration } from '../../i18n/formatDuration';
import { ScoreRing } from '../accuracy/ScoreRing';
import { SubjectAccuracyCard } from '../accuracy/SubjectAccuracyCard';
import { MetricTiles } from '../ui/MetricTiles';
import { Notice } from '../ui/Notice';
import { PaceNotice } from './PaceNotice';

export function ResultsSummary({ results }: { results: MockResults }) {
  const { t } = useTranslation();
  const { exam, correctCount, wrongCount, blankCount, netScore, averageSeconds } = results;
  return (
    <>
      {exam.isAutoSubmitted && (
        <Notice tone="warning" icon="time" message={t('mockExams.results.autoSubmitted')} />
      )}
      <ScoreRing
        correctCount={correctCount}
        questionCount={results.questionCount}
        caption={t('mockExams.results.netScore', { netScore })}
      />
      <MetricTiles
        metrics={[
          { label: t('mockExams.results.correct'), value: `${correctCount}`, tone: 'success' },
          { label: t('mockExams.results.wrong'), value: `${wrongCount}`, tone: 'danger' },
          { label: t('mockExams.results.blank'), value: `${blankCount}` },
          {
            label: t('mockExams.results.average'),
            value: averageSeconds === null ? '—' : formatDuration(averageSeconds),
          },
        ]}
      />
      <PaceNotice exam={exam} />
      <SubjectAccuracyCard
        subjects={results.subjects.map(({ subjectId, accuracy }) => ({ id: subjectId, accuracy }))}
      />
    </>
  );
}
