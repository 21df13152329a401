import { useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

const formatTransform = (steps) =>
  steps
    .flatMap(Object.entries)
    .map(([name, value]) => `${name}(${value}${name === 'scale' ? '' : 'px'})`)
    .join(' ');

const setViewStyle = Platform.select({
  web(element, style) {
    for (const [name, value] of Object.entries(style)) {
      element.style[name] = name === 'transform' ? formatTransform(value) : `${value}px`;
    }
  },
  default: (view, style) => view.setNativeProps({ style }),
});

/**
 * Returns the ref of a view that takes `computeStyle(cameraState)`, a transform or lengths, on every frame of a gesture.
 * The style bypasses React, whose render would take a quarter of the frame on a slow device.
 */
export function useCameraStyle(cameraStore, computeStyle) {
  const viewRef = useRef(null);
  useLayoutEffect(() => {
    const applyStyle = (state) => setViewStyle(viewRef.current, computeStyle(state));
    applyStyle(cameraStore.getState());
    return cameraStore.subscribe(applyStyle);
  }, [cameraStore, computeStyle]);
  return viewRef;
}
