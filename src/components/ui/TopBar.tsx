import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CONTROL_HEIGHT, GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { Column, Row } from './Flex';
import { Heading } from './Heading';
import { IconButton } from './IconButton';

type Props = {
  /** Without a title the bar has no bottom border. */
  title?: string;
  navigationIcon?: 'back' | 'close';
  /** Defaults to going back. */
  onNavigationPress?: () => void;
  trailing?: ReactNode;
};

export function TopBar({ title, navigationIcon = 'back', onNavigationPress, trailing }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.bar, title !== undefined && styles.bordered]}>
      <IconButton
        icon={navigationIcon}
        iconSize={24}
        tone={navigationIcon === 'back' ? 'action' : 'neutral'}
        label={t(`common.${navigationIcon}`)}
        onPress={onNavigationPress ?? (() => navigation.goBack())}
      />
      <Column isExpanded>
        {title !== undefined && (
          <Heading numberOfLines={2} isCompact>
            {title}
          </Heading>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { minHeight: CONTROL_HEIGHT, paddingLeft: GAP.xs, paddingRight: GAP.sm },
  bordered: { borderBottomWidth: 1, borderBottomColor: palette.outline },
}));
