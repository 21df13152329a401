import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../auth/hooks.js';
import { useDevice } from '../device/DeviceProvider.js';
import { useRecordStore, useSyncStatus } from '../records/hooks.js';
import { createDraftPhotos } from './createDraftPhotos.js';
import { createPhotoCache } from './createPhotoCache.js';

const LOADING_RESULT = { uri: null, error: null };

export function useDraftPhotos() {
  const device = useDevice();
  const store = useRecordStore();
  const memberId = useSession().member.id;
  return useMemo(() => createDraftPhotos({ device, store, memberId }), [device, store, memberId]);
}

export function usePhotoCache() {
  const { files } = useDevice();
  const store = useRecordStore();
  const { httpClient, member } = useSession();
  return useMemo(
    () => createPhotoCache({ files, httpClient, store, memberId: member.id }),
    [files, httpClient, store, member.id],
  );
}

/** Returns `{uri, error, retry}`; `uri` and `error` are null while loading. A reconnection repeats a failed download. */
export function usePhotoUri({ id, fileKey }, size) {
  const { files } = useDevice();
  const cache = usePhotoCache();
  const { isOnline } = useSyncStatus();
  const [result, setResult] = useState(LOADING_RESULT);
  const [attemptCount, setAttemptCount] = useState(0);
  const retryLoad = () => setAttemptCount(attemptCount + 1);

  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && result.error) retryLoad();
  }

  useEffect(() => {
    let isCurrent = true;
    const request = cache.loadUri({ id, fileKey }, size).then(
      (uri) => ({ uri, error: null }),
      (error) => ({ uri: null, error }),
    );
    request.then((outcome) => isCurrent && setResult(outcome));
    return () => {
      isCurrent = false;
      setResult(LOADING_RESULT);
      request.then(({ uri }) => uri && files.releaseUri(uri));
    };
  }, [cache, files, id, fileKey, size, attemptCount]);

  return { ...result, retry: retryLoad };
}
