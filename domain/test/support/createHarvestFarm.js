import { randomUUID } from 'node:crypto';
import { createTestFarm } from './createTestFarm.js';

export const TODAY = '2026-03-15';

/** `createTestFarm` with an open front on its field. `addEstimate` assumes a field of 10 ha. */
export async function createHarvestFarm(fieldValues) {
  const farm = await createTestFarm(fieldValues);
  const { farmId, fieldId, addRecord } = farm;
  const addFront = () => addRecord('harvestFront', { farmId, name: 'Front', fieldIds: [fieldId] });
  const { id: frontId } = await addFront();

  async function addFrontField(values) {
    const { id } = await farm.addField(values);
    await farm.editRecord('harvestFront', frontId, {
      fieldIds: [...farm.getRecord('harvestFront', frontId).fieldIds, id],
    });
    return id;
  }

  return {
    ...farm,
    frontId,
    addFront,
    addFrontField,
    addEstimate: (date, tonnes, estimatedFieldId = fieldId) =>
      addRecord('yieldEstimate', { fieldId: estimatedFieldId, date, stalksPerM: tonnes / 100, stalkWeightKg: 1.5 }),
    addDelivery: (day, tonnes, values) =>
      addRecord('delivery', {
        frontId,
        fieldId,
        ticket: randomUUID(),
        date: `${day}T11:00:00Z`,
        grossKg: tonnes * 1000,
        ...values,
      }),
  };
}
