import { useState } from 'react';
import type { Subject } from '@certame/contract';
import { useTranslation } from 'react-i18next';

import { DownloadCard } from '../../components/downloads/DownloadCard';
import { DownloadRemovalDialog } from '../../components/downloads/DownloadRemovalDialog';
import { DownloadTotals } from '../../components/downloads/DownloadTotals';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { SyncNowFooter } from '../../components/sync/SyncNowFooter';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { useCatalog } from '../../hooks/content/useCatalog';
import { useDownloads } from '../../hooks/downloads/useDownloads';
import { useManualSync } from '../../hooks/sync/useManualSync';
import type { ScreenProps } from '../../navigation/routes';

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>) {
  const { t } = useTranslation();
  const downloads = useDownloads();
  const subjects = useCatalog()?.subjects.filter(({ id }) => id in downloads) ?? [];
  const runSync = useManualSync();
  const [subjectToRemove, setSubjectToRemove] = useState<Subject | null>(null);

  return (
    <Page
      isScrollable={false}
      header={<TopBar title={t('downloads.title')} />}
      footer={<SyncNowFooter />}
    >
      <CardList
        items={subjects}
        getKey={(subject) => subject.id}
        renderCard={(subject) => (
          <DownloadCard subject={subject} onRemove={() => setSubjectToRemove(subject)} />
        )}
        header={
          <>
            <SyncNotice />
            <RejectionNotice />
            <DownloadTotals downloads={Object.values(downloads)} />
          </>
        }
        emptyState={
          <EmptyState
            icon="download"
            title={t('downloads.emptyTitle')}
            message={t('downloads.emptyMessage')}
            action={{
              label: t('subjects.showSubjects'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Subjects' }),
            }}
          />
        }
        onRefresh={runSync}
      />
      {subjectToRemove && (
        <DownloadRemovalDialog subject={subjectToRemove} onClose={() => setSubjectToRemove(null)} />
      )}
    </Page>
  );
}
