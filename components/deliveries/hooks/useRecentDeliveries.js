import { findRecentStartDate } from '@zafral/domain/harvest/deliveryEntry.js';
import { sumDeliveryDays } from '@zafral/domain/harvest/frontProgress.js';
import { useState } from 'react';
import { useRecordQuery, useRecordStore } from '../../../services/records/hooks.js';

const RECENT_DELIVERY_COUNT = 30;

/** Queries the latest deliveries of `front`. The range is fixed on mount, so a save never reloads the form. */
export function useRecentDeliveries({ id, farmId }) {
  const store = useRecordStore();
  const [from] = useState(() => {
    const days = sumDeliveryDays(store.getRecords('field', { farmId }), ({ frontId }) => frontId === id);
    return findRecentStartDate(days, RECENT_DELIVERY_COUNT);
  });
  return useRecordQuery('delivery', { where: { frontId: id }, from });
}
