import { ROW_ACTIONS } from '@zafral/domain/imports/options.js';

const PIECE_LENGTH = 64 * 1024;

/**
 * Collects the outcome of each row, already serialised, so that a reply of 60,000 records is never one object.
 * `describeRecord(plan, record)` returns the `record`, `warnings` and `previous` of an accepted row.
 */
export function createReport(describeRecord) {
  const counts = Object.fromEntries(ROW_ACTIONS.map((action) => [action, 0]));
  const rowJsonByIndex = [];

  return {
    /** `result` is that of the plan's mutation, when it has one. */
    addRow(plan, result) {
      const { index, rowNumber, values } = plan.row;
      const errors = result?.error?.details ?? plan.errors ?? [];
      const action = errors.length > 0 ? 'rejected' : plan.action;
      const description =
        action === 'rejected'
          ? { record: null, warnings: [], label: values.ticket ?? values.name }
          : describeRecord(plan, result?.record ?? plan.stored);
      counts[action] += 1;
      rowJsonByIndex[index] = JSON.stringify({ index, rowNumber, action, errors, ...description });
    },

    /** Yields the JSON of `{...summary, counts, rows}` in pieces. */
    *serialize(summary) {
      let piece = `${JSON.stringify({ ...summary, counts }).slice(0, -1)},"rows":[`;
      for (const [position, rowJson] of rowJsonByIndex.filter(Boolean).entries()) {
        piece += position === 0 ? rowJson : `,${rowJson}`;
        if (piece.length < PIECE_LENGTH) continue;
        yield piece;
        piece = '';
      }
      yield `${piece}]}`;
    },
  };
}

/** Returns the stored `properties` of a plan that updates, and undefined for any other plan. */
export const pickPreviousValues = ({ action, stored }, properties) =>
  action === 'update' ? Object.fromEntries(properties.map((property) => [property, stored[property]])) : undefined;
