import { StyleSheet } from 'react-native';

import { GAP } from '../../theme/tokens';
import { Column } from '../ui/Flex';
import { SearchField } from '../ui/SearchField';

type Props = { label: string; value: string; onChangeText: (text: string) => void };

/** A search field for a page's header, where it stays in view while the results scroll. */
export function HeaderSearchField(props: Props) {
  return (
    <Column style={styles.container}>
      <SearchField {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GAP.lg, paddingTop: GAP.sm, paddingBottom: GAP.xs },
});
