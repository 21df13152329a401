import { isTaskOpen } from '@zafral/domain/tasks/taskStatus.js';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../services/i18n/index.js';
import { useIsDownloadRunning, useRecords } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { sizes, spacing } from '../../../styles/tokens.js';
import { useFarm } from '../../farms/hooks/useFarm.js';
import { FarmTabScreen } from '../../farms/ui/FarmTabScreen.js';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Row,
  Skeleton,
  Text,
  useIsDesktop,
  useSelection,
} from '../../ui/index.js';
import { useTaskList } from '../hooks/useTaskList.js';
import { readTaskFilters } from '../taskFilters.js';
import { BulkActions } from './BulkActions.js';
import { TaskFilterBar } from './TaskFilterBar.js';
import { TaskGroupHeading, TaskListRow } from './TaskListRow.js';
import { TaskTable } from './TaskTable.js';

function EmptyList({ farmId, hasFields, isFiltered }) {
  const { t } = useTranslation('tasks');
  const isDownloadRunning = useIsDownloadRunning();
  if (isDownloadRunning) return <Skeleton />;
  const fieldsAction = { label: t('list.noFields.action'), onPress: () => router.navigate(`/farms/${farmId}/plots`) };
  const textKey = hasFields ? `list.${isFiltered ? 'noMatches' : 'empty'}` : 'list.noFields';
  return (
    <EmptyState
      icon={isFiltered ? 'filter-outline' : 'clipboard-check-outline'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={!hasFields && fieldsAction}
    />
  );
}

function ListFooter({ list: { isLoading, error, historyStartDate, loadEarlier } }) {
  const { t } = useTranslation('tasks');
  const { formatDate } = useFormat();
  if (error) return <ErrorState error={error} />;
  if (isLoading) return <Skeleton />;
  if (!historyStartDate) return null;
  return (
    <Column gap={0} align="center" style={{ marginTop: spacing.sm }}>
      <Text variant="caption" color="muted" align="center">
        {t('list.historyStart', { date: formatDate(historyStartDate) })}
      </Text>
      <Button compact variant="ghost" label={t('list.loadEarlier')} onPress={loadEarlier} />
    </Column>
  );
}

export function TasksTab({ searchParams }) {
  const { t } = useTranslation('tasks');
  const { id: farmId, timeZone } = useFarm();
  const isDesktop = useIsDesktop();
  const today = useToday(timeZone);
  const hasFields = useRecords('field', { farmId }).length > 0;
  const { filters, isFiltered, setFilters, clearFilters } = readTaskFilters(searchParams);
  const list = useTaskList(farmId, filters, today);
  const selection = useSelection(useMemo(() => list.tasks.filter(isTaskOpen), [list.tasks]));
  const { isSelecting, selectedIds, toggleItem } = selection;
  const listStates = {
    empty: !list.isLoading && !list.error && (
      <EmptyList farmId={farmId} hasFields={hasFields} isFiltered={isFiltered} />
    ),
    footer: <ListFooter list={list} />,
  };

  const weekButton = (
    <Button
      compact
      variant="ghost"
      icon="calendar-week"
      label={t('list.week')}
      onPress={() => router.push(`/farms/${farmId}/week`)}
    />
  );

  const renderRow = ({ item, index }) =>
    item.groupName ? (
      <TaskGroupHeading groupName={item.groupName} taskCount={item.taskCount} isFirst={index === 0} />
    ) : (
      <TaskListRow task={item} isSelecting={isSelecting} isSelected={selectedIds?.has(item.id)} onToggle={toggleItem} />
    );

  return (
    <FarmTabScreen
      tab="tasks"
      actions={hasFields && isDesktop && weekButton}
      floatingAction={
        hasFields &&
        !isSelecting && { label: t('form.newTitle'), onPress: () => router.push(`/tasks/new?farmId=${farmId}`) }
      }
      footer={isSelecting && <BulkActions selection={selection} today={today} />}
      list={{
        data: list.rows,
        gap: spacing.sm,
        initialNumToRender: 8,
        renderItem: renderRow,
        ...listStates,
      }}
      table={<TaskTable farmId={farmId} tasks={list.tasks} today={today} selection={selection} {...listStates} />}
    >
      {hasFields && (
        <Column gap="xs" style={isDesktop && styles.desktopToolbar}>
          <TaskFilterBar farmId={farmId} filters={filters} today={today} onChange={setFilters} />
          <Row wrap gap={0} style={!isDesktop && styles.countRow}>
            <Text aria-live="polite" variant="label" color="muted" style={{ flexGrow: 1 }}>
              {list.isLoading ? '' : t('list.count', { count: list.tasks.length })}
            </Text>
            {isFiltered && <Button compact variant="ghost" label={t('filters.clear')} onPress={clearFilters} />}
            {!isSelecting && !isDesktop && weekButton}
            {selection.canSelect && !isSelecting && !isDesktop && (
              <Button
                compact
                variant="ghost"
                icon="checkbox-multiple-marked-outline"
                label={t('list.select')}
                onPress={selection.startSelecting}
              />
            )}
          </Row>
        </Column>
      )}
    </FarmTabScreen>
  );
}

const styles = StyleSheet.create({
  desktopToolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  countRow: { minHeight: sizes.touchTarget, alignContent: 'center', marginBottom: -spacing.sm },
});
