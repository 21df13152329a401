import { findGeometryDefect } from '@zafral/domain/geometry/boundary.js';
import { isFarFromFarm } from '@zafral/domain/geometry/distance.js';
import { getRings } from '@zafral/domain/geometry/rings.js';
import { useMemo, useState } from 'react';
import { useMapCamera } from '../../map/hooks/useMapCamera.js';
import { useMapLocation } from '../../map/hooks/useMapLocation.js';
import { computeFieldsBox } from '../../map/rendering/fieldShapes.js';
import { createWorldBox, mergeWorldBoxes } from '../../map/rendering/mercator.js';
import { setRing } from '../drawing/ringPaths.js';
import { useBoundaryWalk } from './useBoundaryWalk.js';
import { useDrawingGestures } from './useDrawingGestures.js';
import { useRingEditor } from './useRingEditor.js';

// Clears the area panel, the buttons, the scale bar and the edge lengths.
const FIT_PADDING = { top: 96, right: 84, bottom: 60, left: 52 };
const VERTEX_MARGIN_M = 15;
const EMPTY_FARM_RADIUS_M = 120;
const LOCATED_METERS_PER_PIXEL = 1;

const computeVerticesBox = (positions) =>
  mergeWorldBoxes(positions.map((position) => createWorldBox(position, VERTEX_MARGIN_M)));

/** Combines the camera, the ring editor and the drawing tools. `tool` is 'tap', 'crosshair' or 'walk'. */
export function useBoundaryEditor({ geometry, onChange, farm, plotId, neighbors }) {
  const [tool, setTool] = useState('tap');
  const [isGridSnapOn, setIsGridSnapOn] = useState(false);
  const gridOrigin = [farm.centerLng, farm.centerLat];

  const computeContentBox = () =>
    computeVerticesBox(getRings(geometry).flat()) ??
    computeFieldsBox(neighbors.filter((field) => field.plotId === plotId)) ??
    createWorldBox(gridOrigin, EMPTY_FARM_RADIUS_M);
  const [initialBox] = useState(computeContentBox);
  const cameraStore = useMapCamera(initialBox, FIT_PADDING);
  const location = useMapLocation((position) => cameraStore.centerOn(position, LOCATED_METERS_PER_PIXEL));

  const editor = useRingEditor(geometry, (nextGeometry) => {
    cameraStore.hold();
    onChange(nextGeometry);
  });
  const snapOptions = { neighbors, gridOrigin, isGridSnapOn };
  const gestures = useDrawingGestures({ editor, cameraStore, snapOptions, canTapAppend: tool === 'tap' });
  const walk = useBoundaryWalk({ editor, cameraStore, location });
  const defect = useMemo(() => findGeometryDefect(geometry), [geometry]);
  const isFar = useMemo(() => isFarFromFarm(geometry, farm), [geometry, farm]);

  /** Puts `positions` in place of the selected vertex, or after the last one when none is selected. */
  function placeVertices(positions) {
    if (editor.selectedIndex === null) editor.appendVertices(positions);
    else editor.spliceVertices(editor.selectedIndex, 1, positions);
  }

  return {
    tool,
    editor,
    walk,
    cameraStore,
    location,
    snapOptions,
    defect,
    isFar,
    isDragging: Boolean(gestures.draggedRing),
    displayedGeometry: gestures.draggedRing
      ? setRing(geometry, editor.activeRing.path, gestures.draggedRing)
      : geometry,
    beginDrag: walk.isRecording ? undefined : gestures.beginDrag,
    handleTap(pixel) {
      cameraStore.hold();
      gestures.handleTap(pixel);
    },
    fitContent: () => cameraStore.fitBox(computeContentBox()),
    toggleGridSnap: () => setIsGridSnapOn(!isGridSnapOn),
    toggleTool(nextTool) {
      walk.stop();
      setTool(tool === nextTool ? 'tap' : nextTool);
    },
    placeAtCrosshair: () => placeVertices([gestures.getCrosshairPosition()]),
    placeTypedVertices(positions) {
      placeVertices(positions);
      const keptPositions = editor.ring.filter((_, index) => index !== editor.selectedIndex);
      cameraStore.fitBox(computeVerticesBox([...keptPositions, ...positions]));
    },
    selectNextVertex() {
      const index = ((editor.selectedIndex ?? -1) + 1) % editor.ring.length;
      editor.selectVertex(index);
      cameraStore.centerOn(editor.ring[index]);
    },
    showDefect() {
      editor.selectRing(defect.path);
      if (defect.position) cameraStore.centerOn(defect.position, LOCATED_METERS_PER_PIXEL);
    },
  };
}
