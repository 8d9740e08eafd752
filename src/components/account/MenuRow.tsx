import type { ComponentProps } from 'react';

import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

type Props = Omit<ComponentProps<typeof ListRow>, 'leading'> & { icon: IconName; tone?: Tone };

export function MenuRow({ icon, tone, ...rowProps }: Props) {
  return <ListRow leading={<IconTile icon={icon} tone={tone} size={36} />} {...rowProps} />;
}
