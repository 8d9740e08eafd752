import { memo } from 'react';
import { View } from 'react-native';

import { ICONS, type IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';

type Props = { name: IconName; size?: number; tone?: Tone; color?: string };

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'neutral', color }: Props) {
  const palette = usePalette();
  const LucideIcon = ICONS[name];
  return (
    <View aria-hidden>
      <LucideIcon size={size} color={color ?? palette[tone].text} />
    </View>
  );
});
