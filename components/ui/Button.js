import { ActivityIndicator } from 'react-native';
import { useStyles, useTheme } from '../../services/theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const getVariantColors = (colors) => ({
  primary: [colors.primary, colors.onPrimary],
  secondary: [colors.tones.success.soft, colors.tones.success.text],
  hero: [colors.accent, colors.heroEnd],
  danger: [colors.danger, colors.onDanger],
  ghost: ['transparent', colors.tones.success.text],
  dangerGhost: ['transparent', colors.tones.danger.text],
});

export function Button({
  label,
  icon,
  variant = 'primary',
  compact = false,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const [backgroundColor, color] = getVariantColors(useTheme().colors)[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {!loading && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant={compact ? 'label' : 'bodyStrong'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ radius, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, fontWeight: '700' },
});
