import { getWeekRange } from '@zafral/domain/calendar/week.js';
import { joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanWrite } from '../../../services/auth/hooks.js';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { spacing } from '../../../styles/tokens.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { SyncBar } from '../../sync/ui/SyncBar.js';
import { TaskCard } from '../../tasks/index.js';
import { Badge, Banner, Button, EmptyState, ErrorState, Screen, Skeleton, useIsDesktop } from '../../ui/index.js';
import { groupRows } from '../groupRows.js';
import { useDecisions } from '../hooks/useDecisions.js';
import { useWeek } from '../hooks/useWeek.js';
import { readWeekFilters, setWeekFilter } from '../weekFilters.js';
import { GroupHeading } from './GroupHeading.js';
import { SuggestedCard } from './ItemCards.js';
import { WeekChart } from './WeekChart.js';
import { WeekFilterBar, WeekSwitcher } from './WeekControls.js';

const getRowKey = (row) => (row.task ?? row.suggestion ?? row).id;

function WeekSuggestion({ item, decisions }) {
  const { formatHectares } = useFormat();
  const field = useRecord('field', item.fieldId);
  const plot = useRecord('plot', field?.plotId);
  const subtitle = joinDetails([field?.name, plot?.name, formatHectares(field?.areaHa)]);
  return <SuggestedCard item={item} subtitle={subtitle} decisions={decisions} />;
}

function ListFooter({ week: { entries, isLoading, error, loadMore }, isFiltered }) {
  const { t } = useTranslation('calendar');
  if (error) return <ErrorState error={error} />;
  if (isLoading) return <Skeleton />;
  if (loadMore) return <Button variant="ghost" label={t('week.showMore')} onPress={loadMore} />;
  if (entries.length > 0) return null;
  const message = t(isFiltered ? 'week.noMatchesMessage' : 'week.emptyMessage');
  return <EmptyState icon="calendar-check-outline" title={t('week.emptyTitle')} message={message} />;
}

function FarmWeek({ farm, filters }) {
  const { t } = useTranslation('calendar');
  const { formatLongDate } = useFormat();
  const canPlan = useCanWrite('planTemplate', 'create');
  const isDesktop = useIsDesktop();
  const today = useToday(farm.timeZone);
  const { from, to } = getWeekRange(filters.date ?? today);
  const week = useWeek({ ...filters, farmId: farm.id, from, to, today });
  const { entries, isComplete, isLoading, suggestionCount } = week;
  const rows = useMemo(() => groupRows(entries, ({ dueDate }) => dueDate), [entries]);
  const decisions = useDecisions();
  const counts = [
    t('tasks:list.count', { count: week.tasks.length }),
    (isComplete || suggestionCount > 0) &&
      t(isComplete ? 'week.suggestionCount' : 'week.partialSuggestionCount', { count: suggestionCount }),
  ];

  function acceptAll() {
    week.loadAll();
    return decisions.acceptAll(week.occurrences);
  }

  function renderRow({ item: { groupKey, task, suggestion } }) {
    if (suggestion) return <WeekSuggestion item={suggestion} decisions={decisions} />;
    if (task) {
      return <TaskCard task={task} />;
    }
    return (
      <GroupHeading title={formatLongDate(groupKey)}>
        {groupKey === today && <Badge tone="success" label={t('week.today')} style={{ alignSelf: 'center' }} />}
      </GroupHeading>
    );
  }

  const controls = (
    <>
      <WeekSwitcher from={from} to={to} summary={isLoading ? t('common:loading') : joinDetails(counts)} />
      <WeekFilterBar farmId={farm.id} filters={filters} />
    </>
  );

  return (
    <Screen
      title={t('week.title')}
      subtitle={farm.name}
      backHref={`/farms/${farm.id}/tasks`}
      actions={
        (today < from || today > to) && (
          <Button compact variant="ghost" label={t('week.today')} onPress={() => setWeekFilter('date', null)} />
        )
      }
      footer={
        (suggestionCount > 0 || Boolean(week.loadMore)) && (
          <Button
            icon="check-all"
            label={isComplete ? t('accept.allCounted', { count: suggestionCount }) : t('accept.all')}
            loading={decisions.isAcceptingAll}
            onPress={acceptAll}
          />
        )
      }
      aside={
        <>
          {controls}
          {week.tasks.length > 0 && <WeekChart tasks={week.tasks} from={from} />}
        </>
      }
      list={{
        data: rows,
        gap: spacing.sm,
        initialNumToRender: 8,
        keyExtractor: getRowKey,
        renderItem: renderRow,
        onEndReached: week.loadMore,
        footer: <ListFooter week={week} isFiltered={Boolean(filters.plotId || filters.type)} />,
      }}
    >
      <SyncBar />
      {!isDesktop && controls}
      {!week.hasPlans && canPlan && (
        <Banner
          message={t('week.noPlans')}
          action={{ label: t('week.noPlansAction'), onPress: () => router.push('/templates') }}
        />
      )}
    </Screen>
  );
}

export function WeekScreen({ farmId, searchParams }) {
  const farm = useRecord('farm', farmId);
  return farm ? (
    <FarmWeek farm={farm} filters={readWeekFilters(searchParams)} />
  ) : (
    <MissingRecordScreen typeName="farm" />
  );
}
