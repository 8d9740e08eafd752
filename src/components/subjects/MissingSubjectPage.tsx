import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';

/** Replaces a screen whose subject has left the catalog. */
export function MissingSubjectPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page header={<TopBar />}>
      <EmptyState
        icon="subjects"
        tone="neutral"
        title={t('common.unknownSubject')}
        message={t('errors.subject_not_found')}
        action={{
          label: t('subjects.showSubjects'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Subjects' }, { pop: true }),
        }}
      />
    </Page>
  );
}
