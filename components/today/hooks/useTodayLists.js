import { getLocalDate } from '@zafral/domain/dates.js';
import { listFieldsToInspect, selectOrigin } from '@zafral/domain/today/inspectionQueue.js';
import {
  listIrrigationEntries,
  listPestEntries,
  listTodayTasks,
  summarizeTodayHarvest,
} from '@zafral/domain/today/workLists.js';
import { useMemo, useState } from 'react';
import { useSession } from '../../../services/auth/hooks.js';
import { useRecords } from '../../../services/records/hooks.js';
import { useNow } from '../../../services/time/hooks.js';

/** Returns an object that computes each property on its first read, so a screen pays only for the lists that it shows. */
function createLazyObject(computersByName) {
  const values = {};
  const lazyObject = {};
  for (const [name, computeValue] of Object.entries(computersByName)) {
    Object.defineProperty(lazyObject, name, { get: () => (values[name] ??= computeValue()) });
  }
  return lazyObject;
}

/** Returns today's date by farm id, with an identity that changes only when a date does. */
function useTodayByFarmId(now) {
  const farms = useRecords('farm');
  const serializedDates = JSON.stringify(farms.map(({ id, timeZone }) => [id, getLocalDate(now, timeZone)]));
  return useMemo(() => Object.fromEntries(JSON.parse(serializedDates)), [serializedDates]);
}

function useOrigin(position, now) {
  const [previousOrigin, setPreviousOrigin] = useState(null);
  const origin = selectOrigin(previousOrigin, position, now);
  if (origin !== previousOrigin) setPreviousOrigin(origin);
  return origin;
}

/**
 * Returns `{lists, getTonnes}`: the items of each of TODAY_LISTS, and today's delivered tonnes. `position` is the GPS
 * fix or null.
 */
export function useTodayLists(position) {
  const { member, organization } = useSession();
  const { inspectionGapDays } = organization;
  const now = useNow();
  const origin = useOrigin(position, now);
  const todayByFarmId = useTodayByFarmId(now);
  const storedFields = useRecords('field');
  const storedTasks = useRecords('task');
  const storedFronts = useRecords('harvestFront');

  return useMemo(() => {
    // A download can deliver a record before its farm; such a record has no date to compare with yet.
    const hasFarm = ({ farmId }) => farmId in todayByFarmId;
    const results = createLazyObject({
      fields: () => storedFields.filter(hasFarm),
      openTasks: () => storedTasks.filter(hasFarm),
      harvest: () => summarizeTodayHarvest(storedFronts.filter(hasFarm), results.fields, todayByFarmId),
      tasks: () => listTodayTasks(results.openTasks, { todayByFarmId, member }),
    });
    return {
      getTonnes: () => results.harvest.tonnes,
      lists: createLazyObject({
        inspections: () => listFieldsToInspect(results.fields, { inspectionGapDays, todayByFarmId, origin }),
        due: () => results.tasks.due,
        overdue: () => results.tasks.overdue,
        pests: () => listPestEntries(results.fields, results.openTasks, todayByFarmId),
        irrigation: () => listIrrigationEntries(results.fields, results.openTasks, todayByFarmId),
        harvest: () => results.harvest.fronts,
      }),
    };
  }, [storedFields, storedFronts, storedTasks, todayByFarmId, member, inspectionGapDays, origin]);
}
