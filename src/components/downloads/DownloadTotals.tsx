import { useTranslation } from 'react-i18next';

import type { SubjectDownload } from '../../data/content/contentTypes';
import { useFormatters } from '../../hooks/useFormatters';
import { MetricTiles } from '../ui/MetricTiles';

export function DownloadTotals({ downloads }: { downloads: SubjectDownload[] }) {
  const { t } = useTranslation();
  const { formatBytes, formatNumber } = useFormatters();
  const packs = downloads.flatMap((download) => download.pack ?? []);
  const questionCount = packs.reduce((total, pack) => total + pack.questionCount, 0);
  const sizeBytes = packs.reduce((total, pack) => total + pack.sizeBytes, 0);
  if (packs.length === 0) return null;
  return (
    <MetricTiles
      metrics={[
        {
          label: t('downloads.totals.subjects', { count: packs.length }),
          value: formatNumber(packs.length),
        },
        { label: t('downloads.totals.questions'), value: formatNumber(questionCount) },
        { label: t('downloads.totals.size'), value: formatBytes(sizeBytes) },
      ]}
    />
  );
}
