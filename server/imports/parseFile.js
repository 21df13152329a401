import path from 'node:path';

import { createRuleError, RuleError } from '@zafral/domain/errors.js';
import { DELIVERY_COLUMNS, FIELD_COLUMNS } from '@zafral/domain/imports/columns.js';
import { readDeliveryRows } from '@zafral/domain/imports/deliveryRows.js';
import { readFieldRows } from '@zafral/domain/imports/fieldRows.js';
import { selectLayer } from '@zafral/domain/imports/selectLayer.js';

import { createUnsupportedFileError } from './readers/errors.js';
import { readLayers } from './readers/readLayers.js';

// Leaves room in a name for the position of an unnamed feature.
const MAX_STEM_LENGTH = 190;
const KINDS = {
  fields: { columns: FIELD_COLUMNS, readRows: readFieldRows },
  deliveries: { columns: DELIVERY_COLUMNS, readRows: readDeliveryRows, isTableOnly: true },
};

function rethrowAsUnreadable(error) {
  if (error instanceof RuleError) throw error;
  throw createRuleError('file_unreadable', 'file', `The file cannot be parsed: ${String(error.message).slice(0, 200)}`);
}

/** Returns `{layerNames, columnNames, fileStem, options, defaultValues, rows}`; `options` includes the inferred ones. */
export async function parseFile({ kind, bytes, fileName, options }) {
  const { columns, readRows, isTableOnly } = KINDS[kind];
  const fileStem = path.parse(fileName).name.normalize('NFC').slice(0, MAX_STEM_LENGTH).trim() || kind;
  const headerHints = { columns, columnMapping: options.columnMapping };
  const allLayers = await readLayers(bytes, { name: fileStem, headerHints }).catch(rethrowAsUnreadable);
  const layers = allLayers.filter(({ grid }) => grid || !isTableOnly);
  if (layers.length === 0) throw createUnsupportedFileError('table_required', 'The file must be CSV or XLSX');

  const { layerNames, layerName, table } = selectLayer(layers, options.layer, headerHints);
  const { columnNames } = table;
  return { layerNames, columnNames, fileStem, ...readRows(table, { ...options, layer: layerName }, fileStem) };
}
