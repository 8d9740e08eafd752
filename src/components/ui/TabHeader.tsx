import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, GAP } from '../../theme/tokens';
import { Column, Row } from './Flex';
import { Heading } from './Heading';
import { Typography } from './Typography';

type Props = { title: string; subtitle?: string; trailing?: ReactNode };

/** The large title of a tab's screen. */
export function TabHeader({ title, subtitle, trailing }: Props) {
  return (
    <Row style={styles.header}>
      <Column isExpanded>
        <Heading variant="pageTitle" numberOfLines={1}>
          {title}
        </Heading>
        {subtitle !== undefined && (
          <Typography variant="supporting" tone="neutral" isCompact>
            {subtitle}
          </Typography>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: GAP.lg,
    paddingTop: GAP.md,
    paddingBottom: GAP.xs,
  },
});
