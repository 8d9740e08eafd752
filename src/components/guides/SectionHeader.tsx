import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { GuideSectionOutline } from '@certame/contract';

import { GAP } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

const TILE_BY_KIND = {
  theory: { icon: 'guide', tone: 'action' },
  quickCheck: { icon: 'quickCheck', tone: 'warning' },
  exercises: { icon: 'exercises', tone: 'success' },
} as const;
const LOCKED_TILE = { icon: 'locked', tone: 'premium' } as const;

type Props = {
  section: GuideSectionOutline;
  isLocked: boolean;
  isExpanded: boolean;
  onPress: () => void;
};

export function SectionHeader({ section, isLocked, isExpanded, onPress }: Props) {
  const { t } = useTranslation();
  const tile = isLocked ? LOCKED_TILE : TILE_BY_KIND[section.kind];
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.header}>
      <ListRow
        leading={<IconTile {...tile} />}
        overline={`${section.order} · ${t(`guides.kinds.${section.kind}`)}`}
        title={section.title}
        trailing={
          isLocked ? (
            <Tag label={t('common.premium')} tone="premium" />
          ) : (
            <Icon name={isExpanded ? 'collapse' : 'expand'} />
          )
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Extends the touch target over the card's padding.
  header: { margin: -GAP.lg, padding: GAP.lg },
});
