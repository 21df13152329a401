import debounce from 'lodash.debounce';
import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { RecordsContext } from '../../services/records/RecordsProvider.js';

const DEBOUNCE_MS = 300;
const MAX_WAIT_MS = 1500;

/** Mirrors the values of `form` in the store's draft `draftKey`, together with the `record` they were opened on. */
export function useFormDraft({ form, draftKey, defaultValues, record }) {
  // Signed-out forms have no RecordsProvider, and no draftKey.
  const drafts = useContext(RecordsContext)?.store.drafts;
  const { getValues, reset, watch } = form;
  const [status, setStatus] = useState(draftKey ? 'loading' : 'new');
  const [openedRecord, setOpenedRecord] = useState(record);
  const [draftError, setDraftError] = useState(null);

  const writeDraft = useMemo(
    () =>
      debounce(
        (draft) =>
          (draft ? drafts.set(draftKey, draft) : drafts.remove(draftKey)).then(
            () => setDraftError(null),
            setDraftError,
          ),
        DEBOUNCE_MS,
        { maxWait: MAX_WAIT_MS },
      ),
    [drafts, draftKey],
  );

  useEffect(() => {
    if (!draftKey) return undefined;
    let isCurrent = true;
    function restoreDraft(draft) {
      if (!isCurrent) return;
      if (draft) reset({ ...getValues(), ...draft.values }, { keepDefaultValues: true });
      if (draft?.openedRecord) setOpenedRecord(draft.openedRecord);
      setStatus(draft ? 'restored' : 'new');
    }
    drafts.get(draftKey).catch(setDraftError).then(restoreDraft);
    return () => {
      isCurrent = false;
    };
  }, [drafts, draftKey, getValues, reset]);

  const isReady = status !== 'loading';
  const serializedDefaults = JSON.stringify(form.formState.defaultValues);
  const comparedDefaultsRef = useRef(serializedDefaults);
  useEffect(() => {
    if (!draftKey || !isReady) return undefined;
    function updateDraft() {
      const serializedValues = JSON.stringify(getValues());
      writeDraft(
        serializedValues === serializedDefaults ? null : { values: JSON.parse(serializedValues), openedRecord },
      );
    }
    // Values that equal the form's new defaults are no longer a draft.
    if (comparedDefaultsRef.current !== serializedDefaults) updateDraft();
    comparedDefaultsRef.current = serializedDefaults;
    const valueSubscription = watch(updateDraft);
    const appStateSubscription = AppState.addEventListener('change', () => writeDraft.flush());
    return () => {
      valueSubscription.unsubscribe();
      appStateSubscription.remove();
      writeDraft.flush();
    };
  }, [draftKey, getValues, isReady, openedRecord, serializedDefaults, watch, writeDraft]);

  async function removeDraft() {
    setStatus('new');
    if (!draftKey) return;
    writeDraft(null);
    await writeDraft.flush();
  }

  function discardDraft() {
    reset(defaultValues);
    setOpenedRecord(record);
    return removeDraft();
  }

  return {
    isReady,
    hasRestoredDraft: status === 'restored',
    openedRecord,
    draftError,
    flushDraft: async () => writeDraft.flush(),
    removeDraft,
    discardDraft,
  };
}
