import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/account/MenuRow';
import { MenuSection } from '../../components/account/MenuSection';
import { LegislationLinks } from '../../components/legal/LegislationLinks';
import { TextSection } from '../../components/legal/TextSection';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Flex';
import { Page } from '../../components/ui/Page';
import { TopBar } from '../../components/ui/TopBar';
import type { ScreenProps } from '../../navigation/routes';

export function SourcesScreen({ navigation }: ScreenProps<'Sources'>) {
  const { t } = useTranslation();
  return (
    <Page header={<TopBar title={t('legal.sources.title')} />}>
      <Column gap="xl">
        <Card tone="action">
          <TextSection
            heading={t('legal.sources.independence.title')}
            paragraphs={[
              t('legal.sources.independence.affiliation'),
              t('legal.sources.independence.services'),
            ]}
          />
        </Card>
        <TextSection
          heading={t('legal.sources.boards.title')}
          paragraphs={[t('legal.sources.boards.message')]}
        />
        <TextSection
          heading={t('legal.sources.legislation.title')}
          paragraphs={[t('legal.sources.legislation.message')]}
        />
        <LegislationLinks />
        <MenuSection title={t('legal.sources.documents')}>
          <MenuRow
            icon="document"
            title={t('legal.terms')}
            onPress={() => navigation.navigate('LegalDocument', { documentName: 'terms' })}
          />
          <MenuRow
            icon="privacy"
            title={t('legal.privacy')}
            onPress={() => navigation.navigate('LegalDocument', { documentName: 'privacy' })}
          />
        </MenuSection>
      </Column>
    </Page>
  );
}
