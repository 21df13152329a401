import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InputFrame, PickerButton } from './InputFrame.js';
import { SelectSheet } from './SelectSheet.js';

const MAX_LISTED_LABEL_COUNT = 3;

/** An input that opens a SelectSheet. With `multiple`, `value` is an array. With `optional`, it can be cleared. */
export function Select({
  label,
  options,
  value,
  onChange,
  multiple = false,
  allowFreeText = false,
  placeholder,
  emptyMessage,
  hint,
  error,
  optional,
  disabled,
  style,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = multiple ? (value ?? []) : [value];
  const getLabel = (selectedValue) =>
    options.find((option) => option.value === selectedValue)?.label ?? (allowFreeText ? selectedValue : null);
  const text =
    selectedValues.length > MAX_LISTED_LABEL_COUNT
      ? t('select.selectedCount', { count: selectedValues.length })
      : selectedValues.map(getLabel).filter(Boolean).join(', ');

  return (
    <InputFrame label={label} hint={hint} error={error} optional={optional} style={style}>
      <PickerButton
        label={label}
        text={text}
        placeholder={placeholder ?? t('select.placeholder')}
        icon="chevron-down"
        hasError={Boolean(error)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        onClear={optional ? () => onChange(multiple ? [] : null) : undefined}
      />
      <SelectSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        multiple={multiple}
        allowFreeText={allowFreeText}
        emptyMessage={emptyMessage}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </InputFrame>
  );
}
