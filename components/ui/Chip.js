import { ScrollView } from 'react-native';
import { useStyles } from '../../services/theme/index.js';
import { Icon } from './Icon.js';
import { InputFrame } from './InputFrame.js';
import { toggleValue } from './selection.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** With `selected` it is a toggle; without, a button. */
export function Chip({
  label,
  icon,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** `options` are `{value, label, icon}`. With `multiple`, `value` is an array. With `optional`, a second tap clears it. */
export function ChipGroup({
  label,
  options,
  value,
  onChange,
  multiple = false,
  scroll = false,
  hint,
  error,
  optional,
  disabled,
  style,
  'aria-label': accessibleName = label,
}) {
  function selectValue(optionValue) {
    if (multiple) onChange(toggleValue(value ?? [], optionValue));
    else onChange(optional && optionValue === value ? null : optionValue);
  }

  const chips = (
    <Row wrap={!scroll} role={multiple ? 'group' : 'radiogroup'} aria-label={accessibleName}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          disabled={disabled}
          selected={multiple ? (value ?? []).includes(option.value) : option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </Row>
  );
  return (
    <InputFrame label={label} hint={hint} error={error} optional={optional} style={style}>
      {scroll ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </InputFrame>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.feature,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
