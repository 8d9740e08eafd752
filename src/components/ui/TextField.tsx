import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import type { IconName } from '../../theme/icons';
import { FONT_FAMILY, GAP, TEXT_STYLES } from '../../theme/tokens';
import { createThemedStyles, usePalette } from '../../theme/usePalette';
import { Row } from './Flex';
import { FormField, useFieldStyles, type FormFieldProps } from './FormField';
import { Icon } from './Icon';

type Props = FormFieldProps &
  Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
    icon?: IconName;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  errorMessage,
  icon,
  trailing,
  style,
  ...inputProps
}: Props) {
  const palette = usePalette();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField {...{ label, isLabelHidden, isOptional, hint, errorMessage }}>
      <Row
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          errorMessage !== undefined && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.mutedText}
          cursorColor={palette.action.text}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, !trailing && styles.lastChild, style]}
          {...inputProps}
        />
        {trailing}
      </Row>
    </FormField>
  );
}

const useStyles = createThemedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: GAP.md,
    paddingLeft: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: palette.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lastChild: { paddingRight: GAP.lg },
}));
