import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catalog, MockExam } from '@certame/contract';

import { BuilderFields } from '../../components/mockExams/BuilderFields';
import { BuilderFooter } from '../../components/mockExams/BuilderFooter';
import { PremiumGate } from '../../components/premium/PremiumGate';
import { CatalogLoader } from '../../components/subjects/CatalogLoader';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadingState } from '../../components/ui/LoadingState';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { useCatalog } from '../../hooks/content/useCatalog';
import { useExamBuilder } from '../../hooks/mockExams/useExamBuilder';
import { useExamHistory } from '../../hooks/mockExams/useMockResults';
import { useManualSync } from '../../hooks/sync/useManualSync';

function BuilderPage(pageProps: PropsWithChildren<{ footer?: ReactNode }>) {
  const { t } = useTranslation();
  return <Page header={<TopBar title={t('mockExams.newExam')} />} {...pageProps} />;
}

function BuilderForm({ catalog, previousExam }: { catalog: Catalog; previousExam?: MockExam }) {
  const { t } = useTranslation();
  const builder = useExamBuilder(catalog, previousExam);
  const syncNow = useManualSync();

  if (builder.isStarting) {
    return (
      <BuilderPage>
        <LoadingState message={t('mockExams.builder.starting')} />
      </BuilderPage>
    );
  }
  if (builder.isOffline && builder.availableSubjects.length === 0) {
    return (
      <BuilderPage>
        <EmptyState
          icon="offline"
          tone="warning"
          title={t('mockExams.builder.offlineTitle')}
          message={t('mockExams.builder.noDownloads')}
          action={{ label: t('common.retry'), onPress: () => void syncNow() }}
        />
      </BuilderPage>
    );
  }
  return (
    <BuilderPage footer={!builder.indexQuery.isError && <BuilderFooter builder={builder} />}>
      <BuilderFields builder={builder} />
    </BuilderPage>
  );
}

function BuilderLoader() {
  const catalog = useCatalog();
  const historyQuery = useExamHistory();
  if (!catalog || historyQuery.isPending) {
    return <BuilderPage>{catalog ? <LoadingState /> : <CatalogLoader />}</BuilderPage>;
  }
  return <BuilderForm catalog={catalog} previousExam={historyQuery.data?.[0]?.exam} />;
}

export function MockBuilderScreen() {
  return (
    <PremiumGate>
      <BuilderLoader />
    </PremiumGate>
  );
}
