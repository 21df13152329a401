import { createContext, useContext } from 'react';
import { useStyles } from '../../services/theme/index.js';
import { CountBadge } from './Badge.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { useTooltip } from './useTooltip.js';

const ICON_COLORS = { plain: 'text', tonal: 'success', filled: 'onPrimary', raised: 'text', hero: 'onHero' };

/** The default variant of the icon buttons below it; Hero sets it to 'hero'. */
export const IconButtonVariantContext = createContext('plain');

export function IconButton({ icon, label, variant, color, badgeCount = 0, style, ...touchableProps }) {
  const styles = useStyles(createStyles);
  const defaultVariant = useContext(IconButtonVariantContext);
  const tooltipRef = useTooltip(label);
  const resolvedVariant = variant ?? defaultVariant;
  return (
    <Touchable
      ref={tooltipRef}
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      style={[styles.button, styles[resolvedVariant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color={color ?? ICON_COLORS[resolvedVariant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const createStyles = ({ colors, radius, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  tonal: { backgroundColor: colors.tones.success.soft },
  filled: { backgroundColor: colors.primary },
  raised: { backgroundColor: colors.card, ...shadows.floating },
  hero: { backgroundColor: colors.heroInset, outlineColor: colors.onHero },
  badge: { position: 'absolute', top: 0, right: 0 },
});
