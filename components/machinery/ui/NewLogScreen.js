import { useRecord, useRecords } from '../../../services/records/hooks.js';
import { useToday } from '../../../services/time/hooks.js';
import { MissingRecordScreen } from '../../records/ui/MissingRecordScreen.js';
import { useOrganizationTimeZone } from '../../resources/hooks/useOrganizationTimeZone.js';
import { useLogTask } from '../hooks/useLogTask.js';
import { LogForm } from './LogForm.js';

function getBackHref({ machineId, taskId }) {
  if (taskId) return `/tasks/${taskId}`;
  return machineId ? `/machines/${machineId}` : '/machines';
}

/** Both ids are optional. The machine defaults to the task's, or to the only one in use. */
export function NewLogScreen({ machineId, taskId }) {
  const { task, field, isLoading, error } = useLogTask(taskId);
  const activeMachines = useRecords('machine', { isArchived: false });
  const onlyMachineId = activeMachines.length === 1 ? activeMachines[0].id : undefined;
  const machine = useRecord('machine', machineId ?? task?.machineId ?? onlyMachineId);
  const organizationTimeZone = useOrganizationTimeZone();
  const today = useToday(field?.timeZone ?? organizationTimeZone);
  if (taskId && !task) return <MissingRecordScreen typeName="task" isLoading={isLoading} error={error} />;
  if (machineId && !machine) return <MissingRecordScreen typeName="machine" />;

  const draftKey = `machineLog:new:${machineId ?? ''}:${taskId ?? ''}`;
  return (
    <LogForm
      key={draftKey}
      draftKey={draftKey}
      today={today}
      backHref={getBackHref({ machineId, taskId })}
      defaultValues={{
        machineId: machine?.id ?? null,
        taskId: task?.id ?? null,
        date: today,
        startHours: machine?.hourMeter ?? null,
        endHours: null,
        fuelL: null,
        haWorked: null,
      }}
    />
  );
}
