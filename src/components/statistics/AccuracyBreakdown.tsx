import { useTranslation } from 'react-i18next';

import {
  MIN_ATTEMPTS_FOR_ACCURACY,
  listBoardStatistics,
  listSubjectStatistics,
} from '../../domain/progress/accuracy';
import type { ProgressSummary } from '../../domain/progress/progressSummary';
import { SubjectAccuracyCard } from '../accuracy/SubjectAccuracyCard';
import { Typography } from '../ui/Typography';
import { BoardTable } from './BoardTable';
import { ExpandableRows } from './ExpandableRows';

export function AccuracyBreakdown({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation();
  const subjects = listSubjectStatistics(summary);
  const boards = listBoardStatistics(summary);
  const hasUnknownAccuracy = [...subjects, ...boards].some(({ accuracy }) => accuracy === null);
  return (
    <>
      <ExpandableRows
        rows={subjects}
        expandLabel={t('statistics.showAllSubjects', { total: subjects.length })}
      >
        {(visibleSubjects) => <SubjectAccuracyCard subjects={visibleSubjects} />}
      </ExpandableRows>
      <ExpandableRows
        rows={boards}
        expandLabel={t('statistics.showAllBoards', { total: boards.length })}
      >
        {(visibleBoards) => <BoardTable boards={visibleBoards} />}
      </ExpandableRows>
      {hasUnknownAccuracy && (
        <Typography variant="supporting" tone="neutral" align="center">
          {t('statistics.minimumAttempts', { minimum: MIN_ATTEMPTS_FOR_ACCURACY })}
        </Typography>
      )}
    </>
  );
}
