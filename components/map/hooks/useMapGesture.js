import { useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from './useStableCallback.js';

const TOUCH_SLOP_PX = 8;

function computeTouchCenter(touches) {
  return ['x', 'y'].map((axis) => touches.reduce((sum, touch) => sum + touch[axis], 0) / touches.length);
}

/**
 * The handlers share mutable state, so they are defined apart from the gesture builders: the worklets Babel plugin
 * gives each callback that is written inside a builder chain its own copy of the variables that it captures.
 */
function createGestureHandlers(cameraStore, beginDrag) {
  let drag = null;
  let pinchFocus;
  return {
    beginPan({ x, y }) {
      drag = beginDrag([x, y]);
    },
    updatePan({ x, y, changeX, changeY, numberOfPointers }) {
      if (drag && numberOfPointers > 1) {
        drag.end(false);
        drag = null;
      }
      if (drag) drag.move([x, y]);
      else cameraStore.panBy([changeX, changeY]);
    },
    endPan(_event, isCompleted) {
      drag?.end(isCompleted);
      cameraStore.redraw();
    },
    trackPinchFocus({ allTouches }) {
      pinchFocus = allTouches.length > 0 ? computeTouchCenter(allTouches) : undefined;
    },
    updatePinch: ({ scaleChange }) => cameraStore.zoomBy(scaleChange, { focus: pinchFocus }),
  };
}

function createMapGesture({ cameraStore, isInScrollView, onTap, beginDrag }) {
  const handlers = createGestureHandlers(cameraStore, beginDrag);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(handlers.beginPan)
    .onChange(handlers.updatePan)
    .onEnd(handlers.endPan);
  // Vertical swipes belong to the enclosing scroll view. In a browser, touch-action has that effect.
  if (isInScrollView && Platform.OS !== 'web') {
    pan.activeOffsetX([-TOUCH_SLOP_PX, TOUCH_SLOP_PX]).failOffsetY([-TOUCH_SLOP_PX, TOUCH_SLOP_PX]);
  } else {
    pan.minDistance(TOUCH_SLOP_PX);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(handlers.trackPinchFocus)
    .onChange(handlers.updatePinch)
    .onEnd(cameraStore.redraw);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP_PX)
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted) onTap([x, y]);
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/**
 * Returns the pan, pinch and tap gesture of a map. `beginDrag(pixel)` may claim a touch for something on the map by
 * returning `{move(pixel), end(isCompleted)}`; the map then stays still.
 */
export function useMapGesture({ cameraStore, isInScrollView, ...handlers }) {
  const onTap = useStableCallback(handlers.onTap);
  const beginDrag = useStableCallback(handlers.beginDrag);
  return useMemo(
    () => createMapGesture({ cameraStore, isInScrollView, onTap, beginDrag }),
    [cameraStore, isInScrollView, onTap, beginDrag],
  );
}
