import { useTranslation } from 'react-i18next';

import { groupItems } from '../../domain/content/collections';
import { getCell } from '../../domain/content/questionIndex';
import { useSyncState } from '../../hooks/sync/useSync';
import { Notice } from '../ui/Notice';

/** Lists the uploads that the server refused, one line per resource and reason. */
export function RejectionNotice() {
  const { t } = useTranslation();
  const { rejections } = useSyncState();
  if (rejections.length === 0) return null;

  const groups = groupItems(rejections, ({ resource, code }) => `${resource}/${code}`);
  const lines = [...groups.values()].map((group) => {
    const { resource, code } = getCell(group, 0);
    return t('downloads.rejections.summary', {
      resource: t(`downloads.rejections.resources.${resource}`),
      total: group.length,
      reason: t([`errors.${code}`, 'errors.unexpected_error']),
    });
  });
  return (
    <Notice
      tone="neutral"
      icon="syncError"
      title={t('downloads.rejections.title')}
      message={lines.join('\n')}
    />
  );
}
