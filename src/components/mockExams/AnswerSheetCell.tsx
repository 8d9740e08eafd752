import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../theme/palettes';
import { CORNER, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

type Props = {
  number: number;
  isAnswered: boolean;
  isMarked: boolean;
  isCurrent: boolean;
  onPress: () => void;
};

function getCellTone(isAnswered: boolean, isMarked: boolean): Tone {
  if (isMarked) return 'warning';
  return isAnswered ? 'action' : 'neutral';
}

export function AnswerSheetCell({ number, isAnswered, isMarked, isCurrent, onPress }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const tone = getCellTone(isAnswered, isMarked);
  const backgroundColor = palette[tone].tint;
  const borderColor = isCurrent ? palette.action.text : backgroundColor;
  const label = t(`mockExams.answerSheet.${isAnswered ? 'answeredCell' : 'blankCell'}`, { number });
  return (
    <Touchable
      aria-label={isMarked ? t('mockExams.answerSheet.markedCell', { label }) : label}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      style={[styles.cell, { backgroundColor, borderColor }]}
    >
      {/* The check is a glyph, because mounting 120 SVG icons would delay the sheet. */}
      <Typography variant="label" tone={tone} isCompact numberOfLines={1} adjustsFontSizeToFit>
        {number}
        {isAnswered && (
          <Typography variant="caption" tone={tone} isCompact>
            {' ✓'}
          </Typography>
        )}
      </Typography>
      {isMarked && <Icon name="mark" tone="warning" size={13} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: CORNER.tile,
  },
});
