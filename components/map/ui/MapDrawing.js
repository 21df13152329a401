import { createContext, useContext, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import { useCameraTransform } from '../hooks/useCameraTransform.js';
import { useMapColors } from '../hooks/useMapColors.js';
import { createViewport, OVERSCAN } from '../rendering/camera.js';

const ViewportContext = createContext(null);

/** Returns the viewport that a layer inside MapDrawing draws for. */
export const useDrawnViewport = () => useContext(ViewportContext);

/** Moves the drawing with the camera between redraws. */
function CameraTransform({ cameraStore, drawnCamera, overscan, children }) {
  const viewRef = useCameraTransform(cameraStore, drawnCamera);
  return (
    <View ref={viewRef} collapsable={false} style={[styles.layer, { left: -overscan, top: -overscan }]}>
      {children}
    </View>
  );
}

/** Fills its parent with one SVG, in view pixels, whose `children` are the map's layers. */
export function MapDrawing({ cameraStore, overscan = OVERSCAN, children }) {
  const colors = useMapColors();
  const size = useStore(cameraStore, (state) => state.size);
  const drawnCamera = useStore(cameraStore, (state) => state.drawnCamera);
  const viewport = useMemo(() => size && createViewport(drawnCamera, size, overscan), [drawnCamera, size, overscan]);
  const [width, height] = size ? [size.width + 2 * overscan, size.height + 2 * overscan] : [];

  return (
    <View
      aria-hidden
      testID="map-drawing"
      style={[styles.ground, { backgroundColor: colors.land }]}
      onLayout={({ nativeEvent: { layout } }) => cameraStore.resize({ width: layout.width, height: layout.height })}
    >
      {viewport && (
        <CameraTransform cameraStore={cameraStore} drawnCamera={drawnCamera} overscan={overscan}>
          <Svg width={width} height={height} viewBox={`${-overscan} ${-overscan} ${width} ${height}`}>
            <ViewportContext value={viewport}>{children}</ViewportContext>
          </Svg>
        </CameraTransform>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  layer: { position: 'absolute', ...Platform.select({ web: { willChange: 'transform' } }) },
});
