import { Circle, G, Line, Polyline } from 'react-native-svg';
import { useFormat } from '../../../services/i18n/index.js';
import { useTheme } from '../../../services/theme/index.js';
import { AxisLabels, ChartFrame } from './ChartFrame.js';
import { createScale } from './scales.js';

const HORIZONTAL_INSET = 10;
const SUMMARY_POINT_COUNT = 12;
// Series differ by dash pattern as well as by colour.
const DASH_PATTERNS = [undefined, '7 5', '2 5'];

/**
 * `series` is `[{label, points: [{x, y}]}]` with numeric, ascending x, which `formatX` labels. `markers` is
 * `[{x, label}]`, drawn as vertical lines. `threshold` is `{value, label}`.
 */
export function LineChart({ title, series, formatX = String, unit = '', markers = [], threshold, height }) {
  const { colors } = useTheme();
  const { formatQuantity } = useFormat();
  const allPoints = series.flatMap(({ points }) => points);
  const xValues = [...new Set([...allPoints, ...markers].map(({ x }) => x))].sort((first, second) => first - second);
  const getSeriesColor = (index) => colors.series[index % colors.series.length];
  const markerColor = colors.tones.warning.fill;

  function renderPlot(plot) {
    const scaleX = createScale(
      [xValues[0], xValues.at(-1)],
      [plot.left + HORIZONTAL_INSET, plot.right - HORIZONTAL_INSET],
    );
    return (
      <>
        {markers.map(({ x }, index) => (
          <Line
            key={index}
            x1={scaleX(x)}
            x2={scaleX(x)}
            y1={plot.top}
            y2={plot.bottom}
            stroke={markerColor}
            strokeWidth={2}
          />
        ))}
        {series.map(({ points }, index) => (
          <G key={index} stroke={getSeriesColor(index)} strokeWidth={2.5}>
            <Polyline
              points={points.map(({ x, y }) => `${scaleX(x)},${plot.scaleY(y)}`).join(' ')}
              fill="none"
              strokeLinejoin="round"
              strokeDasharray={DASH_PATTERNS[index % DASH_PATTERNS.length]}
            />
            {points.map(({ x, y }, pointIndex) => (
              <Circle key={pointIndex} cx={scaleX(x)} cy={plot.scaleY(y)} r={3} fill={colors.card} />
            ))}
          </G>
        ))}
        <AxisLabels plot={plot} labels={xValues.map((x) => ({ x: scaleX(x), text: formatX(x) }))} />
      </>
    );
  }

  const describePoints = (points) =>
    points
      .slice(-SUMMARY_POINT_COUNT)
      .map(({ x, y }) => `${formatX(x)}: ${formatQuantity(y, unit)}`)
      .join('; ');
  const sentences = [
    title,
    ...series.map(({ label, points }) => [label, describePoints(points)].filter(Boolean).join(', ')),
    ...markers.map(({ x, label }) => `${label}, ${formatX(x)}`),
  ];
  const legend = [
    ...(series.length > 1 ? series.map(({ label }, index) => ({ label, color: getSeriesColor(index) })) : []),
    ...[...new Set(markers.map(({ label }) => label))].map((label) => ({ label, color: markerColor })),
  ];
  return (
    <ChartFrame
      summary={sentences.join('. ')}
      values={allPoints.map(({ y }) => y)}
      threshold={threshold}
      legend={legend}
      height={height}
      renderPlot={renderPlot}
    />
  );
}
