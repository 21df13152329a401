import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useMapGesture } from '../hooks/useMapGesture.js';
import { useWheelAndKeyboard } from '../hooks/useWheelAndKeyboard.js';
import { MapDrawing } from './MapDrawing.js';
import { ScaleBar } from './ScaleBar.js';
import { TileLayer } from './TileLayer.js';

// The application role makes a screen reader pass the arrow keys to the map.
const SURFACE_PROPS = Platform.select({
  web: { role: 'application', tabIndex: 0 },
  default: { role: 'img', accessible: true, collapsable: false },
});

/**
 * A map that pans and zooms. `children` are SVG layers; `overlay` is drawn over them and does not move.
 * `onTap` and `beginDrag` are described at useMapGesture. It has its own gesture root, which a Modal requires.
 */
export function InteractiveMap({
  cameraStore,
  label,
  isInScrollView = false,
  onTap,
  beginDrag,
  overlay,
  style,
  children,
}) {
  const surfaceRef = useRef(null);
  const gesture = useMapGesture({ cameraStore, isInScrollView, onTap, beginDrag });
  useWheelAndKeyboard(surfaceRef, cameraStore);
  return (
    <GestureHandlerRootView style={[styles.map, style]}>
      <MapDrawing cameraStore={cameraStore}>
        <TileLayer />
        {children}
      </MapDrawing>
      <GestureDetector gesture={gesture} touchAction={isInScrollView ? 'pan-y' : 'none'}>
        <View ref={surfaceRef} testID="map-surface" aria-label={label} style={styles.surface} {...SURFACE_PROPS} />
      </GestureDetector>
      <ScaleBar cameraStore={cameraStore} />
      {overlay}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 220, overflow: 'hidden' },
  surface: { ...StyleSheet.absoluteFillObject, outlineOffset: -3 },
});
