import type { IconName } from '../../theme/icons';
import {
  COMPACT_MAX_FONT_SCALE,
  CORNER,
  GAP,
  TEXT_STYLES,
  TOUCH_TARGET_SIZE,
} from '../../theme/tokens';
import { createThemedStyles, usePalette } from '../../theme/usePalette';
import type { Choice } from './choice';
import { Row } from './Flex';
import { useFieldStyles } from './FormField';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** The appearance that `SelectField` and `MultiSelectField` share. */
export function useDropdownProps(getItemIcon: (isSelected: boolean) => IconName) {
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return {
    labelField: 'label' as const,
    valueField: 'value' as const,
    style: [fieldStyles.box, styles.field],
    containerStyle: styles.menu,
    placeholderStyle: styles.value,
    selectedTextStyle: styles.value,
    selectedTextProps: { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE },
    activeColor: palette.action.tint,
    inverted: false,
    renderRightIcon: (isOpen?: boolean) => <Icon name={isOpen ? 'collapse' : 'expand'} />,
    renderItem: (choice: Choice<unknown>, isSelected = false) => (
      <Row gap="md" style={styles.item}>
        <Icon name={getItemIcon(isSelected)} tone={isSelected ? 'action' : 'neutral'} />
        <Typography>{choice.label}</Typography>
      </Row>
    ),
  };
}

const useStyles = createThemedStyles((palette) => ({
  field: { paddingRight: GAP.md },
  // The library's touch target is the text's row, so the text carries the field's padding.
  value: { ...TEXT_STYLES.body, paddingVertical: GAP.md, color: palette.text },
  menu: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.controlOutline,
    borderRadius: CORNER.card,
    backgroundColor: palette.page,
  },
  item: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: GAP.lg, paddingVertical: GAP.sm },
}));
