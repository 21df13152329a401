import { getLogHours } from '@zafral/domain/machinery/machineUse.js';
import { compareValues, joinDetails } from '@zafral/domain/text.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../services/i18n/index.js';
import { useRecord, useRecordQuery, useRecords } from '../../../services/records/hooks.js';
import { getMemberLabel } from '../../members/getMemberLabel.js';
import { RecordRow } from '../../records/ui/RecordRow.js';
import { Button, ErrorState, ListGroup, Section, Skeleton, Text } from '../../ui/index.js';

const compareNewestFirst = (first, second) =>
  compareValues(second.date, first.date) || compareValues(second.editedAt, first.editedAt);

function ProgressRow({ record }) {
  const { t } = useTranslation('tasks');
  const { formatHectares } = useFormat();
  const author = useRecord('member', record.authorId);
  const details = [
    record.workers > 0 && t('progress.workerCount', { count: record.workers }),
    author && getMemberLabel(author),
  ];
  return (
    <RecordRow
      typeName="progressEntry"
      record={record}
      icon="progress-check"
      title={formatHectares(record.ha)}
      details={details}
    >
      {record.note ? <Text variant="caption">{record.note}</Text> : null}
    </RecordRow>
  );
}

function MachineLogRow({ record }) {
  const { formatHectares, formatQuantity } = useFormat();
  const machine = useRecord('machine', record.machineId);
  const { fuelL, haWorked } = record;
  return (
    <RecordRow
      typeName="machineLog"
      record={record}
      icon="timer-outline"
      tone="neutral"
      title={joinDetails([formatQuantity(getLogHours(record), 'h'), machine?.name])}
      details={[haWorked !== null && formatHectares(haWorked), fuelL !== null && formatQuantity(fuelL, 'L')]}
    />
  );
}

function RecordList({ typeName, taskId, RowComponent, emptyMessage }) {
  const { records, isLoading, error } = useRecordQuery(typeName, { where: { taskId } });
  if (error) return <ErrorState error={error} />;
  if (isLoading) return <Skeleton count={1} />;
  if (records.length === 0) return <Text color="muted">{emptyMessage}</Text>;
  return (
    <ListGroup>
      {[...records].sort(compareNewestFirst).map((record) => (
        <RowComponent key={record.id} record={record} />
      ))}
    </ListGroup>
  );
}

export function ProgressSection({ task }) {
  const { t } = useTranslation('tasks');
  return (
    <Section title={t('progress.title')}>
      <RecordList
        typeName="progressEntry"
        taskId={task.id}
        RowComponent={ProgressRow}
        emptyMessage={t('progress.empty')}
      />
    </Section>
  );
}

export function MachineLogSection({ task }) {
  const { t } = useTranslation('tasks');
  const hasMachines = useRecords('machine').length > 0;
  if (!hasMachines) return null;
  const params = { ...(task.machineId && { machineId: task.machineId }), taskId: task.id };
  const openLogForm = () => router.push({ pathname: '/machine-logs/new', params });
  return (
    <Section
      title={t('machineLogs.title')}
      action={
        task.status !== 'cancelled' && (
          <Button compact variant="ghost" icon="plus" label={t('machineLogs.add')} onPress={openLogForm} />
        )
      }
    >
      <RecordList
        typeName="machineLog"
        taskId={task.id}
        RowComponent={MachineLogRow}
        emptyMessage={t('machineLogs.empty')}
      />
    </Section>
  );
}
