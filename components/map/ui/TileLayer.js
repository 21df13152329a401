import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { useToast } from '../../ui/index.js';
import { useMapColors } from '../hooks/useMapColors.js';
import { listDrawnTiles, MIN_TILE_METERS_PER_PIXEL, TILE_EXTENT } from '../tiles/tileGrid.js';
import { useDrawnViewport } from './MapDrawing.js';

/** Loads the bundled tiles the first time that `isNeeded` is true. A failed load is retried the next time. */
function useWorldTiles(isNeeded) {
  const { t } = useTranslation('map');
  const showToast = useToast();
  const [tileSource, setTileSource] = useState(null);
  useEffect(() => {
    if (!isNeeded) return;
    import('../tiles/worldTiles.js').then(
      ({ worldTiles }) => setTileSource(worldTiles),
      () => showToast(t('tilesFailed'), { tone: 'warning' }),
    );
  }, [isNeeded, showToast, t]);
  return isNeeded ? tileSource : null;
}

/** Coasts, lakes, rivers and borders, at the scales of a region and smaller. */
export const TileLayer = memo(function TileLayer() {
  const viewport = useDrawnViewport();
  const colors = useMapColors();
  const tileSource = useWorldTiles(viewport.metersPerPixel >= MIN_TILE_METERS_PER_PIXEL);
  if (!tileSource) return null;

  const { left, top, right, bottom } = viewport.drawnArea;
  const tiles = listDrawnTiles(viewport).map((tile) => ({ ...tile, paths: tileSource.getTile(tile) }));
  const layers = [
    { name: 'land', fill: colors.land },
    { name: 'rivers', stroke: colors.water, widthPx: 1.2 },
    { name: 'lakes', fill: colors.water },
    { name: 'stateBorders', stroke: colors.gridMajor },
    { name: 'countryBorders', stroke: colors.border },
  ];
  return (
    <>
      <Rect x={left} y={top} width={right - left} height={bottom - top} fill={colors.water} />
      {layers.map(({ name, fill = 'none', stroke, widthPx = 1 }) => (
        <G key={name} testID={`map-tiles-${name}`} fill={fill} stroke={stroke} strokeLinejoin="round">
          {tiles
            .filter(({ paths }) => paths[name])
            .map((tile) => (
              <Path
                key={`${tile.left} ${tile.top}`}
                d={tile.paths[name]}
                transform={`translate(${tile.left} ${tile.top}) scale(${tile.size / TILE_EXTENT})`}
                strokeWidth={(widthPx * TILE_EXTENT) / tile.size}
              />
            ))}
        </G>
      ))}
    </>
  );
});
