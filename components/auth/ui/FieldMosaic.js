import { View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Pattern } from 'react-native-svg';
import { useId } from 'react';
import { useTheme } from '../../../services/theme/index.js';

const FIELDS = [
  { path: 'M22 44L142 14L158 104L36 126Z', rowAngle: -10, opacity: 0.5 },
  { path: 'M151 12L282 22L272 96L167 103Z', rowAngle: 90, opacity: 0.22 },
  { path: 'M291 24L376 48L390 122L281 97Z', rowAngle: 14, opacity: 0.38 },
  { path: 'M37 135L104 123L122 226L54 212L18 178Z', rowAngle: 80, opacity: 0.2 },
  { path: 'M113 121L162 113L271 105L258 196L131 226Z', rowAngle: -8, opacity: 0.62 },
  { path: 'M280 106L389 131L356 204L268 196Z', rowAngle: 102, opacity: 0.28 },
];

/** A drawing of adjoining cane fields, with a GPS position on one. */
export function FieldMosaic({ style }) {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 400 240">
        <Defs>
          {FIELDS.map(({ path, rowAngle }, index) => (
            <Pattern
              key={path}
              id={`${patternId}${index}`}
              width={8}
              height={8}
              patternUnits="userSpaceOnUse"
              patternTransform={`rotate(${rowAngle})`}
            >
              <Path d="M4 0V8" stroke={colors.heroEnd} strokeOpacity={0.3} strokeWidth={2} />
            </Pattern>
          ))}
        </Defs>
        {FIELDS.map(({ path, opacity }, index) => (
          <G key={path}>
            <Path d={path} fill={colors.accent} fillOpacity={opacity} />
            <Path
              d={path}
              fill={`url(#${patternId}${index})`}
              stroke={colors.accent}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </G>
        ))}
        <Circle cx={196} cy={160} r={22} fill={colors.onHero} fillOpacity={0.25} />
        <Circle cx={196} cy={160} r={8} fill={colors.tones.info.fill} stroke={colors.onHero} strokeWidth={3} />
      </Svg>
    </View>
  );
}
