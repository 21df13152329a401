import { classifyWalkFix, trimWalkOvershoot } from '@zafral/domain/geometry/boundaryWalk.js';
import { useEffect, useState } from 'react';
import { useStableCallback } from '../../map/hooks/useStableCallback.js';

const WALK_METERS_PER_PIXEL = 1;

/** While `isRecording`, appends each usable GPS fix of `location` to the editor's ring and follows it on the map. */
export function useBoundaryWalk({ editor, cameraStore, location }) {
  const [isStarted, setIsStarted] = useState(false);
  const { fix, permission, requestPermission } = location;
  const isRecording = isStarted && permission === 'granted';

  const recordFix = useStableCallback(() => {
    if (classifyWalkFix(fix, editor.ring) !== 'accepted') return;
    editor.appendVertices([fix.position]);
    cameraStore.centerOn(fix.position, editor.ring.length === 0 ? WALK_METERS_PER_PIXEL : undefined);
  });

  useEffect(() => {
    if (isRecording && fix) recordFix();
  }, [isRecording, fix, recordFix]);

  return {
    isRecording,
    isDenied: permission === 'denied',
    isSignalWeak: Boolean(fix) && classifyWalkFix(fix, []) === 'inaccurate',
    fix,
    async start() {
      if (permission !== 'granted') await requestPermission();
      setIsStarted(true);
    },
    stop() {
      setIsStarted(false);
      const ring = isRecording ? trimWalkOvershoot(editor.ring) : editor.ring;
      if (ring !== editor.ring) editor.replaceRing(ring);
    },
  };
}
