import { useState } from 'react';
import { findHandle } from '../drawing/handles.js';
import { spliceItems } from '../drawing/ringPaths.js';
import { snapPixel } from '../drawing/snapping.js';

/** Turns taps and drags on the map into edits. `draggedRing` previews a drag, which is one undo step when it ends. */
export function useDrawingGestures({ editor, cameraStore, snapOptions, canTapAppend }) {
  const [draggedRing, setDraggedRing] = useState(null);
  const getSnappedPosition = (pixel) => snapPixel(pixel, cameraStore.getViewport(), snapOptions);

  function handleTap(pixel) {
    const viewport = cameraStore.getViewport();
    const handle = findHandle(editor.ring, viewport, pixel);
    if (handle?.isMidpoint) editor.spliceVertices(handle.index, 0, [viewport.toPosition(handle.pixel)]);
    if (handle) editor.selectVertex(handle.index);
    else if (editor.selectedIndex !== null) editor.selectVertex(null);
    else if (canTapAppend) editor.appendVertices([getSnappedPosition(pixel)]);
  }

  function beginDrag([startX, startY]) {
    const handle = findHandle(editor.ring, cameraStore.getViewport(), [startX, startY]);
    if (!handle) return null;
    let ring = null;
    return {
      move([x, y]) {
        const position = getSnappedPosition([handle.pixel[0] + x - startX, handle.pixel[1] + y - startY]);
        ring = spliceItems(editor.ring, handle.index, handle.isMidpoint ? 0 : 1, [position]);
        setDraggedRing(ring);
      },
      end(isCompleted) {
        setDraggedRing(null);
        if (isCompleted && ring) editor.replaceRing(ring);
      },
    };
  }

  function getCrosshairPosition() {
    const { width, height } = cameraStore.getViewport();
    return getSnappedPosition([width / 2, height / 2]);
  }

  return { draggedRing, handleTap, beginDrag, getCrosshairPosition };
}
