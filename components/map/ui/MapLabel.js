import { Platform } from 'react-native';
import { Rect, Text } from 'react-native-svg';
import { BROWSER_FONT_FAMILY } from '../../../styles/tokens.js';
import { LABEL_FONT_SIZE, LABEL_HEIGHT } from '../rendering/labels.js';

const FONT_FAMILY = Platform.select({ web: BROWSER_FONT_FAMILY });
const BASELINE_OFFSET = LABEL_FONT_SIZE * 0.35;

export function MapLabel({
  label: {
    text,
    pixel: [x, y],
    width,
  },
  color,
  backgroundColor,
}) {
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - LABEL_HEIGHT / 2}
        width={width}
        height={LABEL_HEIGHT}
        rx={LABEL_HEIGHT / 2}
        fill={backgroundColor}
      />
      <Text
        x={x}
        y={y + BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={FONT_FAMILY}
        fontSize={LABEL_FONT_SIZE}
        fontWeight="700"
        fill={color}
      >
        {text}
      </Text>
    </>
  );
}
