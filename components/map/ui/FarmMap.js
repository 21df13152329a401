import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsDesktop, useStyles, useTheme } from '../../../services/theme/index.js';
import { FullScreenOverlay } from '../../ui/index.js';
import { useMapCamera } from '../hooks/useMapCamera.js';
import { useMapLocation } from '../hooks/useMapLocation.js';
import { computeFieldsBox, findFieldAtPixel } from '../rendering/fieldShapes.js';
import { createWorldBox } from '../rendering/mercator.js';
import { findNearestPixelIndex } from '../rendering/pixels.js';
import { FarmLayers } from './FarmLayers.js';
import { InteractiveMap } from './InteractiveMap.js';
import { MapControls } from './MapControls.js';
import { MapLegend } from './MapLegend.js';
import { PositionLayer } from './markerLayers.js';

const EMPTY_FARM_RADIUS_M = 500;
const LOCATED_METERS_PER_PIXEL = 4;
const POINT_TAP_RADIUS_PX = 14;

function FarmMapContent({
  legend,
  footer,
  onFieldPress,
  onPointPress,
  isFullScreen,
  isCovered,
  onToggleFullScreen,
  ...layerProps
}) {
  const { fields, center, points } = layerProps;
  const styles = useStyles(createStyles);
  const { t } = useTranslation('map');
  const isDesktop = useIsDesktop();
  const fieldsBox = useMemo(() => computeFieldsBox(fields), [fields]);
  const contentBox = fieldsBox ?? createWorldBox(center, EMPTY_FARM_RADIUS_M);
  const cameraStore = useMapCamera(contentBox);
  const location = useMapLocation((position) => cameraStore.centerOn(position, LOCATED_METERS_PER_PIXEL));

  function handleTap(pixel) {
    const viewport = cameraStore.getViewport();
    const pointPixels = points && onPointPress ? points.map(({ position }) => viewport.toPixel(position)) : [];
    const point = points?.[findNearestPixelIndex(pointPixels, pixel, POINT_TAP_RADIUS_PX)];
    const field = onFieldPress && findFieldAtPixel(fields, viewport, pixel);
    if ((point || field) && isFullScreen) onToggleFullScreen();
    if (point) onPointPress(point);
    else if (field) onFieldPress(field);
  }

  const fullScreenButton = {
    icon: isFullScreen ? 'close' : 'arrow-expand',
    label: t(isFullScreen ? 'controls.exitFullScreen' : 'controls.enterFullScreen'),
    onPress: onToggleFullScreen,
  };
  return (
    <>
      <InteractiveMap
        cameraStore={cameraStore}
        label={t('farmMap', { count: fields.length })}
        isInScrollView={!isFullScreen}
        onTap={handleTap}
        style={!isFullScreen && styles.inlineMap}
        overlay={
          <MapControls
            cameraStore={cameraStore}
            location={location}
            leadingButton={fullScreenButton}
            hasZoomButtons={isFullScreen || isDesktop}
            onFit={() => cameraStore.fitBox(contentBox)}
          />
        }
      >
        {!isCovered && <FarmLayers {...layerProps} />}
        {location.fix && <PositionLayer fix={location.fix} />}
      </InteractiveMap>
      {legend?.length > 0 && <MapLegend entries={legend} />}
      {footer}
    </>
  );
}

/**
 * The interactive map of `fields` on a card, with its legend. `style` may set its height, or `flex: 1`.
 *
 * @param {object} props
 * @param {Function} props.getFillColor `(field) => '#RRGGBB'`. Memoise it: a new function redraws every field.
 * @param {number[]} props.center The farm's [lng, lat]: the origin of the grid, and the view when `fields` is empty.
 * @param {object[]} [props.legend] The entries of MapLegend.
 * @param {object} [props.footer] An element under the map, shown in full screen too.
 * @param {object[]} [props.highlightedFields] The members of `fields` that keep their colour; the rest are muted.
 * @param {object[]} [props.points] `{position, color, shape}` markers; a tapped one is passed to `onPointPress`.
 * @param {Function} [props.onVisibleFieldsChange] Receives the fields in view after each redraw. Memoise it.
 */
export function FarmMap({ style, ...contentProps }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const exitFullScreen = () => setIsFullScreen(false);
  return (
    <View style={[styles.card, style]}>
      <FarmMapContent {...contentProps} isCovered={isFullScreen} onToggleFullScreen={() => setIsFullScreen(true)} />
      {isFullScreen && (
        <FullScreenOverlay label={t('controls.enterFullScreen')} backgroundColor={colors.card} onClose={exitFullScreen}>
          <FarmMapContent {...contentProps} isFullScreen onToggleFullScreen={exitFullScreen} />
        </FullScreenOverlay>
      )}
    </View>
  );
}

const createStyles = ({ colors, radius }) => ({
  card: {
    minHeight: 300,
    overflow: 'hidden',
    borderRadius: radius.feature,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  inlineMap: { flexBasis: 280, flexShrink: 1 },
});
