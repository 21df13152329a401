import { Platform } from 'react-native';
import { Rect, Text } from 'react-native-svg';
import { BROWSER_FONT_FAMILY } from '../../../styles/tokens.js';
import { LABEL_FONT_SIZE, LABEL_HEIGHT } from '../rendering/labels.js';

const FONT_FAMILY = Platform.select({ web: BROWSER_FONT_FAMILY });
const BASELINE_OFFSET = LABEL_FONT_SIZE * 0.35;

function LabelText({ label: { text, pixel }, ...paintProps }) {
  return (
    <Text
      x={pixel[0]}
      y={pixel[1] + BASELINE_OFFSET}
      textAnchor="middle"
      fontFamily={FONT_FAMILY}
      fontSize={LABEL_FONT_SIZE}
      fontWeight="700"
      {...paintProps}
    >
      {text}
    </Text>
  );
}

export function MapLabel({ label, color, backgroundColor }) {
  const { pixel, width } = label;
  return (
    <>
      <Rect
        x={pixel[0] - width / 2}
        y={pixel[1] - LABEL_HEIGHT / 2}
        width={width}
        height={LABEL_HEIGHT}
        rx={LABEL_HEIGHT / 2}
        fill={backgroundColor}
      />
      <LabelText label={label} fill={color} />
    </>
  );
}

/** A label with no background, which would paint one field's colour over its neighbours. */
export function OutlinedLabel({ label, color, outlineColor }) {
  return (
    <>
      <LabelText label={label} fill={outlineColor} stroke={outlineColor} strokeWidth={4} strokeLinejoin="round" />
      <LabelText label={label} fill={color} />
    </>
  );
}
