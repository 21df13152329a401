import { STATUS_FILTERS } from '@zafral/domain/tasks/taskList.js';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { spacing } from '../../../styles/tokens.js';
import { PeriodFilter } from '../../periods/ui/PeriodFilter.js';
import { useNameOptions } from '../../records/hooks/useNameOptions.js';
import { Row, SelectFilter } from '../../ui/index.js';
import { useTaskTypeOptions } from '../hooks/useTaskTypeOptions.js';
import { TASK_PERIODS } from '../taskFilters.js';

export function TaskFilterBar({ farmId, filters, today, onChange }) {
  const { t } = useTranslation('tasks');
  const statusOptions = Object.keys(STATUS_FILTERS).map((value) => ({ value, label: t(`filters.statuses.${value}`) }));
  const optionsByFilter = {
    type: useTaskTypeOptions(),
    crewId: useNameOptions('crew'),
    plotId: useNameOptions('plot', { farmId }),
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -spacing.lg }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg }}
    >
      <Row gap={6} role="group" aria-label={t('filters.title')}>
        <SelectFilter
          name={t('filters.status')}
          options={statusOptions}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
        <PeriodFilter
          name={t('filters.date')}
          periods={TASK_PERIODS}
          value={filters}
          today={today}
          onChange={onChange}
        />
        {Object.entries(optionsByFilter).map(([name, options]) => (
          <SelectFilter
            key={name}
            name={t(`filters.${name}`)}
            options={[{ value: null, label: t(`filters.any.${name}`) }, ...options]}
            value={filters[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
