import { createStore } from 'zustand/vanilla';
import { centerCamera, createViewport, fitCamera, OVERSCAN, panCamera, zoomCamera } from './camera.js';

// Keeps fitted content clear of the buttons on the right and the scale bar at the bottom.
const FIT_PADDING = { top: 24, right: 68, bottom: 44, left: 20 };
const MAX_UNDRAWN_ZOOM_FACTOR = 2;

function isDrawingStale(drawnCamera, camera) {
  const offsetPx = Math.max(Math.abs(camera.x - drawnCamera.x), Math.abs(camera.y - drawnCamera.y)) * camera.scale;
  const zoomFactor = Math.max(camera.scale / drawnCamera.scale, drawnCamera.scale / camera.scale);
  return offsetPx > OVERSCAN || zoomFactor > MAX_UNDRAWN_ZOOM_FACTOR;
}

/**
 * Creates the state of one map. `camera` follows a gesture frame by frame and moves the drawing with a transform.
 * The layers render for `drawnCamera`, which catches up when the gesture ends or leaves the drawn area.
 */
export function createCameraStore(initialBox, padding = FIT_PADDING) {
  const store = createStore(() => ({ size: null, camera: null, drawnCamera: null, isZooming: false }));
  const { getState, setState } = store;
  let contentBox = initialBox;
  let isFitted = true;

  function fitBox(box = contentBox) {
    contentBox = box;
    isFitted = true;
    const { size } = getState();
    const camera = size && fitCamera(box, size, padding);
    setState({ camera, drawnCamera: camera });
  }

  function moveCamera(computeCamera, { shouldRedraw = false } = {}) {
    const state = getState();
    if (!state.camera) return;
    isFitted = false;
    const camera = computeCamera(state);
    setState({
      camera,
      drawnCamera: shouldRedraw || isDrawingStale(state.drawnCamera, camera) ? camera : state.drawnCamera,
      isZooming: !shouldRedraw && (state.isZooming || camera.scale !== state.camera.scale),
    });
  }

  return {
    ...store,
    fitBox,
    /** Fits `box` only if the camera has not been moved or held since the last fit. */
    followContent: (box) => isFitted && fitBox(box),
    /** Stops refitting on changes of size or content. */
    hold() {
      isFitted = false;
    },
    /** Keeps the top left corner fixed, so that a panel that opens below the map moves nothing under a finger. */
    resize(size) {
      const previous = getState();
      if (size.width === 0 || size.height === 0) return;
      const camera =
        isFitted || !previous.camera
          ? fitCamera(contentBox, size, padding)
          : panCamera(previous.camera, [
              (previous.size.width - size.width) / 2,
              (previous.size.height - size.height) / 2,
            ]);
      setState({ size, camera, drawnCamera: camera });
    },
    panBy: (delta, options) => moveCamera(({ camera }) => panCamera(camera, delta), options),
    zoomBy: (factor, { focus, ...options } = {}) =>
      moveCamera(({ camera, size }) => zoomCamera(camera, size, factor, focus), options),
    centerOn: (position, maxMetersPerPixel) =>
      moveCamera(({ camera }) => centerCamera(camera, position, maxMetersPerPixel), { shouldRedraw: true }),
    redraw: () => setState({ drawnCamera: getState().camera, isZooming: false }),
    /** Returns null until the map has been laid out. */
    getViewport() {
      const { camera, size } = getState();
      return camera && createViewport(camera, size);
    },
  };
}
