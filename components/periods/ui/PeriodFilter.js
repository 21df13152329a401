import { dateRangeSchema } from '@zafral/domain/records/schemaParts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { FormDateInput, FormSheet, useDraftForm } from '../../forms/index.js';
import { formatDateRange, getPeriodRange } from '../periods.js';
import { ChipGroup, Divider, FilterChip } from '../../ui/index.js';

export function PeriodSheet({ name, periods, value, today, onChange, onClose }) {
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

  return (
    <>
      <FilterChip
        name={name}
        valueLabel={value.period === 'custom' ? formatDateRange(value, { t, formatDate }) : t(`period.${value.period}`)}
        isActive={value.period !== 'any'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PeriodSheet name={name} value={value} onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}
