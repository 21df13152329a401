import { View } from 'react-native';
import { spacing } from '../../styles/tokens.js';

/** `gap` is a key of `spacing` or a number. `flex` makes the stack take the remaining space. */
export function Column({ gap = 'md', align, justify, flex = false, style, ...viewProps }) {
  const layout = { gap: spacing[gap] ?? gap, alignItems: align, justifyContent: justify };
  return <View style={[layout, flex && { flex: 1, minWidth: 0 }, style]} {...viewProps} />;
}

export function Row({ gap = 'sm', align = 'center', wrap = false, style, ...columnProps }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column gap={gap} align={align} style={[layout, style]} {...columnProps} />;
}
