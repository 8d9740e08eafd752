import { Dropdown } from 'react-native-element-dropdown';

import type { Choice } from './choice';
import { FormField, type FormFieldProps } from './FormField';
import { useDropdownProps } from './useDropdownProps';

type Props<Value> = FormFieldProps & {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SelectField<Value>({ choices, value, onChange, ...fieldProps }: Props<Value>) {
  const dropdownProps = useDropdownProps((isSelected) => (isSelected ? 'selected' : 'unselected'));
  const selectedChoice = choices.find((choice) => choice.value === value);
  return (
    <FormField {...fieldProps}>
      <Dropdown
        {...dropdownProps}
        accessibilityLabel={`${fieldProps.label}: ${selectedChoice?.label ?? ''}`}
        data={choices}
        value={selectedChoice}
        // The library shows the placeholder for a choice whose value is null.
        placeholder={selectedChoice?.label ?? fieldProps.label}
        autoScroll={false}
        onChange={(choice: Choice<Value>) => onChange(choice.value)}
      />
    </FormField>
  );
}
