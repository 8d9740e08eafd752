import { useTranslation } from 'react-i18next';

import { HeaderSearchField } from '../../components/search/HeaderSearchField';
import { SearchResultList } from '../../components/search/SearchResultList';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import { useQuestionSearch } from '../../hooks/search/useQuestionSearch';
import type { ScreenProps } from '../../navigation/routes';

export function QuestionSearchScreen({ route }: ScreenProps<'QuestionSearch'>) {
  const { t } = useTranslation();
  const search = useQuestionSearch(route.params.query);
  return (
    <Page
      isScrollable={search.resultsQuery.data === undefined}
      header={
        <>
          <TopBar title={t('search.title')} />
          <HeaderSearchField
            label={t('search.label')}
            value={search.searchText}
            onChangeText={search.setSearchText}
          />
        </>
      }
    >
      <SearchResultList search={search} />
    </Page>
  );
}
