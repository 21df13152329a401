import { getLocalDate, getLocalTime, toInstant } from '@zafral/domain/dates.js';
import { parseDateInput } from '@zafral/domain/input/parseDateInput.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useFormat } from '../../services/i18n/index.js';
import { BrowserDatePicker } from './BrowserDatePicker.js';
import { InputFrame } from './InputFrame.js';
import { PhoneDatePicker } from './PhoneDatePicker.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

const MIN_DATE_WIDTH = 165;
const MIN_TIME_WIDTH = 135;

const isBrowser = Platform.OS === 'web';
const DatePicker = isBrowser ? BrowserDatePicker : PhoneDatePicker;

const splitInstant = (instant, timeZone) =>
  instant
    ? { date: getLocalDate(instant, timeZone), time: getLocalTime(instant, timeZone) }
    : { date: null, time: null };

function InstantPicker({ label, value, onChange, timeZone, min, max, isClearable, ...pickerProps }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // Holds a date without a time, or a partly typed year, neither of which makes an instant.
  const [entry, setEntry] = useState(null);
  const parts = entry && entry.instant === value ? entry : splitInstant(value, timeZone);

  function changeParts(changedParts) {
    const { date, time } = { ...parts, ...changedParts };
    const instant =
      date && time && parseDateInput(date) ? new Date(toInstant(date, time, timeZone)).toISOString() : null;
    setEntry({ date, time, instant });
    onChange(instant);
  }

  return (
    <Row wrap>
      <DatePicker
        {...pickerProps}
        mode="date"
        label={label}
        value={parts.date}
        min={min}
        max={max}
        isClearable={isClearable}
        onChange={(date) => changeParts({ date })}
        style={{ flexGrow: 3, flexShrink: 1, flexBasis: MIN_DATE_WIDTH * fontScale }}
      />
      <DatePicker
        {...pickerProps}
        mode="time"
        label={t('input.time')}
        value={parts.time}
        onChange={(time) => changeParts({ time })}
        style={{ flexGrow: 2, flexShrink: 1, flexBasis: MIN_TIME_WIDTH * fontScale }}
      />
    </Row>
  );
}

/** Shows `date` in the app's language, because a browser's date input orders day and month by the browser's locale. */
function SpelledDate({ date }) {
  const { formatSpelledDate } = useFormat();
  if (!parseDateInput(date)) return null;
  return <Text variant="caption">{formatSpelledDate(date)}</Text>;
}

/**
 * By `mode`, `value` is a calendar date ('date': 'YYYY-MM-DD'), a time of day ('time': 'HH:mm') or an ISO instant
 * edited in `timeZone` ('datetime'); it is null when empty. `min` and `max` are calendar dates.
 */
export function DateInput({
  mode = 'date',
  label,
  value = null,
  onChange,
  timeZone,
  min,
  max,
  hint,
  error,
  optional,
  disabled,
  style,
}) {
  const pickerProps = { label, value, onChange, min, max, disabled, hasError: Boolean(error), isClearable: optional };
  return (
    <InputFrame label={label} hint={hint} error={error} optional={optional} style={style}>
      {mode === 'datetime' ? (
        <InstantPicker timeZone={timeZone} {...pickerProps} />
      ) : (
        <DatePicker mode={mode} {...pickerProps} />
      )}
      {isBrowser && value && mode !== 'time' ? (
        <SpelledDate date={mode === 'date' ? value : getLocalDate(value, timeZone)} />
      ) : null}
    </InputFrame>
  );
}
