const BATCH_SIZE = 200;
const RETRY_DELAY_MS = 60_000;

async function sweepBatch(records, { mediaStore, clock, logger }) {
  const storageKeys = await records.claimMediaDeletions(clock.now(), BATCH_SIZE);
  for (const storageKey of storageKeys) {
    await mediaStore.removeMedia(storageKey).catch((error) => {
      logger.error({ err: error, storageKey }, 'media removal failed and is queued again');
      return records.queueMediaDeletions([storageKey], clock.now() + RETRY_DELAY_MS);
    });
  }
  return storageKeys.length;
}

/**
 * Removes the files of every due entry of the deletion queue. An entry leaves the queue only after its files are gone.
 * A failure is logged and left for the next sweep, so it never fails the committed request that started this one.
 */
export async function sweepMedia(dependencies) {
  try {
    let claimedCount;
    do
      claimedCount = await dependencies.repositories.runTransaction(({ records }) => sweepBatch(records, dependencies));
    while (claimedCount === BATCH_SIZE);
  } catch (error) {
    dependencies.logger.error({ err: error }, 'media sweep failed');
  }
}

/** The storage keys that the `deletions` of `applyMutations` release. */
export const listDeletedStorageKeys = (deletions) => deletions.flatMap(({ previous }) => previous?.storageKey ?? []);

/** Call after the commit of `deletions`. */
export async function sweepDeletedMedia(dependencies, deletions) {
  if (listDeletedStorageKeys(deletions).length > 0) await sweepMedia(dependencies);
}
