import { splitIntoBatches } from '@zafral/domain/collections.js';
import { addDaysToDate, toInstant } from '@zafral/domain/dates.js';
import { sumBy } from '@zafral/domain/numbers.js';
import { RECORD_TYPES } from '@zafral/domain/records/recordTypes.js';
import { compareNames, compareValues } from '@zafral/domain/text.js';

import { iterateRecords, MAX_PAGE_BYTES } from '../records/listRecords.js';
import { TABLES } from '../records/tables.js';
import { createReferenceResolver } from './createReferenceResolver.js';

export const PAGE_ROW_COUNT = 250;
// A field's boundary can take 1 MB.
const FIELD_PAGE_ROW_COUNT = 25;
const NIL_ID = '00000000-0000-0000-0000-000000000000';
const OWNER_TYPE_NAMES = { fieldId: 'field', frontId: 'harvestFront', machineId: 'machine' };

const compareLabels = (first, second) =>
  compareNames(first.plot?.name ?? '', second.plot?.name ?? '') || compareNames(first.name, second.name);

/**
 * Reads the records of `farm` in pages. Each page is its own query, so a slow client holds no database connection,
 * and none starts after `signal` aborts. `from` and `to` are inclusive farm days, or null.
 */
export function createFarmReader(repositories, { farm, from, to, signal }) {
  const guardRead =
    (method) =>
    (...parameters) => {
      signal.throwIfAborted();
      return repositories.records[method](...parameters);
    };
  const records = { listRows: guardRead('listRows'), findRecords: guardRead('findRecords') };
  const findRecords = (typeName, filters) => records.findRecords(farm.orgId, typeName, filters);
  const { cacheLabel, attachRelations } = createReferenceResolver(findRecords);
  const sortedLabels = {};

  async function loadSortedLabels(typeName) {
    const where = 'farmId' in TABLES[typeName].columns ? { farmId: farm.id } : {};
    const query = { where, maxRows: PAGE_ROW_COUNT };
    const labels = [];
    for await (const { record } of iterateRecords({ records }, farm.orgId, typeName, query)) {
      labels.push(cacheLabel(typeName, record));
    }
    return (await attachRelations(labels, ['plot'])).sort(compareLabels);
  }

  const listLabels = (typeName) => (sortedLabels[typeName] ??= loadSortedLabels(typeName));

  /** Yields the fields, each with its `plot`, by plot and name. */
  async function* iterateFields() {
    const labels = await listLabels('field');
    for (const page of splitIntoBatches(labels, FIELD_PAGE_ROW_COUNT)) {
      const filters = page.map(({ id }) => ({ id }));
      yield (await attachRelations(await findRecords('field', filters), ['plot'])).sort(compareLabels);
    }
  }

  /** Yields the records of one partition owner by date. A page ends between two dates, unless one date fills it. */
  async function* iterateOwnerPages(typeName, ownerId, { lowerBound, upperBound }) {
    const { ownerProperty, dateProperty } = RECORD_TYPES[typeName].partition;
    const query = {
      scope: 'dated',
      where: { [ownerProperty]: ownerId },
      maxRows: PAGE_ROW_COUNT,
      maxBytes: MAX_PAGE_BYTES,
    };
    let afterKey = lowerBound && [ownerId, lowerBound, NIL_ID];
    for (;;) {
      const rows = await records.listRows(farm.orgId, typeName, { ...query, afterKey });
      const page = rows
        .map(({ json }) => JSON.parse(json))
        .filter((record) => !upperBound || record[dateProperty] < upperBound);
      const isFull = rows.length === PAGE_ROW_COUNT || sumBy(rows, (row) => row.byteCount) >= MAX_PAGE_BYTES;
      if (!isFull || page.length < rows.length) return yield page;

      const lastDate = page.at(-1)[dateProperty];
      const wholeDates = page.slice(0, page.findIndex((record) => record[dateProperty] === lastDate) || page.length);
      afterKey = [ownerId, wholeDates.at(-1)[dateProperty], wholeDates.at(-1).id];
      yield wholeDates;
    }
  }

  /**
   * Yields the records of a history type within the date range, with their `relations`, ordered by the name of the
   * partition's owner, the date and `compareWithinDate`.
   */
  async function* iterateHistory(typeName, relations, compareWithinDate = () => 0) {
    const { ownerProperty, dateProperty } = RECORD_TYPES[typeName].partition;
    const isInstant = TABLES[typeName].columns[dateProperty].sqlType === 'timestamptz';
    const getDayStart = (date) => (isInstant ? toInstant(date, '00:00', farm.timeZone) : date);
    const bounds = { lowerBound: from && getDayStart(from), upperBound: to && getDayStart(addDaysToDate(to, 1)) };
    const compareRecords = (first, second) =>
      compareValues(first[dateProperty], second[dateProperty]) || compareWithinDate(first, second);

    for (const { id } of ownerProperty === 'farmId' ? [farm] : await listLabels(OWNER_TYPE_NAMES[ownerProperty])) {
      for await (const page of iterateOwnerPages(typeName, id, bounds)) {
        yield (await attachRelations(page, relations)).sort(compareRecords);
      }
    }
  }

  return { iterateFields, iterateHistory };
}
