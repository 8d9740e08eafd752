import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderSearchField } from '../../components/search/HeaderSearchField';
import { CatalogList } from '../../components/subjects/CatalogList';
import { CatalogLoader } from '../../components/subjects/CatalogLoader';
import { IconButton } from '../../components/ui/IconButton';
import { Page } from '../../components/ui/Page';
import { TabHeader } from '../../components/ui/TabHeader';
import { useCatalog } from '../../hooks/content/useCatalog';
import { useCatalogSearch } from '../../hooks/search/useCatalogSearch';

export function SubjectsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const search = useCatalogSearch(catalog);
  const questionCount =
    catalog?.subjects.reduce((total, subject) => total + subject.questionCount, 0) ?? 0;
  const hasQuestions = questionCount > 0;

  return (
    <Page
      isScrollable={catalog === null}
      header={
        <>
          <TabHeader
            title={t('common.tabs.subjects')}
            subtitle={
              hasQuestions ? t('common.questionCount', { count: questionCount }) : undefined
            }
            trailing={
              <IconButton
                icon="downloads"
                tone="action"
                label={t('downloads.title')}
                onPress={() => navigation.navigate('Downloads')}
              />
            }
          />
          {hasQuestions && (
            <HeaderSearchField
              label={t('subjects.searchLabel')}
              value={search.searchText}
              onChangeText={search.setSearchText}
            />
          )}
        </>
      }
    >
      {catalog ? <CatalogList query={search.query} results={search.results} /> : <CatalogLoader />}
    </Page>
  );
}
