import { buildDateSeries } from '@zafral/domain/dateSeries.js';
import { sumBy } from '@zafral/domain/numbers.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { EmptyList } from '../../harvest/ui/EmptyList.js';
import { useNameOptions } from '../../records/hooks/useNameOptions.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { BarChart, Button, ChartCard, Row, Screen, Section, SelectFilter, useIsDesktop } from '../../ui/index.js';
import { useCuttingPlan } from '../hooks/useCuttingPlan.js';
import { PlanActions } from './PlanActions.js';
import { PlanRow } from './PlanRow.js';

const setFilter = (name, value) => router.setParams({ [name]: value ?? undefined });

function MonthChart({ months }) {
  const { t } = useTranslation('harvest');
  const { formatMonth, formatShortMonth, formatTonnes } = useFormat();
  const description = t('plan.chartTotal', {
    tonnes: formatTonnes(
      sumBy(months, ({ tonnes }) => tonnes),
      { maxDecimals: 0 },
    ),
    month: formatMonth(months.at(-1).month),
  });
  const entries = months.map(({ month, tonnes }) => ({ date: `${month}-01`, value: tonnes }));
  const { interval, points } = buildDateSeries(entries, { to: entries.at(-1).date, shortestInterval: 'month' });
  const formatLabel = interval === 'month' ? formatShortMonth : (date) => date.slice(0, 4);
  const data = points.map(({ date, value }) => ({ label: formatLabel(date), value: Math.round(value) }));
  return (
    <ChartCard title={t('plan.chartTitle')} description={description}>
      <BarChart title={t('plan.chartTitle')} unit="t" height={160} data={data} />
    </ChartCard>
  );
}

function PlanFilters({ farmId, months, month, plotId }) {
  const { t } = useTranslation('harvest');
  const { formatMonth, formatTonnes } = useFormat();
  const plotOptions = useNameOptions('plot', { farmId });
  const monthOptions = months.map(({ month: value, tonnes, fieldCount }) => ({
    value,
    label: formatMonth(value),
    description: `${t('fieldCount', { count: fieldCount })} · ${formatTonnes(tonnes, { maxDecimals: 0 })}`,
  }));
  const anyOption = { value: null, label: t('common:all') };
  return (
    <Row wrap>
      <SelectFilter
        name={t('plan.month')}
        options={[anyOption, ...monthOptions]}
        value={month}
        onChange={(value) => setFilter('month', value)}
      />
      <SelectFilter
        name={t('vocabulary:recordType.plot')}
        options={[anyOption, ...plotOptions]}
        value={plotId}
        onChange={(value) => setFilter('plotId', value)}
      />
    </Row>
  );
}

function CuttingPlan({ farm, month, plotId }) {
  const { t } = useTranslation('harvest');
  const today = useToday(farm.timeZone);
  const { hasStandingCane, entries, months, selection } = useCuttingPlan({ farmId: farm.id, today, month, plotId });
  const hasSelection = selection.selectedItems.length > 0;
  const clearFilters = {
    label: t('common:actions.showAll'),
    onPress: () => router.setParams({ month: undefined, plotId: undefined }),
  };
  const isDesktop = useIsDesktop();
  const chart = months.some(({ tonnes }) => tonnes > 0) && <MonthChart months={months} />;
  const selectAllButton = selection.canSelect && !selection.isAllSelected && (
    <Button compact variant="ghost" label={t('common:select.selectAll')} onPress={selection.toggleAll} />
  );

  return (
    <Screen
      title={t('plan.title')}
      subtitle={farm.name}
      backHref={`/farms/${farm.id}/harvest`}
      footer={hasSelection && <PlanActions selection={selection} today={today} />}
      aside={chart}
      list={{
        data: entries,
        gap: spacing.sm,
        initialNumToRender: 5,
        renderItem: ({ item }) => (
          <PlanRow
            entry={item}
            today={today}
            isSelected={Boolean(selection.selectedIds?.has(item.id))}
            onToggle={selection.toggleItem}
          />
        ),
        empty: (
          <EmptyList
            icon="calendar-month-outline"
            textKey={hasStandingCane ? 'plan.noMatches' : 'plan.empty'}
            action={hasStandingCane && clearFilters}
          />
        ),
      }}
    >
      <SyncBar />
      {!isDesktop && chart}
      {hasStandingCane && (
        <Section
          title={t('plan.standing')}
          description={t('plan.order', { count: entries.length })}
          action={selectAllButton}
        >
          <PlanFilters farmId={farm.id} months={months} month={month} plotId={plotId} />
        </Section>
      )}
    </Screen>
  );
}

export function CuttingPlanScreen({ farmId, month = null, plotId = null }) {
  const farm = useRecord('farm', farmId);
  return farm ? <CuttingPlan farm={farm} month={month} plotId={plotId} /> : <MissingRecordScreen typeName="farm" />;
}
