import { formatNumberInput, getDecimalSeparator, parseNumberInput } from '@zafral/domain/input/parseNumberInput.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../services/i18n/index.js';
import { TextField } from './TextField.js';

const toText = (value, locale) => (typeof value === 'number' ? formatNumberInput(value, locale) : (value ?? ''));

function getKeyboardProps({ isInteger, min }) {
  // The decimal keypads of iOS and of mobile browsers have no minus key.
  if (min < 0) {
    return Platform.select({
      ios: { keyboardType: 'numbers-and-punctuation' },
      android: { keyboardType: 'numeric' },
      default: { inputMode: 'text' },
    });
  }
  return { inputMode: isInteger ? 'numeric' : 'decimal' };
}

/**
 * An iPhone's decimal keypad has one separator key, that of its region: a point in Mexico, even in Spanish. Replaces a
 * first separator that was typed, not pasted, with that of `locale`, so that it is never read as grouping thousands.
 */
function localizeSeparatorKey(typedText, previousText, locale) {
  const isSeparatorKey = !/[.,]/.test(previousText) && typedText.replace(/[.,]/, '') === previousText;
  return isSeparatorKey ? typedText.replace(/[.,]/, getDecimalSeparator(locale)) : typedText;
}

/**
 * `value` is a number, null when blank, or the typed string while that is not a number: a draft then keeps the text,
 * and the form's schema refuses it. `isInteger` and `max` disambiguate separators; a negative `min` adds the minus key.
 */
export function NumberInput({
  value = null,
  onChange,
  unit,
  isInteger = false,
  min = 0,
  max,
  hint,
  error,
  onFocus,
  onBlur,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { language: locale } = useFormat();
  const [typedEntry, setTypedEntry] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const canonicalText = toText(value, locale);
  const text = typedEntry && Object.is(typedEntry.value, value) ? typedEntry.text : canonicalText;

  function handleChange(rawText) {
    const hasOneSeparatorKey = Platform.OS === 'ios' && !Platform.isPad && !isInteger && min >= 0;
    const typedText = hasOneSeparatorKey ? localizeSeparatorKey(rawText, text, locale) : rawText;
    const number = parseNumberInput(typedText, { locale, isInteger, max });
    const nextValue = Number.isNaN(number) ? typedText : number;
    setTypedEntry({ text: typedText, value: nextValue });
    onChange(nextValue);
  }

  const isReinterpreted = typeof value === 'number' && /[.,]\d/.test(text) && text.trim() !== canonicalText;
  const isInvalid = typeof value === 'string' && value !== '' && (!isFocused || Boolean(error));
  return (
    <TextField
      {...getKeyboardProps({ isInteger, min })}
      autoCorrect={false}
      autoComplete="off"
      value={text}
      onChange={handleChange}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      unit={unit}
      hint={isReinterpreted ? t('input.readAs', { value: `${canonicalText} ${unit ?? ''}`.trim() }) : hint}
      error={isInvalid ? t('input.invalidNumber') : error}
      {...fieldProps}
    />
  );
}
