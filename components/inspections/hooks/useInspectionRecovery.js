import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useDraftPhotos, usePhotoCache } from '../../../services/photos/hooks.js';
import { useRecordStore } from '../../../services/records/hooks.js';
import { useErrorToast } from '../../ui/index.js';
import { getDraftHref, isDraftObsolete } from '../drafts.js';

/** Once per opened store: reopens the form that Android killed behind the camera, and removes unused photo files. */
export function useInspectionRecovery() {
  const { clock } = useDevice();
  const store = useRecordStore();
  const draftPhotos = useDraftPhotos();
  const photoCache = usePhotoCache();
  const showErrorToast = useErrorToast();

  const [error, setError] = useState(null);

  useEffect(() => {
    async function runRecovery() {
      const startTime = clock.now();
      const recoveredDraftKey = await draftPhotos.recoverPendingPhotos();
      if (recoveredDraftKey) router.push(getDraftHref(recoveredDraftKey));
      await draftPhotos.removeOrphanedFiles({
        savedBefore: startTime,
        isDraftObsolete: (draftKey) => isDraftObsolete(store, draftKey),
      });
      await photoCache.removeDeletedPhotos();
    }
    runRecovery().catch(setError);
  }, [clock, store, draftPhotos, photoCache]);

  useEffect(() => {
    if (!error) return;
    showErrorToast(error);
    setError(null);
  }, [error, showErrorToast]);
}
