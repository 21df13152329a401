import { createRecord, deleteRecord, updateRecord } from '@zafral/domain/mutations/changes.js';
import { getRecordType } from '@zafral/domain/records/recordTypes.js';
import { withCode } from '@zafral/domain/records/schemaParts.js';
import { z } from 'zod';

const EMPTY_CANDELILLA = {
  stemsSampled: null,
  stemsWithSpittle: null,
  nymphs: null,
  adultsPerTrap: null,
  damageGrade: null,
};
const EMPTY_WATER_STRESS = { leafRolling: null, soilMoisture: null, wiltingHour: null };
// Covers the difference between the clocks of the device that recorded an inspection and the one that edits it.
const CLOCK_TOLERANCE_MS = 3_600_000;

/** A closed section keeps its values in the form, so that reopening it loses nothing. `captions` is keyed by photo id. */
export function createFormValues({ inspection, fieldId, now }) {
  return {
    fieldId: inspection?.fieldId ?? fieldId ?? null,
    at: inspection?.at ?? new Date(now).toISOString(),
    hasCandelilla: Boolean(inspection?.candelilla),
    candelilla: inspection?.candelilla ?? EMPTY_CANDELILLA,
    hasWaterStress: Boolean(inspection?.waterStress),
    waterStress: inspection?.waterStress ?? EMPTY_WATER_STRESS,
    weeds: inspection?.weeds ?? [],
    pests: inspection?.pests ?? [],
    diseases: inspection?.diseases ?? [],
    notes: inspection?.notes ?? '',
    newPhotos: [],
    removedPhotoIds: [],
    captions: {},
  };
}

/** A blank nymph count is the schema's default, 0. */
export const toCandelillaInput = (values) => ({ ...values, nymphs: values.nymphs ?? undefined });

export function createFormSchema(clock) {
  const toRecordInput = (values) => ({
    ...values,
    candelilla: values.hasCandelilla ? toCandelillaInput(values.candelilla) : null,
    waterStress: values.hasWaterStress ? values.waterStress : null,
  });
  return z
    .preprocess(toRecordInput, getRecordType('inspection').schema)
    .refine(({ at }) => Date.parse(at) <= clock.now() + CLOCK_TOLERANCE_MS, {
      ...withCode('time_in_future', 'at must not be in the future'),
      path: ['at'],
    });
}

/** A new inspection takes the fresh `fix` or no position; an edited one keeps the position where it was made. */
export function createInspectionChange(values, { id, openedRecord, fix }) {
  const { lat = null, lng = null, accuracyM = null } = openedRecord ?? fix ?? {};
  const record = { ...values, lat, lng, accuracyM };
  return openedRecord
    ? updateRecord('inspection', openedRecord, record)
    : createRecord('inspection', { ...record, id });
}

export const applyCaption = (photo, captions) => ({ ...photo, caption: captions[photo.id] ?? photo.caption });

export function listSavedPhotoChanges(savedPhotos, { removedPhotoIds, captions }) {
  return savedPhotos.flatMap((photo) => {
    if (removedPhotoIds.includes(photo.id)) return deleteRecord('photo', photo.id);
    const { caption } = applyCaption(photo, captions);
    return caption === photo.caption ? [] : updateRecord('photo', photo, { caption });
  });
}
