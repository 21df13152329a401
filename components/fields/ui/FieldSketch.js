import { useMemo } from 'react';
import { useToday } from '../../../services/time/hooks.js';
import { useStatusColor } from '../../farms/hooks/useStatusColor.js';
import { BoundarySketch } from '../../map/index.js';

/** The boundary of one field, in the colour of its status. */
export function FieldSketch({ field, size }) {
  const getFillColor = useStatusColor(useToday(field.timeZone));
  const fields = useMemo(() => [field], [field]);
  return <BoundarySketch fields={fields} size={size} getFillColor={getFillColor} />;
}
