import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice.js';
import { renderApp } from '../../../../test/app/renderApp.js';
import { FARM_CHANGES, FIELDS } from './fixtures.js';

// 21:00 on Monday at the farm, which is in UTC−5.
export const OPENED_AT = '2026-03-03T02:00:00.000Z';
export const FORM_HREF = `/inspections/new?fieldId=${FIELDS[0].id}`;

/** Opens the app at `href` as a technician. `prepareDevice(device)` runs first; `changes` follow those of the farm. */
export async function openForm({ href = FORM_HREF, changes = [], prepareDevice } = {}) {
  let time = Date.parse(OPENED_AT);
  const device = createFakeDevice({ clock: { now: () => time } });
  prepareDevice?.(device);
  const services = await renderApp(href, { device, role: 'technician', changes: [...FARM_CHANGES, ...changes] });
  return {
    ...services,
    advanceTime: (durationMs) => (time += durationMs),
    listRecords: (typeName) =>
      services.store.queryRecords(typeName, { where: { fieldId: FIELDS.map(({ id }) => id) } }),
    listFileKeys: async () => (await device.files.list(services.member.id)).map(({ key }) => key),
  };
}
