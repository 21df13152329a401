import { useState } from 'react';
import { useStyles } from '../../services/theme/index.js';
import { Icon } from './Icon.js';
import { SelectSheet } from './SelectSheet.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A chip that opens the choices of the filter `name`. While `isActive` it shows `valueLabel` in place of the name. */
export function FilterChip({ name, valueLabel, isActive, onPress }) {
  const styles = useStyles(createStyles);
  const color = isActive ? 'onPrimary' : 'text';
  return (
    <Touchable aria-label={`${name}: ${valueLabel}`} onPress={onPress} style={[styles.chip, isActive && styles.active]}>
      <Text variant="label" color={color} style={styles.label}>
        {isActive ? valueLabel : name}
      </Text>
      <Icon name="chevron-down" size={18} color={color} />
    </Touchable>
  );
}

/** A FilterChip over `options`. A null `value` is no filter. */
export function SelectFilter({ name, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? name;
  return (
    <>
      <FilterChip name={name} valueLabel={valueLabel} isActive={value !== null} onPress={() => setIsOpen(true)} />
      <SelectSheet
        visible={isOpen}
        title={name}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: radius.feature,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
