import { createRecord } from '@zafral/domain/mutations/changes.js';
import { ACTIVITIES, CREWS, IMPLEMENTS, MACHINES, PRODUCTS } from './catalog.js';

const FIELDS_PER_DEPOT = 100;

/**
 * Returns `{depots, productIds, template, changes}`. A depot is one set of crews, machines and implements:
 * `{crewIds, machineIds, implementIds}`, each keyed like its catalogue.
 */
export function generateResources(fieldCount, { random, language }) {
  const changes = [];
  let workerCount = 0;
  let crewCount = 0;

  function addRecord(recordType, values) {
    changes.push(createRecord(recordType, { id: random.nextUuid(), ...values }));
    return changes.at(-1).recordId;
  }

  function addCatalog(recordType, catalog, getValues, suffix = '') {
    const addEntry = (entry) => addRecord(recordType, { name: entry.name[language] + suffix, ...getValues(entry) });
    return Object.fromEntries(Object.entries(catalog).map(([key, entry]) => [key, addEntry(entry)]));
  }

  function addDepot(suffix) {
    const getCrewValues = () => ({ leaderName: `${{ en: 'Foreman', es: 'Caporal' }[language]} ${++crewCount}` });
    const crewIds = addCatalog('crew', CREWS, getCrewValues, suffix);
    for (const [key, crewId] of Object.entries(crewIds)) {
      // Each crew also lists one worker who has left.
      for (let index = 0; index <= CREWS[key].workerCount; index += 1) {
        const name = `${{ en: 'Worker', es: 'Trabajador' }[language]} ${++workerCount}`;
        addRecord('worker', { crewId, name, active: index < CREWS[key].workerCount });
      }
    }
    const getMachineValues = ({ kind }) => ({ kind: kind[language], baselineHourMeter: random.nextInteger(900, 5200) });
    return {
      crewIds,
      machineIds: addCatalog('machine', MACHINES, getMachineValues, suffix),
      implementIds: addCatalog('implement', IMPLEMENTS, ({ kind }) => ({ kind: kind[language] }), suffix),
    };
  }

  const depotCount = Math.ceil(fieldCount / FIELDS_PER_DEPOT);
  const depots = Array.from({ length: depotCount }, (_, index) => addDepot(depotCount > 1 ? ` ${index + 1}` : ''));
  const productIds = addCatalog('product', PRODUCTS, ({ category, unit }) => ({ category, unit }));
  const items = Object.values(ACTIVITIES).flatMap((activity) =>
    Object.entries(activity.offsets ?? {}).map(([anchor, offsetDays]) => ({
      itemId: random.nextUuid(),
      anchor,
      offsetDays,
      taskType: activity.type,
      title: activity.title[language],
      activity,
    })),
  );
  const templateId = addRecord('planTemplate', {
    name: { en: 'Irrigated cane', es: 'Caña bajo riego' }[language],
    items: items.map(({ itemId, anchor, offsetDays, taskType, title }) => ({
      itemId,
      anchor,
      offsetDays,
      taskType,
      title,
    })),
  });
  return { depots, productIds, template: { id: templateId, items }, changes };
}
