import { Text as NativeText } from 'react-native';
import { useTheme } from '../../services/theme/index.js';
import { resolveColor } from './resolveColor.js';

/** `variant` is a key of `typography`. `headingLevel` exposes the text as a heading. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  'aria-live': liveRegion,
  style,
  ...textProps
}) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      // React Native maps aria-live on a View only.
      accessibilityLiveRegion={liveRegion}
      style={[typography[variant], { color: resolveColor(colors, color), textAlign: align }, style]}
      {...textProps}
    />
  );
}
