import { Children, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { GAP } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { Separator } from '../ui/Separator';

/** A titled card with a separator between its rows. */
export function MenuSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm">
      <Heading variant="overline" tone="neutral">
        {title}
      </Heading>
      <Card gap="xs" style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Separator />}
            {row}
          </>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP.xs, paddingHorizontal: GAP.lg },
});
