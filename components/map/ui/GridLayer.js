import { Path } from 'react-native-svg';
import { useMapColors } from '../hooks/useMapColors.js';
import { buildGridPaths, createGrid } from '../rendering/grid.js';
import { useDrawnViewport } from './MapDrawing.js';

export function GridLayer({ origin, isEmphasized = false }) {
  const viewport = useDrawnViewport();
  const colors = useMapColors();
  const grid = createGrid(viewport, origin);
  if (!grid) return null;
  const { minor, major } = buildGridPaths(grid, viewport);
  return (
    <>
      <Path d={minor} fill="none" stroke={isEmphasized ? colors.gridMajor : colors.gridMinor} />
      <Path d={major} fill="none" stroke={isEmphasized ? colors.neighborOutline : colors.gridMajor} />
    </>
  );
}
