import { classifyFields, LAYER_NAMES } from '@zafral/domain/layers/mapLayers.js';
import { useMemo, useState } from 'react';
import { useSession } from '../../../services/auth/hooks.js';
import { usePreferences } from '../../../services/preferences/hooks.js';
import { LAYER_COLORS } from '../../../styles/mapColors.js';

/** The device's chosen layer over `fields`: its non-empty classes, their colours, and the highlighted class. */
export function useMapLayer(fields, today) {
  const { mapLayerName, setMapLayerName } = usePreferences();
  const { inspectionGapDays } = useSession().organization;
  const name = LAYER_NAMES.includes(mapLayerName) ? mapLayerName : LAYER_NAMES[0];
  const [highlightedKey, setHighlightedKey] = useState(null);

  const classes = useMemo(
    () =>
      classifyFields(name, fields, { today, inspectionGapDays })
        .filter((layerClass) => layerClass.fields.length > 0)
        .map((layerClass) => ({ ...layerClass, color: LAYER_COLORS[name][layerClass.key] })),
    [fields, inspectionGapDays, name, today],
  );
  const getFillColor = useMemo(() => {
    const colorsByField = new Map(
      classes.flatMap((layerClass) => layerClass.fields.map((field) => [field, layerClass.color])),
    );
    return (field) => colorsByField.get(field);
  }, [classes]);

  return {
    name,
    classes,
    getFillColor,
    highlightedClass: classes.find(({ key }) => key === highlightedKey),
    toggleHighlight: (key) => setHighlightedKey(key === highlightedKey ? null : key),
    selectLayer(layerName) {
      setHighlightedKey(null);
      setMapLayerName(layerName);
    },
  };
}
