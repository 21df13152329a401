import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons.js';
import { View } from 'react-native';
import { useTheme } from '../../services/theme/index.js';
import { resolveColor } from './resolveColor.js';

const createSquareStyle = (size) => ({ width: size, height: size, alignItems: 'center', justifyContent: 'center' });

/** A decorative glyph. Its box keeps its size while the font loads. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[createSquareStyle(size), style]}>
      <MaterialCommunityIcons name={name} size={size} color={resolveColor(colors, color)} />
    </View>
  );
}

export function IconTile({ name, tone = 'success', size = 40 }) {
  const { colors } = useTheme();
  return (
    <View style={[createSquareStyle(size), { borderRadius: size * 0.3, backgroundColor: colors.tones[tone].soft }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}
