import { StyleSheet } from 'react-native';
import type { Subject } from '@certame/contract';
import { useTranslation } from 'react-i18next';

import { useSubjectDownload } from '../../hooks/downloads/useSubjectDownload';
import { GAP } from '../../theme/tokens';
import { Column } from '../ui/Flex';
import { ToggleRow } from '../ui/ToggleRow';
import { DownloadFailure } from './DownloadFailure';
import { DownloadStatusLine } from './DownloadStatusLine';

type Props = { subject: Subject; onRemove: () => void };

export function DownloadToggle({ subject, onRemove }: Props) {
  const { t } = useTranslation();
  const download = useSubjectDownload(subject.id);

  function setDownloadEnabled(isEnabled: boolean): void {
    if (isEnabled) download.startDownload();
    else if (download.pack) onRemove();
    else download.cancelDownload();
  }

  return (
    <Column style={download.error && styles.withFailure}>
      <ToggleRow
        label={t('downloads.toggle', { name: subject.name })}
        isOn={download.status !== 'absent'}
        onChange={setDownloadEnabled}
      >
        <DownloadStatusLine download={download} sizeBytes={subject.sizeBytes} />
      </ToggleRow>
      <DownloadFailure download={download} />
    </Column>
  );
}

const styles = StyleSheet.create({
  withFailure: { paddingBottom: GAP.md },
});
