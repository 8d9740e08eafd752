import { View, useWindowDimensions } from 'react-native';
import { TNodeChildrenRenderer, type TNode } from '@native-html/render';

import { getColumnCharacterCount } from '../../domain/richText/tableLayout';
import { useReadingTextStyle } from '../../hooks/useSettings';
import { GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { TableFrame } from './TableFrame';

const CHARACTER_WIDTH_EM = 0.6;
/** Allows for capitals and bold digits, which are wider than the average character. */
const COLUMN_MARGIN_EM = 0.8;

function findDescendants(node: TNode, tagName: string): TNode[] {
  return node.children.flatMap((child) =>
    child.tagName === tagName ? child : findDescendants(child, tagName),
  );
}

function getTextContent(node: TNode | undefined): string {
  if (node?.type === 'text') return node.data;
  return node?.children.map(getTextContent).join('') ?? '';
}

/** React Native has no table layout, so each column's width is estimated from its text. */
export function TableRenderer({ tnode }: { tnode: TNode }) {
  const styles = useStyles();
  const fontSize = useReadingTextStyle().fontSize * useWindowDimensions().fontScale;
  const rows = findDescendants(tnode, 'tr');
  const columnStyles = rows[0]?.children.map((_cell, columnIndex) => {
    const cellTexts = rows.map((row) => getTextContent(row.children[columnIndex]));
    const widthEm = getColumnCharacterCount(cellTexts) * CHARACTER_WIDTH_EM + COLUMN_MARGIN_EM;
    const width = widthEm * fontSize + 2 * styles.cell.padding;
    return [styles.cell, columnIndex > 0 && styles.separated, { width }];
  });

  return (
    <TableFrame>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
          {row.children.map((cell, columnIndex) => (
            <View key={columnIndex} style={columnStyles?.[columnIndex]}>
              <TNodeChildrenRenderer tnode={cell} />
            </View>
          ))}
        </View>
      ))}
    </TableFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row' },
  header: { backgroundColor: palette.panel },
  body: { borderTopWidth: 1, borderTopColor: palette.outline },
  cell: { flexGrow: 1, padding: GAP.sm },
  separated: { borderLeftWidth: 1, borderLeftColor: palette.outline },
}));
