import { getPointPeriodStart, listMapPoints, selectRecentlyInspected } from '@zafral/domain/layers/mapPoints.js';
import { useMemo, useState } from 'react';
import { usePreferences } from '../../../services/preferences/hooks.js';
import { useRecordQuery } from '../../../services/records/hooks.js';
import { POINT_STYLES } from '../../../styles/mapColors.js';
import { useHeldValue } from '../../ui/useHeldValue.js';

// History is stored by field, so this bounds the partitions that one view reads.
const MAX_DETAILED_FIELD_COUNT = 60;

/** Keeps the previous result while the query of a new view loads, so that points do not flicker after a pan. */
function useViewQuery(typeName, query) {
  const result = useRecordQuery(typeName, query);
  return useHeldValue(result, result.isLoading);
}

/**
 * The recent inspections and photos of `fields` as map points. Each field's last inspection comes from its summary.
 * The rest are read only for the fields passed to `setVisibleFields`, and only when those are few (`isDetailed`).
 */
export function useMapPoints(fields, today, timeZone) {
  const { showsMapPoints: isShown, setShowsMapPoints } = usePreferences();
  const [visibleFields, setVisibleFields] = useState([]);
  const from = getPointPeriodStart(today, timeZone);
  const fieldIds = selectRecentlyInspected(visibleFields, from).map(({ id }) => id);
  const isDetailed = fieldIds.length <= MAX_DETAILED_FIELD_COUNT;
  const query = isShown && isDetailed && fieldIds.length > 0 ? { where: { fieldId: fieldIds }, from } : null;
  const inspections = useViewQuery('inspection', query);
  const photos = useViewQuery('photo', query);

  const points = useMemo(() => {
    if (!isShown) return undefined;
    const records = {
      fields: selectRecentlyInspected(fields, from),
      inspections: inspections.records,
      photos: photos.records,
    };
    return listMapPoints(records).map((point) => ({ ...point, ...POINT_STYLES[point.kind] }));
  }, [fields, from, inspections.records, isShown, photos.records]);

  return {
    points,
    isShown,
    isDetailed,
    error: inspections.error ?? photos.error,
    setVisibleFields,
    togglePoints: () => setShowsMapPoints(!isShown),
  };
}
