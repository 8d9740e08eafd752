import { ScrollView, View, useWindowDimensions } from 'react-native';
import { TNodeChildrenRenderer, type TNode } from '@native-html/render';

import { useReadingTextStyle } from '../../hooks/useSettings';
import { CORNER, GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { BLOCK_MARGIN } from './markdownStyles';

const MAX_COLUMN_CHARACTERS = 18;
const CHARACTER_WIDTH_EM = 0.64;

function findDescendants(node: TNode, tagName: string): TNode[] {
  return node.children.flatMap((child) =>
    child.tagName === tagName ? child : findDescendants(child, tagName),
  );
}

function countCharacters(node: TNode | undefined): number {
  if (node?.type === 'text') return node.data.length;
  return node?.children.reduce((total, child) => total + countCharacters(child), 0) ?? 0;
}

/** React Native has no table layout, so each column's width is estimated from its longest cell. */
export function TableRenderer({ tnode }: { tnode: TNode }) {
  const styles = useStyles();
  const fontSize = useReadingTextStyle().fontSize * useWindowDimensions().fontScale;
  const rows = findDescendants(tnode, 'tr');
  const columnWidths = rows[0]?.children.map((_cell, columnIndex) => {
    const cellLengths = rows.map((row) => countCharacters(row.children[columnIndex]));
    const characterCount = Math.min(MAX_COLUMN_CHARACTERS, Math.max(...cellLengths) + 1);
    return characterCount * fontSize * CHARACTER_WIDTH_EM + 2 * GAP.sm;
  });

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.growing}
    >
      <View style={styles.growing}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
            {row.children.map((cell, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, { width: columnWidths?.[columnIndex] }]}>
                <TNodeChildrenRenderer tnode={cell} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    flexGrow: 0,
    marginVertical: BLOCK_MARGIN,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER.tile,
    backgroundColor: palette.page,
  },
  growing: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  header: { backgroundColor: palette.panel },
  body: { borderTopWidth: 1, borderTopColor: palette.outline },
  cell: { flexGrow: 1, padding: GAP.sm },
}));
