import { useTheme } from '../../../services/theme/index.js';
import { getMapColors } from '../../../styles/mapColors.js';

export const useMapColors = () => getMapColors(useTheme());
