import { View } from 'react-native';
import { useStyles, useTheme } from '../../services/theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ label, icon, tone = 'neutral', style }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.tones[tone].soft }, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="small" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A Badge for narrow spaces: `label` is its accessible name. */
export function IconBadge({ label, icon, tone }) {
  const styles = useStyles(createStyles);
  const backgroundColor = useTheme().colors.tones[tone].soft;
  return (
    <View accessible role="img" aria-label={label} style={[styles.iconBadge, { backgroundColor }]}>
      <Icon name={icon} size={16} color={tone} />
    </View>
  );
}

/** Hidden from screen readers: the control that carries it includes the count in its name. */
export function CountBadge({ count, style }) {
  const styles = useStyles(createStyles);
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.counter, style]}>
      <Text variant="small" color="onCounter" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
  },
  iconBadge: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  label: { flexShrink: 1 },
  counter: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.counter,
  },
});
