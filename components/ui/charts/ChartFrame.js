import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { useFormat } from '../../../services/i18n/index.js';
import { useTheme } from '../../../services/theme/index.js';
import { BROWSER_FONT_FAMILY } from '../../../styles/tokens.js';
import { Column, Row } from '../Stack.js';
import { Text } from '../Text.js';
import { computeTicks, createScale } from './scales.js';

const FONT_SIZE = 12;
const MARGIN = { top: 20, right: 8, bottom: 24 };
const LABEL_GAP = 8;

export const estimateTextWidth = (text) => text.length * FONT_SIZE * 0.58;

export function ChartText(textProps) {
  const { colors } = useTheme();
  return (
    <SvgText
      fill={colors.textMuted}
      fontSize={FONT_SIZE}
      fontFamily={Platform.select({ web: BROWSER_FONT_FAMILY })}
      textAnchor="middle"
      {...textProps}
    />
  );
}

/** Draws `labels` (`{x, text}`, ascending by x) under the plot, skipping each that would overlap the previous one. */
export function AxisLabels({ labels, plot }) {
  const visibleLabels = [];
  for (const { x, text } of labels) {
    const halfWidth = estimateTextWidth(text) / 2;
    const center = Math.max(halfWidth, Math.min(x, plot.right + MARGIN.right - halfWidth));
    const previousEnd = visibleLabels.at(-1)?.end ?? -Infinity;
    if (center - halfWidth >= previousEnd + LABEL_GAP) visibleLabels.push({ center, text, end: center + halfWidth });
  }
  return visibleLabels.map(({ center, text }) => (
    <ChartText key={center} x={center} y={plot.bottom + 18}>
      {text}
    </ChartText>
  ));
}

function Legend({ entries }) {
  return (
    <Row wrap gap="md">
      {entries.map(({ label, color }) => (
        <Row key={label} gap={6}>
          <View style={{ width: 14, height: 4, borderRadius: 2, backgroundColor: color }} />
          <Text variant="small" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** The value axis, grid, threshold line, legend and accessible summary. `renderPlot({left, right, top, bottom, scaleY})` draws the data. */
export function ChartFrame({ summary, values, threshold, legend = [], height = 200, renderPlot }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const [width, setWidth] = useState(0);
  if (values.length === 0)
    return (
      <Text color="muted" align="center">
        {t('chart.empty')}
      </Text>
    );

  const ticks = computeTicks(threshold ? [...values, threshold.value] : values);
  const left = Math.max(...ticks.map((tick) => estimateTextWidth(formatNumber(tick)))) + LABEL_GAP;
  const right = width - MARGIN.right;
  const bottom = height - MARGIN.bottom;
  const scaleY = createScale([ticks[0], ticks.at(-1)], [bottom, MARGIN.top]);
  const getLineProps = (value) => ({ x1: left, x2: right, y1: scaleY(value), y2: scaleY(value) });
  const thresholdColor = colors.tones[threshold?.tone ?? 'danger'].fill;
  const legendEntries = threshold?.label ? [...legend, { label: threshold.label, color: thresholdColor }] : legend;

  return (
    <Column gap="sm">
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {right > left && (
          <Svg width={width} height={height} style={{ position: 'absolute' }}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line {...getLineProps(tick)} stroke={tick === 0 ? colors.border : colors.separator} />
                <ChartText x={left - 6} y={scaleY(tick) + 4} textAnchor="end">
                  {formatNumber(tick)}
                </ChartText>
              </G>
            ))}
            {renderPlot({ left, right, top: MARGIN.top, bottom, scaleY })}
            {threshold && (
              <Line
                {...getLineProps(threshold.value)}
                stroke={thresholdColor}
                strokeWidth={1.5}
                strokeDasharray="6 4"
              />
            )}
          </Svg>
        )}
      </View>
      {legendEntries.length > 0 && <Legend entries={legendEntries} />}
    </Column>
  );
}
