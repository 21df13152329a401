import { useStyles } from '../../../services/theme/index.js';
import { CountBadge, Icon, Text, TouchableLink } from '../../ui/index.js';

/** A row of the side navigation. */
export function NavigationLink({ label, icon, iconColor, badgeCount, isCurrent = false, ...linkProps }) {
  const styles = useStyles(createStyles);
  const color = isCurrent ? 'success' : 'neutral';
  return (
    <TouchableLink
      aria-label={badgeCount ? `${label}, ${badgeCount}` : label}
      aria-current={isCurrent ? 'page' : undefined}
      style={[styles.link, isCurrent && styles.current]}
      {...linkProps}
    >
      <Icon name={icon} size={20} color={iconColor ?? color} />
      <Text variant="label" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <CountBadge count={badgeCount} />
    </TouchableLink>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    outlineOffset: -2,
  },
  current: { backgroundColor: colors.tones.success.soft },
  label: { flex: 1 },
});
