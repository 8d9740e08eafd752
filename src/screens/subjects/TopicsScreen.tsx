import { useTranslation } from 'react-i18next';

import { NotDownloadedNotice } from '../../components/downloads/NotDownloadedNotice';
import { MissingSubjectPage } from '../../components/subjects/MissingSubjectPage';
import { SubjectMetrics } from '../../components/subjects/SubjectMetrics';
import { TopicCard } from '../../components/subjects/TopicCard';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { useSubject } from '../../hooks/content/useCatalog';
import { useManualSync } from '../../hooks/sync/useManualSync';
import type { ScreenProps } from '../../navigation/routes';

export function TopicsScreen({ navigation, route }: ScreenProps<'Topics'>) {
  const { t } = useTranslation();
  const { subjectId } = route.params;
  const subject = useSubject(subjectId);
  const runSync = useManualSync();
  if (!subject) return <MissingSubjectPage />;

  return (
    <Page
      isScrollable={false}
      header={<TopBar title={subject.name} />}
      footer={
        <Button
          label={t('subjects.topics.practiceSubject')}
          onPress={() => navigation.navigate('PracticeFilters', { subjectId })}
        />
      }
    >
      <CardList
        items={subject.topics}
        getKey={(topic) => topic.id}
        renderCard={(topic) => <TopicCard subject={subject} topic={topic} />}
        header={
          <>
            <NotDownloadedNotice subjectId={subjectId} />
            <SubjectMetrics subject={subject} />
          </>
        }
        onRefresh={runSync}
      />
    </Page>
  );
}
