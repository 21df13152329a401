import { proposeRatoon } from '@zafral/domain/fields/baseline.js';
import { useState } from 'react';

const UNCUT_CYCLE = { lastCutDate: null, ratoon: 0 };

/** Keeps the ratoon of `form` in step with its dates until the user sets the ratoon. */
export function useRatoonProposal(form) {
  const [proposedRatoon, setProposedRatoon] = useState(null);
  const [isOverridden, setIsOverridden] = useState(false);
  const { lastCutDate, ratoon } = form.openedRecord ?? UNCUT_CYCLE;

  function handleDateChange() {
    const values = form.getValues();
    if (isOverridden || values.ratoon !== (proposedRatoon ?? ratoon)) return;
    const nextRatoon = proposeRatoon({ plantingDate: values.plantingDate, lastCutDate, ratoon }, values.lastCutDate);
    form.setValue('ratoon', nextRatoon);
    setProposedRatoon(nextRatoon > ratoon ? nextRatoon : null);
  }

  return {
    proposedRatoon: isOverridden ? null : proposedRatoon,
    handleDateChange,
    handleRatoonChange: () => setIsOverridden(true),
  };
}
