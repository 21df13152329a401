import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { roundTo } from '@zafral/domain/numbers.js';
import { CREWS, MACHINES } from './catalog.js';

const HA_PER_CREW_DAY = 6;

/** Returns `{day, ha}` for each day worked. The hectares of a done job add up to its field's area. */
function listWorkedDays({ status, dueDay, field: { areaHa } }) {
  if (status === 'in_progress') return [{ day: Math.min(dueDay, -1), ha: roundTo(areaHa * 0.45, 1) }];
  if (status !== 'done') return [];
  const dayCount = Math.ceil(areaHa / HA_PER_CREW_DAY);
  const dailyHa = roundTo(areaHa / dayCount, 1);
  return Array.from({ length: dayCount }, (_, index) => ({
    day: dueDay - (dayCount - 1 - index),
    ha: index < dayCount - 1 ? dailyHa : roundTo(areaHa - dailyHa * index),
  }));
}

/** Returns the changes that record `jobs` (see workSchedule.js): tasks, inputs, progress entries and machine logs. */
export function generateTasks({ jobs, resources, assigneeId }, { random, language, getDate, getInstant }) {
  const hourMeters = new Map(
    resources.changes
      .filter(({ recordType }) => recordType === 'machine')
      .map(({ record }) => [record.id, record.baselineHourMeter]),
  );
  const createWithId = (recordType, values) => createRecord(recordType, { id: random.nextUuid(), ...values });

  function createMachineLog({ id: taskId, machineId }, activity, { day, ha }) {
    const hours = Math.max(0.5, (ha / activity.haPerHour) * random.nextFloat(0.85, 1.2));
    const startHours = hourMeters.get(machineId);
    const endHours = roundTo(startHours + hours, 1);
    hourMeters.set(machineId, endHours);
    const fuelL = Math.round(hours * MACHINES[activity.machine].fuelLPerHour * random.nextFloat(0.9, 1.1));
    return createWithId('machineLog', {
      machineId,
      taskId,
      date: getDate(day),
      startHours,
      endHours,
      fuelL,
      haWorked: ha,
    });
  }

  // Each event builds its changes only once the events are in date order, so that hour meters rise with the date.
  function listEvents(job) {
    const { taskId, field, activity, dueDay, status, templateItemId } = job;
    const depot = random.pickItem(resources.depots);
    const task = {
      id: taskId,
      fieldId: field.id,
      type: activity.type,
      title: activity.title[language],
      dueDate: getDate(dueDay),
      status: status === 'cancelled' ? status : 'planned',
      crewId: depot.crewIds[activity.crew],
      machineId: depot.machineIds[activity.machine],
      implementId: depot.implementIds[activity.implement],
      assigneeId: templateItemId ? null : assigneeId,
      plannedHa: field.areaHa,
      templateItemId,
    };
    const buildCreation = () => [
      createRecord('task', task),
      ...Object.entries(activity.rates ?? {}).map(([product, ratePerHa]) =>
        createWithId('inputApplication', { taskId, productId: resources.productIds[product], ratePerHa }),
      ),
    ];
    const buildProgress = ({ day, ha }) => [
      createWithId('progressEntry', {
        taskId,
        date: getDate(day),
        ha,
        workers: CREWS[activity.crew].workerCount - random.nextInteger(0, 2),
      }),
      ...(task.machineId ? [createMachineLog(task, activity, { day, ha })] : []),
    ];
    const buildCompletion = () => [updateRecord('task', task, { status, completedAt: getInstant(dueDay, 1) })];
    const workedDays = listWorkedDays(job);
    return [
      { day: workedDays[0]?.day ?? dueDay, buildChanges: buildCreation },
      ...workedDays.map((workedDay) => ({ day: workedDay.day, buildChanges: () => buildProgress(workedDay) })),
      ...(status === 'done' ? [{ day: dueDay, buildChanges: buildCompletion }] : []),
    ];
  }

  return jobs
    .flatMap(listEvents)
    .sort((left, right) => left.day - right.day)
    .flatMap(({ buildChanges }) => buildChanges());
}
