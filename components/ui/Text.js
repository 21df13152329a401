import { Text as NativeText } from 'react-native';
import { useTheme } from '../../services/theme/index.js';
import { resolveColor } from './resolveColor.js';

/** `variant` is a key of `typography`. `headingLevel` exposes the text as a heading. */
export function Text({ variant = 'body', color = 'text', align, headingLevel, style, ...textProps }) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      style={[typography[variant], { color: resolveColor(colors, color), textAlign: align }, style]}
      {...textProps}
    />
  );
}
