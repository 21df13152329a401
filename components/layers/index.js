export { CandelillaTrend } from './ui/CandelillaTrend.js';
export { LayeredMap } from './ui/LayeredMap.js';
