import { ratoonSchema } from '@zafral/domain/fields/baseline.js';
import { geometryShape } from '@zafral/domain/fields/fieldGeometry.js';
import { findGeometryDefect, MAX_VERTEX_COUNT } from '@zafral/domain/geometry/boundary.js';
import { createRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { dateSchema, withCode } from '@zafral/domain/records/schemaParts.js';
import { DEFAULT_ROW_SPACING_M } from '@zafral/domain/records/types/land.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useDraftForm } from '../../forms/index.js';
import { goBack } from '../../ui/index.js';

function checkGeometry(geometry, context) {
  const defect = findGeometryDefect(geometry);
  if (!defect) return;
  context.addIssue({
    code: 'custom',
    ...withCode(defect.code, `${defect.path}: ${defect.code}`, { maximum: MAX_VERTEX_COUNT }),
  });
}

const { shape } = getRecordType('field').schema;
// Only a field that was imported without a planting date may stay without one.
const undatedFieldSchema = z.object({
  geometry: z.object(geometryShape).superRefine(checkGeometry),
  name: shape.name,
  plotId: shape.plotId,
  variety: z.preprocess((variety) => variety ?? '', shape.variety),
  rowSpacingM: shape.rowSpacingM,
  plantingDate: shape.plantingDate,
  lastCutDate: dateSchema.nullable(),
  ratoon: ratoonSchema,
  isFallow: shape.isFallow,
});
const datedFieldSchema = undatedFieldSchema.extend({ plantingDate: dateSchema });

function getDefaultValues({ field, plot, neighbors }) {
  const sibling = neighbors.find(({ plotId }) => plotId === plot.id) ?? neighbors[0];
  const { boundary = [], additionalOuterRings = [], innerRings = [] } = field ?? {};
  return {
    geometry: { boundary, additionalOuterRings, innerRings },
    name: field?.name ?? '',
    plotId: plot.id,
    variety: field?.variety || null,
    rowSpacingM: (field ?? sibling)?.rowSpacingM ?? DEFAULT_ROW_SPACING_M,
    plantingDate: field?.plantingDate ?? null,
    lastCutDate: field?.lastCutDate ?? null,
    ratoon: field?.ratoon ?? 0,
    isFallow: field?.isFallow ?? false,
  };
}

/** The form of `field`, or of a new field in `plot` when `field` is undefined. */
export function useFieldForm({ field, plot, neighbors }) {
  const { t } = useTranslation('map');
  const store = useRecordStore();
  const [defaultValues] = useState(() => getDefaultValues({ field, plot, neighbors }));

  return useDraftForm({
    draftKey: field ? `field:${field.id}` : `field:new:${plot.id}`,
    schema: field?.plantingDate === null ? undatedFieldSchema : datedFieldSchema,
    defaultValues,
    record: field,
    onSubmit({ geometry, ...details }, { openedRecord }) {
      const values = { ...geometry, ...details };
      return store.save([field ? updateRecord('field', openedRecord, values) : createRecord('field', values)]);
    },
    getSuccessMessage: () => t('field.saved'),
    onSaved: () => goBack(getFieldEditorBackHref({ field, plot })),
  });
}

export const getFieldEditorBackHref = ({ field, plot }) => (field ? `/fields/${field.id}` : `/plots/${plot.id}`);
