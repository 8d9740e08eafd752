import type { Subject } from '@certame/contract';
import { useTranslation } from 'react-i18next';

import { NotDownloadedNotice } from '../../components/downloads/NotDownloadedNotice';
import { MatchCountSummary } from '../../components/practice/MatchCountSummary';
import { PracticeFilterFields } from '../../components/practice/PracticeFilterFields';
import { MissingSubjectPage } from '../../components/subjects/MissingSubjectPage';
import { Button } from '../../components/ui/Button';
import { MultiSelectField } from '../../components/ui/MultiSelectField';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { useSubject } from '../../hooks/content/useCatalog';
import { usePracticeFilters } from '../../hooks/practice/usePracticeFilters';
import type { ScreenProps } from '../../navigation/routes';

function PracticeFiltersPage({ subject, topicId }: { subject: Subject; topicId?: string }) {
  const { t } = useTranslation();
  const form = usePracticeFilters(subject, topicId);
  return (
    <Page
      header={
        <TopBar
          title={t('practice.title')}
          navigationIcon="close"
          trailing={
            <Button
              label={t('practice.clear')}
              variant="text"
              size="small"
              onPress={form.clearFilters}
            />
          }
        />
      }
      footer={
        !form.failedQuery && (
          <>
            <MatchCountSummary matchCount={form.matchCount} />
            <Button
              label={t('common.start')}
              isDisabled={!form.matchCount}
              isLoading={form.isStarting}
              onPress={form.startSession}
            />
          </>
        )
      }
    >
      {!form.failedQuery && <NotDownloadedNotice subjectId={subject.id} />}
      <MultiSelectField
        label={t('practice.topics')}
        placeholder={t('practice.allTopics')}
        choices={subject.topics.map(({ id, name }) => ({ value: id, label: name }))}
        values={form.filters.topicIds}
        onChange={(topicIds) => form.updateFilters({ topicIds })}
      />
      <PracticeFilterFields form={form} />
    </Page>
  );
}

export function PracticeFiltersScreen({ route }: ScreenProps<'PracticeFilters'>) {
  const subject = useSubject(route.params.subjectId);
  if (!subject) return <MissingSubjectPage />;
  return <PracticeFiltersPage subject={subject} topicId={route.params.topicId} />;
}
