import { getPhotoTags } from '@zafral/domain/photos/photoTags.js';

const CAPTURE_DRAFT_KEY = 'photo-capture';

/**
 * The files of photos that belong to a form draft, whose `values.newPhotos` lists them. Once the form is saved, the
 * upload queue owns them. A file's name holds its draft's key, so that every file can be traced to its owner.
 *
 * A capture is `{draftKey, source, fix, now, timeZone}`; `source` is 'camera' or 'gallery'.
 */
export function createDraftPhotos({ device: { camera, files, generateId }, store, memberId }) {
  const directory = `${memberId}/photos`;

  async function importPhoto({ uri, exif }, capture) {
    const id = generateId();
    const fileKey = `${directory}/${capture.draftKey}_${id}.jpg`;
    const bytes = await camera.compressPhoto(uri).catch((cause) => {
      throw Object.assign(new Error(`Cannot decode "${uri}" as an image`, { cause }), { code: 'photo_undecodable' });
    });
    await files.save(fileKey, bytes);
    return { id, fileKey, caption: '', ...getPhotoTags(exif, capture) };
  }

  async function removeUnlessQueued({ fileKey }) {
    if (!store.isFileQueued(fileKey)) await files.remove(fileKey);
  }

  return {
    importPhoto,
    removeUnlessQueued,

    /** Opens the camera or the gallery. `capture` stays on disk meanwhile, since Android can kill the app behind them. */
    async launchPicker(capture) {
      await store.drafts.set(CAPTURE_DRAFT_KEY, capture);
      try {
        return await (capture.source === 'camera' ? camera.takePhoto() : camera.pickPhotos());
      } finally {
        await store.drafts.remove(CAPTURE_DRAFT_KEY);
      }
    },

    /** Adds the photos of an interrupted capture to their draft. Resolves to its key, or null when there were none. */
    async recoverPendingPhotos() {
      const capture = await store.drafts.get(CAPTURE_DRAFT_KEY);
      if (!capture) return null;
      await store.drafts.remove(CAPTURE_DRAFT_KEY);
      const pickedPhotos = await camera.getPendingPhotos();
      for (const pickedPhoto of pickedPhotos) {
        const photo = await importPhoto(pickedPhoto, capture);
        const draft = await store.drafts.get(capture.draftKey);
        const newPhotos = [...(draft?.values.newPhotos ?? []), photo];
        await store.drafts.set(capture.draftKey, { ...draft, values: { ...draft?.values, newPhotos } });
      }
      return pickedPhotos.length > 0 ? capture.draftKey : null;
    },

    /**
     * Removes the files saved before `savedBefore` that neither the queue nor a draft lists, and the drafts with photos
     * for which `await isDraftObsolete(draftKey)` holds.
     */
    async removeOrphanedFiles({ savedBefore, isDraftObsolete }) {
      const entries = (await files.list(directory)).filter(({ savedAt }) => savedAt < savedBefore);
      for (const { key: fileKey } of entries) {
        const [draftKey, id] = fileKey.slice(directory.length + 1).split(/[_.]/);
        if ((await store.drafts.get(draftKey)) && (await isDraftObsolete(draftKey)))
          await store.drafts.remove(draftKey);
        const draft = await store.drafts.get(draftKey);
        if (!draft?.values.newPhotos.some((photo) => photo.id === id)) await removeUnlessQueued({ fileKey });
      }
    },
  };
}
