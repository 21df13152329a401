import { useState } from 'react';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { usePermission } from '../../../services/device/usePermission.js';
import { useDraftPhotos } from '../../../services/photos/hooks.js';

/** Takes or picks photos for the draft `draftKey`. `onPhoto` receives each one once its file is durable. */
export function usePhotoCapture({ draftKey, timeZone, getFix, onBeforeLaunch, onPhoto }) {
  const { camera, clock } = useDevice();
  const draftPhotos = useDraftPhotos();
  const { permission, requestPermission } = usePermission(camera);
  const [importCount, setImportCount] = useState(0);
  const [error, setError] = useState(null);

  async function importPhotos(pickedPhotos, capture) {
    setImportCount((count) => count + pickedPhotos.length);
    // One at a time: a decoded 12-megapixel photo takes 48 MB. A failure does not stop the others.
    for (const pickedPhoto of pickedPhotos) {
      await draftPhotos.importPhoto(pickedPhoto, capture).then(onPhoto).catch(setError);
      setImportCount((count) => count - 1);
    }
  }

  async function capturePhotos(source) {
    const describeCapture = () => ({ draftKey, source, timeZone, fix: getFix(), now: clock.now() });
    setError(null);
    try {
      if (source === 'camera' && (await requestPermission()) !== 'granted') return;
      await onBeforeLaunch();
      const pickedPhotos = await draftPhotos.launchPicker(describeCapture());
      await importPhotos(pickedPhotos, describeCapture());
    } catch (cause) {
      setError(cause);
    }
  }

  return { capturePhotos, isCameraDenied: permission === 'denied', importCount, error };
}
