import { ratoonSchema } from '@zafral/domain/fields/baseline.js';
import { DELIVERY_COLUMNS, FIELD_COLUMNS } from '@zafral/domain/imports/columns.js';
import { dateSchema, optionalNameSchema } from '@zafral/domain/records/schemaParts.js';
import { rowSpacingSchema } from '@zafral/domain/records/types/land.js';
import { z } from 'zod';
import { useDraftForm } from '../../forms/index.js';

export const COLUMN_PROPERTIES = { fields: Object.keys(FIELD_COLUMNS), deliveries: Object.keys(DELIVERY_COLUMNS) };
export const NO_COLUMN = '';

const BLANK_VALUES = {
  fields: { plot: '', variety: null, plantingDate: null, lastCutDate: null, ratoon: null, rowSpacingM: null },
  deliveries: { plot: '', field: '', date: null, truck: '' },
};
const schema = z.object({
  columnMapping: z.record(z.string(), z.string()),
  defaultValues: z.object({
    plot: optionalNameSchema,
    ...Object.fromEntries(['field', 'variety', 'truck'].map((name) => [name, optionalNameSchema.unwrap().nullish()])),
    ...Object.fromEntries(['date', 'plantingDate', 'lastCutDate'].map((name) => [name, dateSchema.nullish()])),
    ratoon: ratoonSchema.nullish(),
    rowSpacingM: rowSpacingSchema.nullish(),
  }),
});

/** Edits which column each property is read from, and the values for those that the file lacks. */
export function useColumnForm({ kind, options, preview, changeOptions }) {
  const columnEntries = COLUMN_PROPERTIES[kind].map((name) => [name, preview.options.columnMapping[name] ?? NO_COLUMN]);
  return useDraftForm({
    schema,
    defaultValues: {
      columnMapping: Object.fromEntries(columnEntries),
      defaultValues: { ...BLANK_VALUES[kind], ...options.defaultValues },
    },
    onSubmit: (values) => values,
    onSaved: (values) => changeOptions({ ...options, ...values }),
  });
}
