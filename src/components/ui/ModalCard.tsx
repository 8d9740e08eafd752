import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Modal, Portal } from 'react-native-paper';

import { CORNER, GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { Column } from './Flex';
import { Heading } from './Heading';

const MAX_HEIGHT_FRACTION = 0.8;

type Props = PropsWithChildren<{
  title: string;
  placement: 'center' | 'bottom';
  /** Fixed below the scrolling children. */
  footer: ReactNode;
  /** Called on a backdrop press and on hardware back. */
  onDismiss: () => void;
}>;

/** A dialog or bottom sheet, open while it is mounted. Text inputs belong on a screen instead. */
export function ModalCard({ title, placement, footer, onDismiss, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles[placement]}
        contentContainerStyle={styles.surface}
      >
        <View role="dialog" aria-label={title} style={[styles.card, { maxHeight }]}>
          <Heading variant="metric" isCompact>
            {title}
          </Heading>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <Column gap="sm">{footer}</Column>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles((palette) => ({
  center: { justifyContent: 'center', padding: GAP.xl },
  bottom: { justifyContent: 'flex-end', padding: GAP.sm },
  surface: { borderRadius: CORNER.dialog },
  card: {
    gap: GAP.md,
    padding: GAP.lg,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER.dialog,
    backgroundColor: palette.page,
  },
  content: { gap: GAP.md },
}));
