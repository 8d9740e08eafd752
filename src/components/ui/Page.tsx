import { use, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { PullToRefresh } from './PullToRefresh';

type Props = PropsWithChildren<{
  /** Fixed above the content: a `TopBar` or a `TabHeader`. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard: the main action. */
  footer?: ReactNode;
  /** `xl` is the wider gutter of the entry screens. */
  gutter?: 'lg' | 'xl';
  /** False when the child scrolls by itself, as `CardList` does. The child then has no gutter. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
}>;

/** The frame of every screen: safe areas, keyboard avoidance, scrolling and the fixed footer. */
export function Page({
  header,
  footer,
  gutter = 'lg',
  isScrollable = true,
  scrollRef,
  onRefresh,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const gutterStyle = { paddingHorizontal: GAP[gutter] };
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.page, safeAreaStyle]}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need a behavior. */}
      <KeyboardAvoidingView behavior="padding" style={styles.expanded}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, gutterStyle]}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.expanded}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, gutterStyle]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  expanded: { flex: 1 },
  content: { flexGrow: 1, gap: GAP.md, paddingTop: GAP.md, paddingBottom: GAP.lg },
  footer: {
    gap: GAP.sm,
    paddingVertical: GAP.md,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
}));
