import { getOrCreate } from '../collections.js';
import { isTaskOpen } from '../tasks/taskStatus.js';
import { toSearchKey } from './ranking.js';

/**
 * Returns `buildEntry(typeName, record)`, which gives the searchable form of a record. `getRecord(typeName, id)` reads a
 * resident record, and `getLabel(key)` a label of the vocabulary in the user's language.
 */
export function createEntryBuilder({ getRecord, getLabel }) {
  const memoizeByText = (compute) => {
    const results = new Map();
    return (text) => getOrCreate(results, text, compute);
  };
  const getKey = memoizeByText(toSearchKey);
  const getCachedLabel = memoizeByText(getLabel);
  const getLocationNames = memoizeByText((fieldId) => {
    const field = getRecord('field', fieldId);
    return [field?.name, getRecord('plot', field?.plotId)?.name];
  });

  // Tasks and deliveries number tens of thousands, so their `record` keeps only what a result row shows.
  const describers = {
    field({ name, variety, plotId }) {
      const plot = getRecord('plot', plotId);
      return { name, details: [plot?.name, plot?.code, variety] };
    },
    plot: ({ name, code }) => ({ name: `${name} ${code ?? ''}`, details: [] }),
    crew: ({ name, leaderName, isArchived }) => ({ name, details: [leaderName], isInactive: isArchived }),
    machine: ({ name, kind, isArchived }) => ({ name, details: [kind], isInactive: isArchived }),
    task({ id, farmId, fieldId, crewId, type, title, status, dueDate, plannedHa, doneHa }) {
      const typeLabel = getCachedLabel(`taskType.${type}`);
      return {
        name: title || typeLabel,
        details: [typeLabel, ...getLocationNames(fieldId)],
        date: dueDate,
        isInactive: !isTaskOpen({ status }),
        record: { id, farmId, fieldId, crewId, type, title, status, dueDate, plannedHa, doneHa },
      };
    },
    delivery: ({ id, fieldId, ticket, truck, date, day, netKg }) => ({
      name: ticket,
      details: [truck, ...getLocationNames(fieldId)],
      date,
      isInactive: true,
      record: { id, fieldId, ticket, truck, day, netKg },
    }),
  };

  return function buildEntry(typeName, storedRecord) {
    const { name, details, date = '', isInactive = false, record = storedRecord } = describers[typeName](storedRecord);
    return {
      id: record.id,
      typeName,
      farmId: storedRecord.farmId ?? null,
      nameKey: getKey(name),
      detailKeys: [getCachedLabel(`recordType.${typeName}`), ...details].filter(Boolean).map(getKey),
      date,
      isInactive,
      record,
    };
  };
}
