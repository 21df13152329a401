import { G, Rect } from 'react-native-svg';
import { useFormat } from '../../../services/i18n/index.js';
import { useTheme } from '../../../services/theme/index.js';
import { AxisLabels, ChartFrame, ChartText, estimateTextWidth } from './ChartFrame.js';

const MAX_BAR_WIDTH = 44;
const VALUE_LABEL_HEIGHT = 17;

/** `data` is `[{label, value, tone}]`; `threshold` is `{value, label, tone}`. `title` and `unit` go into the accessible summary. */
export function BarChart({ title, data, unit = '', threshold, height }) {
  const { colors } = useTheme();
  const { formatNumber, formatQuantity } = useFormat();
  const valueTexts = data.map(({ value }) => formatNumber(value, { maxDecimals: 1 }));

  function renderPlot(plot) {
    const bandWidth = (plot.right - plot.left) / data.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, bandWidth * 0.68);
    const getCenter = (index) => plot.left + bandWidth * (index + 0.5);
    const hasValueLabels = valueTexts.every((text) => estimateTextWidth(text) < bandWidth);
    return (
      <>
        {data.map(({ value, tone }, index) => {
          const top = plot.scaleY(Math.max(0, value));
          // A label that the threshold line would cross moves above the line.
          const thresholdGap = threshold ? top - plot.scaleY(threshold.value) : 0;
          const labelBottom = thresholdGap > 0 && thresholdGap < VALUE_LABEL_HEIGHT ? top - thresholdGap : top;
          return (
            <G key={index}>
              <Rect
                x={getCenter(index) - barWidth / 2}
                y={top}
                width={barWidth}
                height={plot.scaleY(Math.min(0, value)) - top}
                rx={Math.min(5, barWidth / 3)}
                fill={tone ? colors.tones[tone].fill : colors.primary}
              />
              {hasValueLabels && value ? (
                <ChartText x={getCenter(index)} y={labelBottom - 5} fill={colors.text} fontWeight="600">
                  {valueTexts[index]}
                </ChartText>
              ) : null}
            </G>
          );
        })}
        <AxisLabels plot={plot} labels={data.map(({ label }, index) => ({ x: getCenter(index), text: label }))} />
      </>
    );
  }

  return (
    <ChartFrame
      summary={`${title}. ${data.map(({ label, value }) => `${label}: ${formatQuantity(value, unit)}`).join('; ')}`}
      values={data.map(({ value }) => value)}
      threshold={threshold}
      height={height}
      renderPlot={renderPlot}
    />
  );
}
