import { useState, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { CORNER } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { Column } from '../ui/Flex';
import { Typography } from '../ui/Typography';
import { BLOCK_MARGIN } from './markdownStyles';

/** Scrolls a table's rows horizontally, with a hint when they overflow. */
export function TableFrame({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [frameWidth, setFrameWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  return (
    <Column gap="xs" style={styles.container}>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        style={styles.frame}
        contentContainerStyle={styles.growing}
        onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
      >
        <View style={styles.growing}>{children}</View>
      </ScrollView>
      {contentWidth > frameWidth && (
        <Typography variant="caption" tone="neutral" align="center">
          {t('question.tableHint')}
        </Typography>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { marginVertical: BLOCK_MARGIN },
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER.tile,
    backgroundColor: palette.page,
  },
  growing: { flexGrow: 1 },
}));
