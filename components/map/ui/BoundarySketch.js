import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIELD_STATUS_COLORS } from '../../../styles/mapColors.js';
import { Icon } from '../../ui/index.js';
import { useMapColors } from '../hooks/useMapColors.js';
import { buildSketchPaths } from '../rendering/sketch.js';

const getDefaultFillColor = () => FIELD_STATUS_COLORS.active;
const CENTERED = { alignItems: 'center', justifyContent: 'center' };

/** A decorative thumbnail of the shapes of `fields`, `size` points square. Its cost is bounded for any number of them. */
export const BoundarySketch = memo(function BoundarySketch({
  fields,
  size = 56,
  getFillColor = getDefaultFillColor,
  style,
}) {
  const colors = useMapColors();
  const frame = { width: size, height: size, borderRadius: size / 4, backgroundColor: colors.land };
  return (
    <View aria-hidden style={[CENTERED, frame, style]}>
      {fields.length === 0 ? (
        <Icon name="vector-polygon" size={size * 0.45} color={colors.neighborOutline} />
      ) : (
        <Svg width={size} height={size}>
          {buildSketchPaths(fields, size, getFillColor).map(({ color, path, dilationPx }) => (
            <Path
              key={color}
              d={path}
              fill={color}
              stroke={dilationPx > 0 ? color : colors.land}
              strokeWidth={dilationPx || 0.5}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      )}
    </View>
  );
});
