const getOwnLabel = (layerClass, t, layerName) =>
  t(`layers:${layerName}.${layerClass.key}`, { grade: layerClass.grade });

/** Labels a range with the layer's `first`, `middle` or `last` text. `max` is the last whole number in the range. */
function getRangeLabel(layerClass, t, layerName) {
  const { min, limit } = layerClass;
  if (min === undefined) return getOwnLabel(layerClass, t, layerName);
  if (limit === null) return t(`layers:${layerName}.last`, { min });
  return t(`layers:${layerName}.${min === 0 ? 'first' : 'middle'}`, { min, limit, max: limit - 1 });
}

const createVocabularyLabeler = (enumName) => (layerClass, t, layerName) =>
  layerClass.key === 'none' ? getOwnLabel(layerClass, t, layerName) : t(`vocabulary:${enumName}.${layerClass.key}`);

const LAYER_APPEARANCE = {
  status: { icon: 'layers-outline', getLabel: createVocabularyLabeler('fieldStatus') },
  stage: { icon: 'sprout', getLabel: createVocabularyLabeler('stage') },
  variety: { icon: 'dna', getLabel: (layerClass, ...rest) => layerClass.name ?? getOwnLabel(layerClass, ...rest) },
  ratoon: { icon: 'autorenew', getLabel: getRangeLabel },
  inspectionAge: { icon: 'clipboard-clock-outline', getLabel: getRangeLabel },
  candelilla: { icon: 'bug', getLabel: getRangeLabel },
  irrigation: { icon: 'water-alert', getLabel: createVocabularyLabeler('priority') },
  lastYield: { icon: 'scale', getLabel: getRangeLabel },
  harvestProgress: { icon: 'truck-outline', getLabel: getOwnLabel },
};

export const getLayerIcon = (layerName) => LAYER_APPEARANCE[layerName].icon;

export const getClassLabel = (layerName, layerClass, t) =>
  LAYER_APPEARANCE[layerName].getLabel(layerClass, t, layerName);
