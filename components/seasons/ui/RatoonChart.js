import { listReplantReasons } from '@zafral/domain/harvest/replanting.js';
import { listCutResults } from '@zafral/domain/harvest/seasonResults.js';
import { findCurrentEstimate } from '@zafral/domain/yield/cycleEstimates.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useToday } from '../../../services/time/hooks.js';
import { Banner, BarChart, ChartCard } from '../../ui/index.js';
import { useCropFormat } from '../hooks/useCropFormat.js';

const SHOWN_CUT_COUNT = 8;
const MAX_FULL_LABEL_COUNT = 3;

/** The yield of the field's latest cuts, against the estimate of its standing cane. Nothing before the first cut. */
export function RatoonChart({ field }) {
  const { t } = useTranslation('harvest');
  const { formatMonth, formatPercent, formatTonnes } = useFormat();
  const { formatRatoon, formatShortRatoon, formatYield } = useCropFormat();
  const results = listCutResults(field, { today: useToday(field.timeZone) }).slice(-SHOWN_CUT_COUNT);
  const lastResult = results.at(-1);
  if (!lastResult) return null;

  const estimate = findCurrentEstimate(field);
  const [decline] = listReplantReasons(field, lastResult, null);
  const formatLabel = results.length > MAX_FULL_LABEL_COUNT ? formatShortRatoon : formatRatoon;
  const isEarlierPlanting = (result) => result.plantingDate !== field.plantingDate;
  const description = [
    t(lastResult.isInProgress ? 'ratoons.inProgress' : 'ratoons.lastCut', {
      month: formatMonth(lastResult.endDate),
      tonnes: formatTonnes(lastResult.tonnes, { maxDecimals: 0 }),
      yield: formatYield(lastResult.tPerHa),
    }),
    results.some(isEarlierPlanting) && t('ratoons.earlierPlanting'),
  ];
  const data = results.map((result) => ({
    label: formatLabel(result.ratoon),
    value: result.tPerHa ?? 0,
    tone: (result.isInProgress && 'warning') || (isEarlierPlanting(result) && 'neutral'),
  }));
  const threshold = estimate && {
    value: estimate.tPerHa,
    tone: 'info',
    label: t('ratoons.estimate', { yield: formatYield(estimate.tPerHa) }),
  };

  return (
    <ChartCard title={t('ratoons.title')} description={description.filter(Boolean).join(' ')}>
      <BarChart title={t('ratoons.title')} unit="t/ha" height={170} data={data} threshold={threshold} />
      {decline && (
        <Banner
          tone="warning"
          icon="trending-down"
          title={t('season.groups.replant')}
          message={t('season.reasons.belowBestCut', {
            percent: formatPercent(decline.shortfallPct, { maxDecimals: 0 }),
          })}
        />
      )}
    </ChartCard>
  );
}
