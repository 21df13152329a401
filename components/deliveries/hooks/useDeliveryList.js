import { findRecentStartDate, sortNewestFirst } from '@zafral/domain/harvest/deliveryEntry.js';
import { normalizeSearchText } from '@zafral/domain/text.js';
import { useMemo, useState } from 'react';
import { useRecordQuery } from '../../../services/records/hooks.js';

const PAGE_DELIVERY_COUNT = 50;

/**
 * The latest deliveries of `front`, or all those that match the search, as `{id, delivery}`. The first of each day also
 * has `day`: its entry of `days`, or just its date. Nothing is read unless `isEnabled`. With `isSorted`, all are read,
 * since any of them can come first.
 */
export function useDeliveryList(front, days, { isEnabled, isSorted }) {
  const [minimumCount, setMinimumCount] = useState(PAGE_DELIVERY_COUNT);
  const [searchText, setSearchText] = useState('');
  const searchKey = normalizeSearchText(searchText);
  const from = searchKey || isSorted ? null : findRecentStartDate(days, minimumCount);
  const query = useRecordQuery('delivery', isEnabled ? { where: { frontId: front.id }, from } : null);
  // The shown rows stay while a longer range loads, so that the list keeps its scroll position.
  const [deliveries, setDeliveries] = useState(query.records);
  if (!query.isLoading && query.records !== deliveries) setDeliveries(query.records);

  const rows = useMemo(() => {
    const isMatch = ({ ticket, truck }) => normalizeSearchText(`${ticket} ${truck}`).includes(searchKey);
    const getDay = (date) => (!searchKey && days.findLast((day) => day.date === date)) || { date };
    return sortNewestFirst(searchKey ? deliveries.filter(isMatch) : deliveries).map((delivery, index, sorted) => ({
      id: delivery.id,
      delivery,
      day: delivery.day === sorted[index - 1]?.day ? null : getDay(delivery.day),
    }));
  }, [days, deliveries, searchKey]);

  return {
    rows,
    isLoading: query.isLoading,
    error: query.error,
    searchText,
    setSearchText,
    loadEarlier: from && (() => setMinimumCount(deliveries.length + PAGE_DELIVERY_COUNT)),
  };
}
