import { randomUUID } from 'node:crypto';
import { createTestDevice } from './createTestDevice.js';

export const INSPECTED_AT = '2026-03-02T15:00:00.000Z';

export const buildFieldValues = (plot, values) => ({
  plotId: plot.id,
  name: 'Field 1',
  boundary: [
    [-69.2, 9.5],
    [-69.199, 9.5],
    [-69.199, 9.501],
    [-69.2, 9.501],
  ],
  rowSpacingM: 1.5,
  plantingDate: '2025-01-10',
  ...values,
});

export const buildTaskValues = (field, values) => ({
  fieldId: field.id,
  type: 'irrigation',
  dueDate: '2026-03-05',
  ...values,
});

export const buildInspectionValues = (field, values) => ({ fieldId: field.id, at: INSPECTED_AT, ...values });

/** Saves a farm with one plot and two fields on `device`. */
export async function createLand(device) {
  const farm = await device.createRecord('farm', { name: 'Farm 1', centerLat: 9.5, centerLng: -69.2 });
  const plot = await device.createRecord('plot', { farmId: farm.id, name: 'Plot 1' });
  const field = await device.createRecord('field', buildFieldValues(plot));
  const otherField = await device.createRecord('field', buildFieldValues(plot, { name: 'Field 2' }));
  return { farm, plot, field, otherField };
}

/** Creates an organisation on `server` with the land of `createLand`, synced to an owner's and a technician's device. */
export async function createSyncedTeam(server) {
  const ownerSession = await server.signUpOwner();
  const owner = await createTestDevice(server, ownerSession);
  const technician = await createTestDevice(server, await server.addMember(ownerSession, 'technician'));
  const land = await createLand(owner);
  await owner.sync();
  await technician.sync();
  return { owner, technician, ...land };
}

/** An owner's device with no server. */
export const createOfflineDevice = (options) =>
  createTestDevice({ clock: Date }, { member: { id: randomUUID(), orgId: randomUUID(), role: 'owner' } }, options);
