import sharp from 'sharp';
import { getDraftKey } from '../../components/inspections/drafts.js';
import { createFormValues } from '../../components/inspections/formValues.js';
import { createDraftPhotos } from '../../services/photos/createDraftPhotos.js';
import { drawPhoto } from '../demo/drawPhoto.js';

export const PHOTO_WIDTH_PX = 320;

function importPhoto({ store, files, session, clock }, generateId, draftKey) {
  const compressPhoto = () =>
    sharp(Buffer.from(drawPhoto('healthy', 1)))
      .resize(PHOTO_WIDTH_PX)
      .jpeg()
      .toBuffer();
  const draftPhotos = createDraftPhotos({
    device: { camera: { compressPhoto }, files, generateId },
    store,
    memberId: session.member.id,
  });
  return draftPhotos.importPhoto({}, { draftKey, source: 'camera', fix: null, now: clock.now() });
}

/**
 * Leaves on `device` a conflict, a superseded edit, a rejected record with a held child, queued mutations of each
 * operation, a queued photo and a draft. `otherDevice` makes the competing edits. Resolves to `{draftKey, photo}`.
 */
export async function createUnsyncedWork({ device, otherDevice, clock, generateId, fieldId }) {
  const at = new Date(clock.now()).toISOString();
  const date = at.slice(0, 'yyyy-mm-dd'.length);
  const createTask = (author, title, values) =>
    author.createRecord('task', { fieldId, type: 'irrigation', dueDate: date, title, ...values });

  const contestedTask = await createTask(otherDevice, 'Edited on two devices');
  const deletedTask = await createTask(otherDevice, 'Deleted on the other device');
  const obsoleteTask = await createTask(otherDevice, 'Deleted offline');
  const deletedCrew = await otherDevice.createRecord('crew', { name: 'Deleted crew' });
  await otherDevice.sync();
  await device.sync();

  await device.updateRecord('task', contestedTask, { title: 'Earlier edit' });
  await device.updateRecord('task', deletedTask, { title: 'Superseded edit' });
  const rejectedTask = await createTask(device, 'Rejected task', { crewId: deletedCrew.id });
  await device.createRecord('progressEntry', { taskId: rejectedTask.id, date, ha: 0.5 });
  clock.advanceTime(60_000);
  await otherDevice.updateRecord('task', contestedTask, { title: 'Later edit' });
  await otherDevice.deleteRecord('task', deletedTask.id);
  await otherDevice.deleteRecord('crew', deletedCrew.id);
  await otherDevice.sync();
  await device.sync();

  const draftKey = getDraftKey({ fieldId });
  const inspectionId = generateId();
  const photo = { ...(await importPhoto(device, generateId, draftKey)), inspectionId };
  const inspection = await device.createRecord('inspection', { id: inspectionId, fieldId, at }, { photos: [photo] });
  await device.updateRecord('inspection', inspection, { notes: 'Caña revisada sin señal' });
  await device.deleteRecord('task', obsoleteTask.id);
  const values = { ...createFormValues({ fieldId, now: clock.now() }), notes: 'Not saved yet' };
  await device.store.drafts.set(draftKey, { values });
  return { draftKey, photo };
}
