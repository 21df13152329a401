import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { createRecord } from '@zafral/domain/mutations/changes.js';
import { router } from 'expo-router';
import { FIELDS, pressControl, typeText } from './support/fixtures.js';
import { FORM_HREF, OPENED_AT, openForm } from './support/openForm.js';

const PICKED_PHOTO = { uri: 'file:///cache/IMG_0001.jpg', exif: {} };

async function takePhoto({ camera }) {
  camera.nextPhotos.push(PICKED_PHOTO);
  await pressControl('Camera');
}

test('two photos with one file name are both kept, with the position and time of the device', async () => {
  const { device, listRecords, listFileKeys } = await openForm({
    prepareDevice: ({ location }) => location.emitFix(FIELDS[0].center),
  });
  await takePhoto(device);
  await takePhoto(device);
  await typeText('Photo 2 caption', 'Spittle');
  await pressControl('Save');

  const tags = { ...FIELDS[0].center, takenAt: OPENED_AT, uploadState: 'pending' };
  const photos = await listRecords('photo');
  expect(photos).toMatchObject([
    { ...tags, caption: '' },
    { ...tags, caption: 'Spittle' },
  ]);
  expect(await listFileKeys()).toEqual(photos.map(({ fileKey }) => fileKey));
});

test('a denied camera leaves only the gallery', async () => {
  await openForm({ prepareDevice: ({ camera }) => camera.setPermission('undetermined', 'denied') });
  await pressControl('Camera');
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
});

test('the draft and the photo come back after Android kills the app behind the camera', async () => {
  const { device, sessionManager, getHref } = await openForm({
    prepareDevice: ({ camera }) => (camera.takePhoto = () => new Promise(() => {})),
  });
  await typeText('Notes', 'By the canal');
  await pressControl('Camera');
  await act(async () => router.replace('/settings'));
  await act(async () => {
    await sessionManager.suspend();
    device.camera.pendingPhotos.push(PICKED_PHOTO);
    await sessionManager.restore();
  });

  expect(await screen.findByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('By the canal');
  expect(getHref()).toBe(FORM_HREF);
});

test('removing a photo and discarding a draft leave no file', async () => {
  const { device, listFileKeys } = await openForm();
  await takePhoto(device);
  await takePhoto(device);
  await pressControl('Remove photo 1');
  await pressControl('Remove');
  expect(await listFileKeys()).toHaveLength(1);

  await act(async () => router.replace('/settings'));
  await act(async () => router.push(FORM_HREF));
  await pressControl('Discard draft');
  expect(await listFileKeys()).toEqual([]);
});

test('a full disk fails the save visibly, and keeps the form with its photo', async () => {
  const { device, listRecords } = await openForm();
  await takePhoto(device);
  const setMany = jest.spyOn(device.storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));
  await pressControl('Save');
  expect(screen.getByText(/space/)).toBeOnTheScreen();
  expect(await listRecords('inspection')).toEqual([]);

  setMany.mockRestore();
  await pressControl('Save');
  expect(await listRecords('photo')).toHaveLength(1);
});

test('an edit adds and removes photos and keeps the position; a failed upload offers Retry', async () => {
  const inspectionId = randomUUID();
  const position = { ...FIELDS[0].center, accuracyM: 8 };
  const { device, store, listRecords, listFileKeys } = await openForm({
    href: `/inspections/${inspectionId}/edit`,
    prepareDevice: ({ location }) => location.emitFix(FIELDS[2].center),
    changes: [
      createRecord('inspection', { id: inspectionId, fieldId: FIELDS[0].id, at: OPENED_AT, ...position }),
      createRecord('photo', { inspectionId, takenAt: OPENED_AT, storageKey: 'stored.jpg' }),
    ],
  });
  await pressControl('Remove photo 1');
  await pressControl('Remove');
  await takePhoto(device);
  await pressControl('Save');
  expect(await listRecords('inspection')).toMatchObject([position]);
  expect(await listRecords('photo')).toMatchObject([{ inspectionId, uploadState: 'pending', ...FIELDS[2].center }]);

  await act(() => store.sync.rejectEntry(store.sync.listUploads()[0].id, { code: 'internal_error' }));
  expect(await screen.findByText('Upload failed')).toBeOnTheScreen();
  await pressControl('Retry');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await listFileKeys()).toHaveLength(1);
});
