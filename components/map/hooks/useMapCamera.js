import { useEffect, useState } from 'react';
import { createCameraStore } from '../rendering/createCameraStore.js';

/** Returns a camera store that keeps the world box `contentBox` in view until the user moves the map. */
export function useMapCamera(contentBox, padding) {
  const [cameraStore] = useState(() => createCameraStore(contentBox, padding));
  const { left, top, right, bottom } = contentBox;
  useEffect(() => {
    cameraStore.followContent({ left, top, right, bottom });
  }, [cameraStore, left, top, right, bottom]);
  return cameraStore;
}
