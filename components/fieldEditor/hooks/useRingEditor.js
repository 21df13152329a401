import { useState } from 'react';
import { listRings, removeRing, setRing, spliceItems } from '../drawing/ringPaths.js';

const MAX_UNDO_STEP_COUNT = 100;

/** Edits one ring of `geometry` at a time, with a selected vertex and undo. Each edit calls `onChange(geometry)`. */
export function useRingEditor(geometry, onChange) {
  const [activePath, setActivePath] = useState('boundary');
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [history, setHistory] = useState([]);
  const rings = listRings(geometry);
  const activeRing = rings.find(({ path }) => path === activePath) ?? rings[0];
  const { path, ring } = activeRing;

  function selectRing(nextPath) {
    setActivePath(nextPath);
    setSelectedIndex(null);
  }

  function commitGeometry(nextGeometry, nextPath = path) {
    setHistory([...history, { geometry, path }].slice(-MAX_UNDO_STEP_COUNT));
    selectRing(nextPath);
    onChange(nextGeometry);
  }

  const replaceRing = (nextRing) => commitGeometry(setRing(geometry, path, nextRing));

  return {
    rings,
    activeRing,
    ring,
    selectedIndex: ring[selectedIndex] ? selectedIndex : null,
    canUndo: history.length > 0,
    selectRing,
    selectVertex: setSelectedIndex,
    replaceRing,
    appendVertices: (positions) => replaceRing([...ring, ...positions]),
    spliceVertices: (index, removalCount, positions) => replaceRing(spliceItems(ring, index, removalCount, positions)),
    /** `property` is 'additionalOuterRings' or 'innerRings'. */
    addRing(property) {
      const nextPath = `${property}.${geometry[property].length}`;
      commitGeometry(setRing(geometry, nextPath, []), nextPath);
    },
    removeActiveRing: () => commitGeometry(removeRing(geometry, path), 'boundary'),
    undo() {
      setHistory(history.slice(0, -1));
      selectRing(history.at(-1).path);
      onChange(history.at(-1).geometry);
    },
  };
}
