import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ResultItemCard } from '../../components/mockExams/ResultItemCard';
import { ResultsLoader } from '../../components/mockExams/ResultsLoader';
import { ResultsSummary } from '../../components/mockExams/ResultsSummary';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { Column } from '../../components/ui/Flex';
import { Heading } from '../../components/ui/Heading';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import type { MockResultItem, MockResults } from '../../domain/mockExam/results';
import { partitionResultItems } from '../../domain/mockExam/reviewItems';
import type { ScreenProps } from '../../navigation/routes';

function ResultsPage({ results }: { results: MockResults }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { missedItems, otherItems } = partitionResultItems(results.items);
  const items = [...missedItems, ...otherItems];
  const [firstItem] = items;

  function openReview({ question }: MockResultItem): void {
    navigation.navigate('MockReview', { examId: results.exam.id, questionId: question.id });
  }

  return (
    <Page
      header={<TopBar title={t('mockExams.results.title')} navigationIcon="close" />}
      isScrollable={false}
      footer={
        firstItem && (
          <Button
            label={t('mockExams.results.review', { count: missedItems.length })}
            onPress={() => openReview(firstItem)}
          />
        )
      }
    >
      <CardList
        header={<ResultsSummary results={results} />}
        items={items}
        getKey={({ question }) => question.id}
        renderCard={(item) => (
          <Column gap="md">
            {item === missedItems[0] && <Heading>{t('mockExams.results.missedItems')}</Heading>}
            {item === otherItems[0] && <Heading>{t('mockExams.results.otherItems')}</Heading>}
            <ResultItemCard item={item} onPress={() => openReview(item)} />
          </Column>
        )}
      />
    </Page>
  );
}

export function MockResultsScreen({ route }: ScreenProps<'MockResults'>) {
  return (
    <ResultsLoader examId={route.params.examId}>
      {(results) => <ResultsPage results={results} />}
    </ResultsLoader>
  );
}
