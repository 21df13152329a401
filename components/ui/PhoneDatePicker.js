import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { toDeviceDate } from '../../services/i18n/createFormat.js';
import { useFormat } from '../../services/i18n/index.js';
import { useTheme } from '../../services/theme/index.js';
import { Button } from './Button.js';
import { PickerButton } from './InputFrame.js';
import { Sheet } from './Sheet.js';

const MODES = {
  date: { icon: 'calendar-outline', pattern: 'yyyy-MM-dd', placeholderKey: 'input.chooseDate', toDate: toDeviceDate },
  time: {
    icon: 'clock-outline',
    pattern: 'HH:mm',
    placeholderKey: 'input.chooseTime',
    toDate: (time) => new Date(2000, 0, 1, ...time.split(':').map(Number)),
  },
};

export function PhoneDatePicker({ mode, label, value, onChange, min, max, isClearable, ...buttonProps }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { formatDate, formatTime, language } = useFormat();
  const [pendingDate, setPendingDate] = useState(null);
  const { icon, pattern, placeholderKey, toDate } = MODES[mode];
  const pickerProps = { mode, minimumDate: min ? toDate(min) : undefined, maximumDate: max ? toDate(max) : undefined };

  function commitDate(date) {
    setPendingDate(null);
    onChange(lightFormat(date, pattern));
  }

  function openPicker() {
    Keyboard.dismiss();
    const initialDate = value ? toDate(value) : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: initialDate,
        onChange: (event, date) => event.type === 'set' && commitDate(date),
      });
    } else {
      setPendingDate(initialDate);
    }
  }

  return (
    <>
      <PickerButton
        label={label}
        icon={icon}
        text={value && (mode === 'date' ? formatDate(value) : formatTime(toDate(value)))}
        placeholder={t(placeholderKey)}
        onPress={openPicker}
        onClear={isClearable ? () => onChange(null) : undefined}
        {...buttonProps}
      />
      {pendingDate && (
        <Sheet
          visible
          title={label}
          onClose={() => setPendingDate(null)}
          footer={<Button label={t('actions.done')} onPress={() => commitDate(pendingDate)} />}
        >
          <DateTimePicker
            {...pickerProps}
            value={pendingDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={language}
            accentColor={colors.primary}
            themeVariant={isDark ? 'dark' : 'light'}
            onChange={(_event, date) => setPendingDate(date)}
          />
        </Sheet>
      )}
    </>
  );
}
