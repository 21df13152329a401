import { extendObject, indexBy } from '@zafral/domain/collections.js';
import { createFieldPlanner, listFieldWarnings } from '@zafral/domain/imports/planFields.js';
import { presentRecord } from '@zafral/domain/records/recordTypes.js';

import { pickPreviousValues } from './createReport.js';

const COMPARED_PROPERTIES = ['areaHa', 'variety', 'plantingDate', 'lastCutDate', 'ratoon', 'rowSpacingM'];

/** Runs the changes of `plans` after those of their new plots. Lists `[plan, result]`; a plot's refusal is its fields'. */
async function runPlans(plans, runChanges) {
  const plotChanges = [...new Set(plans.flatMap(({ plotChange }) => plotChange ?? []))];
  const results = await runChanges([...plotChanges, ...plans.map(({ change }) => change)]);
  return plans.map((plan, index) => {
    const plotError = results[plotChanges.indexOf(plan.plotChange)]?.error;
    if (!plotError) return [plan, results[plotChanges.length + index]];
    return [plan, { error: { details: plotError.details.map((detail) => ({ ...detail, path: 'plot' })) } }];
  });
}

export function createFieldImporter(context, { fileStem, defaultValues }) {
  const { farm, plots, fields, now, evaluateChanges, writeChanges } = context;
  const generateId = () => context.buffer.generateId('plot');
  const planRow = createFieldPlanner({ farm, plots, fields, fileStem, defaultValues, generateId });

  // A new plot is written only once one of its fields is known to be valid. Its first field usually settles that.
  const provenPlots = new Set([undefined]);
  const isProven = ({ plotChange }) => provenPlots.has(plotChange);
  async function provePlots(plans) {
    const entries = await runPlans(plans, evaluateChanges);
    for (const [plan, { error }] of entries) if (!error) provenPlots.add(plan.plotChange);
    return entries;
  }

  return {
    recordType: 'field',
    planRows: (rows) => rows.map(planRow),

    async applyPlans(plans) {
      const listUnproven = () => plans.filter((plan) => !isProven(plan));
      await provePlots([...indexBy(listUnproven().reverse(), ({ plotChange }) => plotChange).values()]);
      const refusals = await provePlots(listUnproven());
      return new Map([...refusals, ...(await runPlans(plans.filter(isProven), writeChanges))]);
    },

    describeRecord: (plan, field) => ({
      record: extendObject(presentRecord('field', field, now), { plotName: plan.plotName }),
      warnings: listFieldWarnings(plan, field, farm),
      previous: pickPreviousValues(plan, COMPARED_PROPERTIES),
    }),
  };
}
