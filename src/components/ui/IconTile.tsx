import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { Column } from './Flex';
import { Icon } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: 36 | 44 | 64 };

export function IconTile({ icon, tone = 'action', size = 44 }: Props) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor }}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
    </Column>
  );
}
