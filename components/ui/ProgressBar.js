import { clampValue } from '@zafral/domain/numbers.js';
import { View } from 'react-native';
import { useTheme } from '../../services/theme/index.js';

/** `percent` above 100 fills the bar in the warning tone. `label` is the accessible name. */
export function ProgressBar({ percent, label, tone = percent > 100 ? 'warning' : 'success', height = 8, style }) {
  const { colors, radius } = useTheme();
  const filledPercent = clampValue(percent || 0, 0, 100);
  const barStyle = { height, borderRadius: radius.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filledPercent)}
      style={[barStyle, { backgroundColor: colors.track }, style]}
    >
      {filledPercent > 0 && (
        <View
          style={[barStyle, { width: `${filledPercent}%`, minWidth: height, backgroundColor: colors.tones[tone].fill }]}
        />
      )}
    </View>
  );
}
