import debounce from 'lodash.debounce';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const WHEEL_PX_PER_DOUBLING = 240;
// Browsers report a touchpad pinch as small wheel steps with the Control key.
const PINCH_PX_PER_DOUBLING = 70;
const WHEEL_LINE_PX = 40;
const WHEEL_IDLE_MS = 140;
const KEY_STEP_PX = 60;
const FINE_KEY_STEP_PX = 4;
const KEY_DIRECTIONS = { ArrowLeft: [1, 0], ArrowRight: [-1, 0], ArrowUp: [0, 1], ArrowDown: [0, -1] };
const KEY_ZOOM_FACTORS = { '+': 2, '=': 2, '-': 0.5 };

/** In a browser, zooms with the wheel and the + and - keys, and pans with the arrow keys, on the view `surfaceRef`. */
export function useWheelAndKeyboard(surfaceRef, cameraStore) {
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const element = surfaceRef.current;
    const scheduleRedraw = debounce(cameraStore.redraw, WHEEL_IDLE_MS);

    function handleWheel(event) {
      event.preventDefault();
      // An enclosing list would read its layout on each wheel event.
      event.stopPropagation();
      const { left, top } = element.getBoundingClientRect();
      const deltaPx = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : WHEEL_LINE_PX);
      const factor = 2 ** (-deltaPx / (event.ctrlKey ? PINCH_PX_PER_DOUBLING : WHEEL_PX_PER_DOUBLING));
      cameraStore.zoomBy(factor, { focus: [event.clientX - left, event.clientY - top] });
      scheduleRedraw();
    }

    function handleKeyDown(event) {
      const direction = KEY_DIRECTIONS[event.key];
      const factor = KEY_ZOOM_FACTORS[event.key];
      if ((!direction && !factor) || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      const stepPx = event.shiftKey ? FINE_KEY_STEP_PX : KEY_STEP_PX;
      if (direction) cameraStore.panBy([direction[0] * stepPx, direction[1] * stepPx]);
      else cameraStore.zoomBy(factor);
      scheduleRedraw();
    }

    element.addEventListener('wheel', handleWheel, { passive: false });
    element.addEventListener('keydown', handleKeyDown);
    return () => {
      scheduleRedraw.cancel();
      element.removeEventListener('wheel', handleWheel);
      element.removeEventListener('keydown', handleKeyDown);
    };
  }, [surfaceRef, cameraStore]);
}
