import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Row } from '../components/ui/Flex';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { Typography } from '../components/ui/Typography';
import { GAP, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { createThemedStyles } from '../theme/usePalette';

const MAX_LABEL_FONT_SCALE = 1.1;

const TABS = [
  { routeName: 'Home', name: 'home' },
  { routeName: 'Subjects', name: 'subjects' },
  { routeName: 'MockExams', name: 'mockExams' },
  { routeName: 'Statistics', name: 'statistics' },
  { routeName: 'Account', name: 'account' },
] as const;

/** Sizes each tab by its label. The default bar's equal widths cut "Desempenho" on small phones. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, name }) => {
        const isSelected = state.routeNames[state.index] === routeName;
        const tone = isSelected ? 'action' : 'neutral';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={name} tone={tone} size={22} />
            <Typography
              variant="caption"
              tone={tone}
              weight="medium"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}
            >
              {t(`common.tabs.${name}`)}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    gap: 0,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
    backgroundColor: palette.page,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: GAP.sm },
  label: { minWidth: TOUCH_TARGET_SIZE, textAlign: 'center', fontSize: 11 },
}));
