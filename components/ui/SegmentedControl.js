import { View } from 'react-native';
import { useStyles } from '../../services/theme/index.js';
import { InputFrame } from './InputFrame.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  hint,
  error,
  disabled,
  style,
  'aria-label': accessibleName = label,
}) {
  const styles = useStyles(createStyles);
  return (
    <InputFrame label={label} hint={hint} error={error} style={style}>
      <View role="radiogroup" aria-label={accessibleName} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={disabled || option.disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Text variant="label" align="center" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </InputFrame>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.input,
  },
  selected: { backgroundColor: colors.primary },
});
