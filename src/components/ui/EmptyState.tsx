import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { GAP } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import { Heading } from './Heading';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

type Props = { icon: IconName; tone?: Tone; title: string; message: string; action?: ButtonProps };

/** Fills a page or list that has nothing to show, and offers the next action. */
export function EmptyState({ icon, tone, title, message, action }: Props) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="sm">
        <Heading variant="metric" align="center">
          {title}
        </Heading>
        <Typography tone="neutral" align="center">
          {message}
        </Typography>
      </Column>
      {action && <Button variant="tinted" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: GAP.lg, paddingVertical: GAP.xxl },
});
