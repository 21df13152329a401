import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPeriodRange } from '../../periods/periods.js';
import { PeriodSheet } from '../../periods/ui/PeriodFilter.js';
import { ListGroup, ListRow } from '../../ui/index.js';
import { usePeriodLabel } from '../hooks/usePeriodLabel.js';

const PERIODS = ['any', 'last7Days', 'last30Days', 'since365Days'];

/** Chooses the dates that a report or an export covers. `value` is `{period, from, to}`. */
export function ReportPeriod({ value, today, onChange }) {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  const label = usePeriodLabel(getPeriodRange(value, today));
  return (
    <>
      <ListGroup>
        <ListRow icon="calendar-range" title={t('period.name')} subtitle={label} onPress={() => setIsOpen(true)} />
      </ListGroup>
      {isOpen && (
        <PeriodSheet
          name={t('period.name')}
          periods={PERIODS}
          value={value}
          today={today}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
