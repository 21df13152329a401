import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentFieldTitle, useCurrentField } from '../../fieldPicker/index.js';
import { Banner } from '../../ui/index.js';

/** Calls `onLocate(field)` once with the field where the user stands, and names it while it is among `chosenFields`. */
export function CurrentFieldNote({ farmId, chosenFields, onLocate }) {
  const { t } = useTranslation('inspections');
  const { field } = useCurrentField({ farmId, shouldPrompt: false });
  const hasLocatedRef = useRef(false);

  useEffect(() => {
    if (!field || hasLocatedRef.current) return;
    hasLocatedRef.current = true;
    onLocate(field);
  }, [field, onLocate]);

  if (!chosenFields.includes(field)) return null;
  return <Banner tone="success" icon="crosshairs-gps" title={getCurrentFieldTitle(field, t)} />;
}
