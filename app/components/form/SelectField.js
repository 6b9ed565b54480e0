import { useState } from 'react';
import { toggleItem } from '@batchslate/functions/domain/collections';
import { OptionPicker } from '../OptionPicker';
import { Field, PickerBox } from './Field';

/** With `isMultiple`, `value` is a list. `action` is an extra button in the picker. */
export function SelectField({
  label,
  options,
  value,
  onChange,
  isMultiple,
  placeholder,
  hint,
  error,
  action,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = isMultiple ? value : [value];
  const text = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label)
    .join(', ');
  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        text={text}
        placeholder={placeholder}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          action={action}
          onPressOption={(pressedValue) =>
            onChange(isMultiple ? toggleItem(value, pressedValue) : pressedValue)
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
