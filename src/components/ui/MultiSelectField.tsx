import { useTranslation } from 'react-i18next';
import { MultiSelect } from 'react-native-element-dropdown';

import { normalizeName } from '@certame/contract';

import { CORNER, FONT_FAMILY, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createThemedStyles, usePalette } from '../../theme/usePalette';
import type { Choice } from './choice';
import { FormField, type FormFieldProps } from './FormField';
import { useDropdownProps } from './useDropdownProps';

const MIN_SEARCHABLE_CHOICE_COUNT = 12;

type Props = FormFieldProps & {
  choices: Choice<string>[];
  values: string[];
  /** Shown while nothing is selected, such as "Todas as bancas". */
  placeholder: string;
  onChange: (values: string[]) => void;
};

function matchesSearch(searchText: string, label: string): boolean {
  return normalizeName(label).includes(normalizeName(searchText));
}

export function MultiSelectField({ choices, values, placeholder, onChange, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const dropdownProps = useDropdownProps((isSelected) => (isSelected ? 'checked' : 'unchecked'));

  function formatSelection(): string {
    const [firstChoice, ...otherChoices] = choices.filter(({ value }) => values.includes(value));
    if (!firstChoice) return placeholder;
    return t('common.selectionSummary', { name: firstChoice.label, count: otherChoices.length });
  }

  return (
    <FormField {...fieldProps}>
      <MultiSelect
        {...dropdownProps}
        accessibilityLabel={`${fieldProps.label}: ${formatSelection()}`}
        data={choices}
        value={values}
        placeholder={formatSelection()}
        visibleSelectedItem={false}
        search={choices.length >= MIN_SEARCHABLE_CHOICE_COUNT}
        searchQuery={matchesSearch}
        searchPlaceholder={t('common.search')}
        searchPlaceholderTextColor={palette.mutedText}
        inputSearchStyle={styles.searchInput}
        onChange={onChange}
      />
    </FormField>
  );
}

const useStyles = createThemedStyles((palette) => ({
  searchInput: {
    height: TOUCH_TARGET_SIZE,
    borderColor: palette.controlOutline,
    borderRadius: CORNER.tile,
    fontFamily: FONT_FAMILY.regular,
    color: palette.text,
  },
}));
