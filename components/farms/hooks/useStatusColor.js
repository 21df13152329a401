import { getFieldStatus } from '@zafral/domain/fields/cropCycle.js';
import { useCallback } from 'react';
import { FIELD_STATUS_COLORS } from '../../../styles/mapColors.js';

export const useStatusColor = (today) =>
  useCallback((field) => FIELD_STATUS_COLORS[getFieldStatus(field, today)], [today]);
