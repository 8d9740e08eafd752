import { useTranslation } from 'react-i18next';

import { HistoryEmptyState } from '../../components/progress/HistoryEmptyState';
import { NotebookList } from '../../components/review/NotebookList';
import { ReviewSessionFooter } from '../../components/review/ReviewSessionFooter';
import { Page } from '../../components/ui/Page';
import { QueryContent } from '../../components/ui/QueryContent';
import { TopBar } from '../../components/ui/TopBar';
import { MAX_PRACTICE_QUESTION_COUNT } from '../../domain/practiceSession';
import { useErrorNotebook } from '../../hooks/review/useErrorNotebook';
import { useManualSync } from '../../hooks/sync/useManualSync';
import type { ScreenProps } from '../../navigation/routes';

export function ErrorNotebookScreen({ navigation }: ScreenProps<'ErrorNotebook'>) {
  const { t } = useTranslation();
  const notebook = useErrorNotebook();
  const isNotebookEmpty = notebook.entries.length === 0;
  return (
    <Page
      header={<TopBar title={t('notebook.title')} />}
      isScrollable={isNotebookEmpty}
      onRefresh={useManualSync()}
      footer={
        notebook.matchingEntries.length > 0 && (
          <ReviewSessionFooter
            source={{ kind: 'errorNotebook' }}
            questions={notebook.matchingEntries}
            maxSessionSize={MAX_PRACTICE_QUESTION_COUNT}
          />
        )
      }
    >
      <QueryContent query={notebook.query}>
        {() =>
          isNotebookEmpty ? (
            <HistoryEmptyState
              icon="celebration"
              tone="success"
              title={t('notebook.empty.title')}
              message={t('notebook.empty.message')}
              action={{
                label: t('review.practice'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Subjects' }),
              }}
            />
          ) : (
            <NotebookList notebook={notebook} />
          )
        }
      </QueryContent>
    </Page>
  );
}
