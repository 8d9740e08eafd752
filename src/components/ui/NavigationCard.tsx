import type { ReactNode } from 'react';

import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  overline?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
};

export function NavigationCard({ icon, tone, trailing, onPress, ...texts }: Props) {
  return (
    <Card onPress={onPress}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        {...texts}
        trailing={trailing}
        hasChevron={trailing === undefined}
      />
    </Card>
  );
}
