import { addDaysToDate } from '@zafral/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { spacing } from '../../../styles/tokens.js';
import { useNameOptions } from '../../records/hooks/useNameOptions.js';
import { useTaskTypeOptions } from '../../tasks/hooks/useTaskTypeOptions.js';
import { Card, Column, IconButton, Row, SelectFilter, Text } from '../../ui/index.js';
import { setWeekFilter } from '../weekFilters.js';

export function WeekSwitcher({ from, to, summary }) {
  const { t } = useTranslation('calendar');
  const { formatDate, formatDayMonth } = useFormat();
  return (
    <Card padded={false}>
      <Row gap={0} style={{ padding: spacing.xs }}>
        <IconButton
          icon="chevron-left"
          label={t('week.previous')}
          onPress={() => setWeekFilter('date', addDaysToDate(from, -1))}
        />
        <Column flex gap={0} aria-live="polite" style={{ paddingVertical: spacing.xs }}>
          <Text variant="bodyStrong" align="center">
            {`${formatDayMonth(from)} – ${formatDate(to)}`}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {summary}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('week.next')}
          onPress={() => setWeekFilter('date', addDaysToDate(to, 1))}
        />
      </Row>
    </Card>
  );
}

export function WeekFilterBar({ farmId, filters }) {
  const { t } = useTranslation('tasks');
  const optionsByFilter = {
    plotId: useNameOptions('plot', { farmId }),
    type: useTaskTypeOptions(),
  };
  return (
    <Row wrap>
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <SelectFilter
          key={name}
          name={t(`filters.${name}`)}
          options={[{ value: null, label: t(`filters.any.${name}`) }, ...options]}
          value={filters[name]}
          onChange={(value) => setWeekFilter(name, value)}
        />
      ))}
    </Row>
  );
}
