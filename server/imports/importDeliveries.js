import { createRuleError } from '@zafral/domain/errors.js';
import { createDeliveryPlanner, listDeliveryWarnings } from '@zafral/domain/imports/planDeliveries.js';
import { compareValues } from '@zafral/domain/text.js';

import { createReport, pickPreviousValues } from './createReport.js';
import { splitIntoChunks } from './splitIntoChunks.js';

const COMPARED_PROPERTIES = ['netKg', 'grossKg', 'tareKg', 'day', 'fieldId', 'truck'];

export async function importDeliveries({ farm, listFarmRecords, loadRecords, writeChanges }, { rows, options }) {
  const { frontId } = options;
  const fronts = await listFarmRecords('harvestFront');
  if (frontId && !fronts.some(({ id }) => id === frontId)) {
    throw createRuleError('unknown_reference', 'frontId', 'frontId refers to no harvestFront of this farm');
  }
  const [plots, fields] = [await listFarmRecords('plot'), await listFarmRecords('field')];
  const planRows = createDeliveryPlanner({ farm, plots, fields, fronts, frontId });
  const report = createReport((plan, record) => ({
    record,
    warnings: listDeliveryWarnings(plan, record),
    previous: pickPreviousValues(plan, COMPARED_PROPERTIES),
  }));

  const writablePlans = [];
  for (const chunk of splitIntoChunks(rows)) {
    for (const plan of await planRows(chunk, (filters) => loadRecords('delivery', filters))) {
      if (plan.change) writablePlans.push(plan);
      else report.addRow(plan);
    }
  }

  // A chunk reads and rewrites the field of each of its deliveries, so those of one field go together.
  writablePlans.sort((first, second) => compareValues(first.change.record.fieldId, second.change.record.fieldId));
  for (const plans of splitIntoChunks(writablePlans)) {
    const results = await writeChanges(plans.map(({ change }) => change));
    plans.forEach((plan, index) => report.addRow(plan, results[index]));
  }
  return report;
}
