import { ROW_ACTIONS } from '@zafral/domain/imports/options.js';

/**
 * Serialises the reply piece by piece, so that one of 60,000 records is never one object or one string.
 * `describeRecord(plan, record)` returns the `record`, `warnings` and `previous` of an accepted row.
 */
export function createReport(describeRecord) {
  const counts = Object.fromEntries(ROW_ACTIONS.map((action) => [action, 0]));
  let json = '{"rows":[';
  let separator = '';

  function describeRow(plan, result) {
    const { index, rowNumber, values } = plan.row;
    const errors = result?.error?.details ?? plan.errors ?? [];
    const action = errors.length > 0 ? 'rejected' : plan.action;
    const description =
      action === 'rejected'
        ? { record: null, warnings: [], label: values.ticket ?? values.name }
        : describeRecord(plan, result?.record ?? plan.stored);
    counts[action] += 1;
    return { index, rowNumber, action, errors, ...description };
  }

  return {
    /** `resultsByPlan` has the result of each plan that has a mutation. */
    addRows(plans, resultsByPlan) {
      json += separator + JSON.stringify(plans.map((plan) => describeRow(plan, resultsByPlan.get(plan)))).slice(1, -1);
      separator = ',';
    },

    /** Ends the reply with the properties of `summary`, and `counts`. */
    addSummary(summary) {
      json += `],${JSON.stringify({ ...summary, counts }).slice(1)}`;
    },

    /** Returns the JSON that was added since the last call. */
    takeJson() {
      const piece = json;
      json = '';
      return piece;
    },
  };
}

/** Returns the stored `properties` of a plan that updates, and undefined for any other plan. */
export const pickPreviousValues = ({ action, stored }, properties) =>
  action === 'update' ? Object.fromEntries(properties.map((property) => [property, stored[property]])) : undefined;
