import type { ViewStyle } from 'react-native';
import type { TFunction } from 'i18next';

import type { Palette, Tone } from '../../theme/palettes';
import { CONTROL_HEIGHT, CORNER } from '../../theme/tokens';

export type OptionStatus = 'idle' | 'selected' | 'struck' | 'correct' | 'wrong';

export const OPTION_TONES: Partial<Record<OptionStatus, Tone>> = {
  selected: 'action',
  correct: 'success',
  wrong: 'danger',
};

export function getOptionFrameStyle(palette: Palette, status: OptionStatus): ViewStyle {
  const tone = OPTION_TONES[status];
  const untonedBackground = status === 'struck' ? palette.panel : palette.page;
  return {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1.5,
    borderRadius: CORNER.card,
    borderColor: tone ? palette[tone].text : palette.outline,
    backgroundColor: tone ? palette[tone].tint : untonedBackground,
  };
}

/** Adds what color and icon show to the option's screen reader label. */
export function describeOption(t: TFunction, label: string, status: OptionStatus): string {
  if (status === 'idle' || status === 'selected') return label;
  return t(`question.optionStates.${status}`, { label });
}
