import { useTranslation } from 'react-i18next';

import { groupItems } from '@certame/contract';

import { getCell } from '../../domain/content/questionIndex';
import { useSyncState } from '../../hooks/sync/useSync';
import { useAction } from '../../hooks/useAction';
import { useUserData } from '../../store/appContext';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Lists the uploads that the server refused, one line per resource and reason. */
export function RejectionNotice() {
  const { t } = useTranslation();
  const { rejections } = useSyncState();
  const dismissal = useAction(useUserData().sync.dismissRejections);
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
      tone="warning"
      icon="syncError"
      title={t('downloads.rejections.title')}
      message={lines.join('\n')}
    >
      <Button
        label={t('downloads.rejections.dismiss')}
        variant="text"
        tone="warning"
        size="small"
        onPress={dismissal.mutate}
      />
    </Notice>
  );
}
