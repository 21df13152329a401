import { useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { computeLayerTransform } from '../rendering/camera.js';

const setTransform = Platform.select({
  web(element, [{ translateX }, { translateY }, { scale }]) {
    element.style.transform = `translate(${translateX}px, ${translateY}px) scale(${scale})`;
  },
  default: (view, transform) => view.setNativeProps({ style: { transform } }),
});

/**
 * Returns the ref of a view that holds a drawing made for `drawnCamera`, and moves it with the camera. The transform
 * bypasses React, whose render would take a quarter of the frame on a slow device.
 */
export function useCameraTransform(cameraStore, drawnCamera) {
  const viewRef = useRef(null);
  useLayoutEffect(() => {
    const applyCamera = ({ camera }) => setTransform(viewRef.current, computeLayerTransform(drawnCamera, camera));
    applyCamera(cameraStore.getState());
    return cameraStore.subscribe(applyCamera);
  }, [cameraStore, drawnCamera]);
  return viewRef;
}
