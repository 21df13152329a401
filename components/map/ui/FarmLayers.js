import { useEffect, useMemo } from 'react';
import { createViewport } from '../rendering/camera.js';
import { selectDrawnFields } from '../rendering/fieldShapes.js';
import { FieldLayer } from './FieldLayer.js';
import { GridLayer } from './GridLayer.js';
import { useDrawnViewport } from './MapDrawing.js';
import { PointLayer } from './markerLayers.js';

/** The grid, fields and points of a FarmMap, which documents the props. */
export function FarmLayers({ fields, getFillColor, highlightedFields, center, points, onVisibleFieldsChange }) {
  const viewport = useDrawnViewport();
  const mutedFields = useMemo(() => {
    const highlighted = new Set(highlightedFields);
    return highlightedFields && fields.filter((field) => !highlighted.has(field));
  }, [fields, highlightedFields]);

  useEffect(() => {
    onVisibleFieldsChange?.(selectDrawnFields(fields, createViewport(viewport.camera, viewport)));
  }, [fields, onVisibleFieldsChange, viewport]);

  return (
    <>
      <GridLayer origin={center} />
      {mutedFields && <FieldLayer fields={mutedFields} hasLabels={false} />}
      <FieldLayer
        fields={highlightedFields ?? fields}
        getFillColor={getFillColor}
        points={points}
        isEmphasized={Boolean(mutedFields)}
      />
      {points && <PointLayer points={points} />}
    </>
  );
}
