import { formatCoordinates, parseCoordinatesInput } from '@zafral/domain/input/parseCoordinatesInput.js';
import { getTimezone } from 'countries-and-timezones';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { useStyles } from '../../../services/theme/index.js';
import { useMapCamera } from '../../map/hooks/useMapCamera.js';
import { useMapColors } from '../../map/hooks/useMapColors.js';
import { useMapLocation } from '../../map/hooks/useMapLocation.js';
import { computeFieldsBox } from '../../map/rendering/fieldShapes.js';
import { createWorldBox, mergeWorldBoxes } from '../../map/rendering/mercator.js';
import { formatPixel } from '../../map/rendering/pixels.js';
import { FieldLayer } from '../../map/ui/FieldLayer.js';
import { GridLayer } from '../../map/ui/GridLayer.js';
import { InteractiveMap } from '../../map/ui/InteractiveMap.js';
import { MapControls } from '../../map/ui/MapControls.js';
import { useDrawnViewport } from '../../map/ui/MapDrawing.js';
import { PositionLayer } from '../../map/ui/markerLayers.js';
import { Button, Column, TextField } from '../../ui/index.js';

const CONTINENT_RADIUS_M = 2_000_000;
// Wide enough to show a coast or a border, by which the user sees a wrong sign or swapped coordinates.
const REGION_RADIUS_M = 120_000;
const REGION_METERS_PER_PIXEL = 1000;
const CANE_BELT_LATITUDE = 8;
const MINUTES_PER_DEGREE = 4;

function computeInitialBox({ center, fields, timeZone }) {
  if (fields.length > 0)
    return mergeWorldBoxes([computeFieldsBox(fields), ...(center ? [createWorldBox(center)] : [])]);
  if (center) return createWorldBox(center, REGION_RADIUS_M);
  const zoneLongitude = (getTimezone(timeZone)?.utcOffset ?? 0) / MINUTES_PER_DEGREE;
  return createWorldBox([zoneLongitude, CANE_BELT_LATITUDE], CONTINENT_RADIUS_M);
}

function CenterPin({ position }) {
  const viewport = useDrawnViewport();
  const colors = useMapColors();
  return (
    <G transform={`translate(${formatPixel(...viewport.toPixel(position))})`}>
      <Path
        d="M0 0C-4 -8 -13 -14 -13 -23A13 13 0 0 1 13 -23C13 -14 4 -8 0 0Z"
        fill={colors.draftOutline}
        stroke={colors.handle}
        strokeWidth={2}
      />
      <Circle cy={-23} r={4.5} fill={colors.handle} />
    </G>
  );
}

/** An input whose `value` is coordinates as text, which a tap on the map or the GPS fills in. */
export function CenterPicker({ value, onChange, error, fields, timeZone }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const { position: center } = parseCoordinatesInput(value);
  const [initialBox] = useState(() => computeInitialBox({ center, fields, timeZone }));
  const cameraStore = useMapCamera(initialBox);

  function handleChange(text) {
    onChange(text);
    const { position } = parseCoordinatesInput(text);
    if (position) cameraStore.centerOn(position, REGION_METERS_PER_PIXEL);
  }

  const setCenter = (position) => handleChange(formatCoordinates(position));
  const location = useMapLocation(setCenter);
  const isReinterpreted = center && formatCoordinates(center) !== value.trim();

  return (
    <Column>
      <InteractiveMap
        cameraStore={cameraStore}
        label={t('farm.centerMap')}
        onTap={(pixel) => setCenter(cameraStore.getViewport().toPosition(pixel))}
        overlay={<MapControls cameraStore={cameraStore} />}
        style={styles.map}
      >
        <GridLayer />
        <FieldLayer fields={fields} />
        {location.fix && <PositionLayer fix={location.fix} />}
        {center && <CenterPin position={center} />}
      </InteractiveMap>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('farm.useMyPosition')}
        loading={location.isLocating}
        onPress={location.locateUser}
      />
      <TextField
        label={t('farm.coordinates')}
        hint={
          isReinterpreted ? t('common:input.readAs', { value: formatCoordinates(center) }) : t('farm.coordinatesHint')
        }
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChange={handleChange}
        error={error}
      />
    </Column>
  );
}

const createStyles = ({ radius }) => ({ map: { height: 260, borderRadius: radius.input } });
