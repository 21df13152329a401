import { createRuleError } from '@zafral/domain/errors.js';
import { createDeliveryPlanner, listDeliveryWarnings } from '@zafral/domain/imports/planDeliveries.js';

import { pickPreviousValues } from './createReport.js';

const COMPARED_PROPERTIES = ['netKg', 'grossKg', 'tareKg', 'day', 'fieldId', 'truck'];

export async function createDeliveryImporter(context, { options: { frontId } }) {
  const { farm, plots, fields, listFarmRecords, loadRecords, writeChanges } = context;
  const fronts = await listFarmRecords('harvestFront');
  if (frontId && !fronts.some(({ id }) => id === frontId)) {
    throw createRuleError('unknown_reference', 'frontId', 'frontId refers to no harvestFront of this farm');
  }
  const planRows = createDeliveryPlanner({ farm, plots, fields, fronts, frontId });

  return {
    recordType: 'delivery',
    planRows: (rows) => planRows(rows, (filters) => loadRecords('delivery', filters)),

    async applyPlans(plans) {
      const results = await writeChanges(plans.map(({ change }) => change));
      return new Map(plans.map((plan, index) => [plan, results[index]]));
    },

    describeRecord: (plan, record) => ({
      record,
      warnings: listDeliveryWarnings(plan, record),
      previous: pickPreviousValues(plan, COMPARED_PROPERTIES),
    }),
  };
}
