import { listCurrentEstimates } from '@zafral/domain/yield/cycleEstimates.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useCropFormat } from '../../seasons/hooks/useCropFormat.js';
import { BarChart, ChartCard, ListGroup, ListRow } from '../../ui/index.js';

const SHOWN_ESTIMATE_COUNT = 4;

/** The field's latest estimates against the real yield of `lastCut`. Its history has the older ones. */
export function EarlierEstimates({ field, lastCut }) {
  const { t } = useTranslation('yield');
  const { formatDate, formatDayMonth, formatMonth, formatTonnes } = useFormat();
  const { formatYield } = useCropFormat();
  const estimates = field.summary.estimates.slice(-SHOWN_ESTIMATE_COUNT);
  const currentEstimates = listCurrentEstimates(field);
  const isCurrent = (estimate) => currentEstimates.includes(estimate);
  if (estimates.length === 0) return null;

  const threshold = lastCut && {
    value: lastCut.tPerHa,
    tone: 'info',
    label: t('earlier.lastCut', { yield: formatYield(lastCut.tPerHa) }),
  };
  return (
    <>
      <ChartCard
        title={t('earlier.title')}
        description={t(estimates.every(isCurrent) ? 'earlier.unit' : 'earlier.legend')}
      >
        <BarChart
          title={t('earlier.title')}
          unit="t/ha"
          height={180}
          threshold={threshold}
          data={estimates.map((estimate) => ({
            label: (isCurrent(estimate) ? formatDayMonth : formatMonth)(estimate.date),
            value: estimate.tPerHa,
            tone: isCurrent(estimate) ? undefined : 'neutral',
          }))}
        />
      </ChartCard>
      <ListGroup>
        {[...estimates].reverse().map((estimate) => (
          <ListRow
            key={estimate.id}
            title={`${formatYield(estimate.tPerHa)} · ${formatTonnes(estimate.tonnes, { maxDecimals: 1 })}`}
            subtitle={`${formatDate(estimate.date)} · ${t(isCurrent(estimate) ? 'earlier.thisCrop' : 'earlier.pastCrop')}`}
            onPress={() => router.push(`/fields/${field.id}/estimate?estimateId=${estimate.id}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
