import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useOpenLink } from '../../hooks/useOpenLink';
import { GAP } from '../../theme/tokens';
import { MenuRow } from '../account/MenuRow';
import { MenuSection } from '../account/MenuSection';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const LEGISLATION_URL = 'https://www.planalto.gov.br/ccivil_03';

const OFFICIAL_TEXTS = [
  { name: 'constitution', url: `${LEGISLATION_URL}/constituicao/constituicao.htm` },
  { name: 'civilServants', url: `${LEGISLATION_URL}/leis/l8112cons.htm` },
  { name: 'procurement', url: `${LEGISLATION_URL}/_ato2019-2022/2021/lei/l14133.htm` },
  { name: 'portal', url: 'https://www4.planalto.gov.br/legislacao' },
] as const;

export function LegislationLinks() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <MenuSection title={t('legal.sources.officialTexts')}>
      {OFFICIAL_TEXTS.map(({ name, url }) => (
        <Touchable key={name} role="link" onPress={() => openLink(url)} style={styles.link}>
          <MenuRow
            icon="law"
            title={t(`legal.sources.links.${name}.title`)}
            subtitle={t(`legal.sources.links.${name}.subtitle`)}
            trailing={<Icon name="externalLink" size={18} />}
          />
        </Touchable>
      ))}
    </MenuSection>
  );
}

const styles = StyleSheet.create({
  link: { paddingVertical: GAP.xs },
});
