import { dateRangeSchema } from '@zafral/domain/records/schemaParts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { FormDateInput, useDraftForm } from '../../forms/index.js';
import { FormSheet } from '../../shell/ui/FormSheet.js';
import { ChipGroup, Divider } from '../../ui/index.js';
import { getPeriodRange } from '../periods.js';
import { FilterChip } from './FilterChip.js';

function PeriodSheet({ name, periods, value, today, onChange, onClose }) {
  const { t } = useTranslation('tasks');
  function selectPeriod(period, range = { from: null, to: null }) {
    onChange({ period, ...range });
    onClose();
  }
  const form = useDraftForm({
    schema: dateRangeSchema,
    defaultValues: getPeriodRange(value, today),
    onSubmit: (range) => selectPeriod(range.from || range.to ? 'custom' : 'any', range),
  });

  return (
    <FormSheet form={form} title={name} submitLabel={t('period.apply')} onClose={onClose}>
      <ChipGroup
        aria-label={name}
        options={periods.map((period) => ({ value: period, label: t(`period.${period}`) }))}
        value={value.period}
        onChange={selectPeriod}
      />
      <Divider />
      <FormDateInput name="from" label={t('period.from')} optional />
      <FormDateInput name="to" label={t('period.to')} optional />
    </FormSheet>
  );
}

/** A FilterChip for a date range: one of `periods`, or typed dates. `value` is `{period, from, to}`. */
export function PeriodFilter({ name, value, ...sheetProps }) {
  const { t } = useTranslation('tasks');
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function formatPeriod({ period, from, to }) {
    if (period !== 'custom') return t(`period.${period}`);
    if (from && to) return `${formatDate(from)} – ${formatDate(to)}`;
    return t(from ? 'period.since' : 'period.until', { date: formatDate(from ?? to) });
  }

  return (
    <>
      <FilterChip
        name={name}
        valueLabel={formatPeriod(value)}
        isActive={value.period !== 'any'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PeriodSheet name={name} value={value} onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}
