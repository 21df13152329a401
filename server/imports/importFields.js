import { randomUUID } from 'node:crypto';

import { createFieldPlanner, listFieldWarnings } from '@zafral/domain/imports/planFields.js';
import { presentRecord } from '@zafral/domain/records/recordTypes.js';

import { createReport, pickPreviousValues } from './createReport.js';
import { splitIntoChunks } from './splitIntoChunks.js';

const COMPARED_PROPERTIES = ['areaHa', 'variety', 'plantingDate', 'lastCutDate', 'ratoon', 'rowSpacingM'];

/** Runs the changes of `plans` after those of their new plots. Returns the result of each plan, or its plot's refusal. */
async function runPlans(plans, runChanges) {
  const plotChanges = [...new Set(plans.flatMap(({ plotChange }) => plotChange ?? []))];
  const results = await runChanges([...plotChanges, ...plans.map(({ change }) => change)]);
  return plans.map(({ plotChange }, index) => {
    const plotError = results[plotChanges.indexOf(plotChange)]?.error;
    if (!plotError) return results[plotChanges.length + index];
    return { error: { details: plotError.details.map((detail) => ({ ...detail, path: 'plot' })) } };
  });
}

export async function importFields({ farm, now, listFarmRecords, evaluateChanges, writeChanges }, parsedFile) {
  const { rows, fileStem, defaultValues } = parsedFile;
  const [plots, fields] = [await listFarmRecords('plot'), await listFarmRecords('field')];
  const planRow = createFieldPlanner({ farm, plots, fields, fileStem, defaultValues, generateId: randomUUID });
  const report = createReport((plan, field) => ({
    record: { ...presentRecord('field', field, now), plotName: plan.plotName },
    warnings: listFieldWarnings(plan, field, farm),
    previous: pickPreviousValues(plan, COMPARED_PROPERTIES),
  }));

  // A new plot is written only once one of its fields is known to be valid. Its first field usually settles that.
  const provenPlots = new Set([undefined]);
  const isProven = ({ plotChange }) => provenPlots.has(plotChange);
  async function provePlots(plans) {
    const results = await runPlans(plans, evaluateChanges);
    for (const [index, plan] of plans.entries()) if (!results[index].error) provenPlots.add(plan.plotChange);
    return results;
  }

  for (const chunk of splitIntoChunks(rows)) {
    const plans = chunk.map(planRow);
    const listUnproven = () => plans.filter((plan) => !isProven(plan));
    await provePlots([
      ...new Map(
        listUnproven()
          .reverse()
          .map((plan) => [plan.plotChange, plan]),
      ).values(),
    ]);
    const doubtfulPlans = listUnproven();
    const refusals = await provePlots(doubtfulPlans);
    const resultsByPlan = new Map(doubtfulPlans.map((plan, index) => [plan, refusals[index]]));

    const writablePlans = plans.filter((plan) => plan.change && isProven(plan));
    const results = await runPlans(writablePlans, writeChanges);
    writablePlans.forEach((plan, index) => resultsByPlan.set(plan, results[index]));
    for (const plan of plans) report.addRow(plan, resultsByPlan.get(plan));
  }
  return report;
}
