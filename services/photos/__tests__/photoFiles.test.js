import { createFakeDevice } from '../../../dev/fakes/createFakeDevice.js';
import { createSignedInServices } from '../../../test/app/createTestServices.js';
import { createDraftPhotos } from '../createDraftPhotos.js';
import { createPhotoCache, MAX_CACHE_BYTES } from '../createPhotoCache.js';

const CAPTURE = { draftKey: 'form', source: 'camera', fix: null, now: 0, timeZone: 'UTC' };
const PICKED_PHOTO = { uri: 'file:///cache/IMG_0001.jpg', exif: {} };

async function createPhotoServices() {
  let time = Date.parse('2026-03-02T15:00:00Z');
  const device = createFakeDevice({ clock: { now: () => time++ } });
  const { store } = await createSignedInServices({ device });
  const httpClient = { get: jest.fn(async () => ({ data: new ArrayBuffer(MAX_CACHE_BYTES / 2) })) };
  return {
    device,
    store,
    httpClient,
    draftPhotos: createDraftPhotos({ device, store, memberId: 'member' }),
    cache: createPhotoCache({ files: device.files, httpClient, store, memberId: 'member' }),
    listKeys: async () => (await device.files.list('member')).map(({ key }) => key),
  };
}

test('the sweep removes the files that no draft lists, and obsolete drafts with theirs', async () => {
  const { device, store, draftPhotos, listKeys } = await createPhotoServices();
  const listedPhoto = await draftPhotos.importPhoto(PICKED_PHOTO, CAPTURE);
  const obsoletePhoto = await draftPhotos.importPhoto(PICKED_PHOTO, { ...CAPTURE, draftKey: 'obsolete' });
  await draftPhotos.importPhoto(PICKED_PHOTO, CAPTURE);
  await store.drafts.set('form', { values: { newPhotos: [listedPhoto] } });
  await store.drafts.set('obsolete', { values: { newPhotos: [obsoletePhoto] } });
  const savedBefore = device.clock.now();
  const recentPhoto = await draftPhotos.importPhoto(PICKED_PHOTO, CAPTURE);

  await draftPhotos.removeOrphanedFiles({ savedBefore, isDraftObsolete: (draftKey) => draftKey === 'obsolete' });

  expect(await listKeys()).toEqual([listedPhoto.fileKey, recentPhoto.fileKey]);
  expect(await store.drafts.get('obsolete')).toBeNull();
});

test('the cache downloads a photo once, evicts the oldest, and drops deleted photos', async () => {
  const { cache, httpClient, listKeys } = await createPhotoServices();
  for (const id of ['a', 'b', 'b', 'c']) await cache.loadUri({ id }, 'full');
  expect(httpClient.get).toHaveBeenCalledTimes(3);
  expect(await listKeys()).toEqual(['member/cache/b_full.jpg', 'member/cache/c_full.jpg']);

  await cache.removeDeletedPhotos();
  expect(await listKeys()).toEqual([]);
});
