import { sumBy } from '@zafral/domain/numbers.js';
import { sortByName } from '@zafral/domain/text.js';
import { toTonnes } from '@zafral/domain/weights.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecords } from '../../../services/records/hooks.js';
import { StatTiles } from '../../ui/index.js';
import { useDeliveryDescriber } from '../hooks/useRowDescriptions.js';
import { ImportSettings } from './ImportSettings.js';
import { OptionRow } from './OptionRow.js';
import { PreviewStep } from './PreviewStep.js';

const AUTOMATIC_FRONT = 'automatic';

export function DeliveryPreview({ flow }) {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormat();
  const describeRow = useDeliveryDescriber();
  const { farm, options, preview, changeOptions } = flow;
  const fronts = sortByName(useRecords('harvestFront', { farmId: farm.id }));
  const ticketCount = preview.rows.length - preview.counts.rejected;
  const netTonnes = toTonnes(sumBy(preview.rows, ({ record }) => record?.netKg ?? 0));

  return (
    <PreviewStep flow={flow} rows={preview.rows} describeRow={describeRow}>
      <StatTiles
        stats={[
          { label: t('deliveries.countLabel', { count: ticketCount }), value: formatNumber(ticketCount) },
          { label: t('properties.netWeight'), value: formatNumber(netTonnes, { decimals: 2 }), unit: 't' },
        ]}
      />
      <ImportSettings flow={flow}>
        {fronts.length > 1 && (
          <OptionRow
            icon="truck-outline"
            title={t('settings.front')}
            value={options.frontId ?? AUTOMATIC_FRONT}
            options={[
              { value: AUTOMATIC_FRONT, label: t('settings.automaticFront') },
              ...fronts.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            onChange={(value) => changeOptions({ ...options, frontId: value === AUTOMATIC_FRONT ? null : value })}
          />
        )}
      </ImportSettings>
    </PreviewStep>
  );
}
