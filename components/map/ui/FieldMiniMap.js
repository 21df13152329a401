import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecords } from '../../../services/records/hooks.js';
import { useStyles } from '../../../services/theme/index.js';
import { FIELD_STATUS_COLORS } from '../../../styles/mapColors.js';
import { useMapCamera } from '../hooks/useMapCamera.js';
import { useMapLocation } from '../hooks/useMapLocation.js';
import { getFieldShape } from '../rendering/fieldShapes.js';
import { FieldLayer } from './FieldLayer.js';
import { GridLayer } from './GridLayer.js';
import { MapDrawing } from './MapDrawing.js';
import { PointLayer, PositionLayer } from './markerLayers.js';
import { ScaleBar } from './ScaleBar.js';

// The bottom padding holds the scale bar.
const PADDING = { top: 28, right: 28, bottom: 36, left: 28 };

/** A static map of `field` among its neighbours, with the GPS position and optional `points` (`{position, color}`). */
export function FieldMiniMap({ field, color = FIELD_STATUS_COLORS.active, points, style }) {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  const cameraStore = useMapCamera(getFieldShape(field).box, PADDING);
  const { fix } = useMapLocation();
  const farmFields = useRecords('field', { farmId: field.farmId });
  const neighbors = useMemo(() => farmFields.filter(({ id }) => id !== field.id), [farmFields, field.id]);
  const subjectFields = useMemo(() => [field], [field]);
  const getFillColor = useCallback(() => color, [color]);

  return (
    <View accessible role="img" aria-label={t('fieldMap', { name: field.name })} style={[styles.card, style]}>
      <MapDrawing cameraStore={cameraStore} overscan={0}>
        <GridLayer />
        <FieldLayer fields={neighbors} labelBottomInsetPx={PADDING.bottom} />
        <FieldLayer fields={subjectFields} getFillColor={getFillColor} hasLabels={false} />
        {points && <PointLayer points={points} />}
        {fix && <PositionLayer fix={fix} />}
      </MapDrawing>
      <ScaleBar cameraStore={cameraStore} />
    </View>
  );
}

const createStyles = ({ colors, radius }) => ({
  card: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radius.feature,
    borderWidth: 1,
    borderColor: colors.separator,
  },
});
