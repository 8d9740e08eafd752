import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SyncState } from '../../data/sync/syncState';
import { useSyncState } from '../../hooks/sync/useSync';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { GAP, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

type IndicatorStatus = SyncState['status'] | 'rejected';

const APPEARANCE_BY_STATUS: Record<IndicatorStatus, { icon: IconName; tone: Tone }> = {
  idle: { icon: 'synced', tone: 'success' },
  syncing: { icon: 'sync', tone: 'action' },
  offline: { icon: 'offline', tone: 'warning' },
  error: { icon: 'syncError', tone: 'danger' },
  rejected: { icon: 'syncError', tone: 'warning' },
};
const UNSENT_APPEARANCE = { icon: 'unsent', tone: 'action' } as const;

function getIndicatorStatus({ status, rejections }: SyncState): IndicatorStatus {
  return status === 'idle' && rejections.length > 0 ? 'rejected' : status;
}

/** The sync status and the number of unsent answers. It opens Downloads, which has the details. */
export function SyncIndicator() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncState = useSyncState();
  const { unsentAnswerCount, unsentItemCount } = syncState;
  const status = getIndicatorStatus(syncState);
  const isUploadScheduled = status === 'idle' && unsentItemCount > 0;
  const { icon, tone } = isUploadScheduled ? UNSENT_APPEARANCE : APPEARANCE_BY_STATUS[status];
  const lines: string[] = [t(`downloads.sync.status.${status}`)];
  if (unsentAnswerCount > 0) {
    lines.push(t('downloads.sync.unsentBadge', { total: unsentAnswerCount }));
  }

  return (
    <Touchable
      aria-label={t('downloads.sync.indicator', { status: lines.join(', ') })}
      onPress={() => navigation.navigate('Downloads')}
      style={styles.indicator}
    >
      <Icon name={icon} tone={tone} size={18} />
      <Column>
        {lines.map((line) => (
          <Typography key={line} variant="caption" tone="neutral" isCompact>
            {line}
          </Typography>
        ))}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
  },
});
