export { BoundarySketch } from './ui/BoundarySketch.js';
export { FarmMap } from './ui/FarmMap.js';
export { FieldMiniMap } from './ui/FieldMiniMap.js';
export { Swatch, useFormatLegendArea } from './ui/MapLegend.js';
