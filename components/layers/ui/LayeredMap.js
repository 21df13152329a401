import { router } from 'expo-router';
import { useMemo } from 'react';
import { useToday } from '../../../services/time/hooks.js';
import { FarmMap } from '../../map/index.js';
import { useMapLayer } from '../hooks/useMapLayer.js';
import { useMapPoints } from '../hooks/useMapPoints.js';
import { LayerPanel } from './LayerPanel.js';

const openField = (field) => router.push(`/fields/${field.id}`);

const openPoint = ({ inspectionId, photoId }) =>
  router.push(`/inspections/${inspectionId}${photoId ? `?photoId=${photoId}` : ''}`);

/** The map of a farm's `fields` with its layer switcher, legend and points. */
export function LayeredMap({ farm, fields, style }) {
  const today = useToday(farm.timeZone);
  const layer = useMapLayer(fields, today);
  const mapPoints = useMapPoints(fields, today, farm.timeZone);
  const center = useMemo(() => [farm.centerLng, farm.centerLat], [farm.centerLat, farm.centerLng]);
  return (
    <FarmMap
      fields={fields}
      center={center}
      getFillColor={layer.getFillColor}
      highlightedFields={layer.highlightedClass?.fields}
      points={mapPoints.points}
      onFieldPress={openField}
      onPointPress={openPoint}
      onVisibleFieldsChange={mapPoints.isShown ? mapPoints.setVisibleFields : undefined}
      footer={fields.length > 0 && <LayerPanel layer={layer} mapPoints={mapPoints} />}
      style={style}
    />
  );
}
