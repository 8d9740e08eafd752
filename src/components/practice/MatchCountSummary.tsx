import { useTranslation } from 'react-i18next';

import { Typography } from '../ui/Typography';

/** `matchCount` is undefined while the questions are being counted. */
export function MatchCountSummary({ matchCount }: { matchCount: number | undefined }) {
  const { t } = useTranslation();
  const tone = matchCount === 0 ? 'warning' : undefined;
  return (
    <Typography
      aria-live="polite"
      variant="supporting"
      tone={tone ?? 'neutral'}
      align="center"
      isCompact
    >
      {matchCount === undefined ? (
        t('practice.counting')
      ) : (
        <>
          <Typography variant="supporting" weight="bold" tone={tone} isCompact>
            {t('common.questionCount', { count: matchCount })}
          </Typography>
          {` ${t('practice.withFilters')}`}
          {matchCount === 0 && `.\n${t('practice.noMatches')}`}
        </>
      )}
    </Typography>
  );
}
