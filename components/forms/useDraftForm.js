import { NavigationContext } from '@react-navigation/native';
import { useContext, useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../services/device/DeviceProvider.js';
import { useErrorMessage } from '../../services/i18n/index.js';
import { useToast } from '../ui/index.js';
import { createResolver, listErrors } from './createResolver.js';
import { useFormDraft } from './useFormDraft.js';

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/**
 * react-hook-form's `useForm`, with a durable draft and translated errors. Pass the result to `Form` or `FormScreen`.
 *
 * @param {object} options
 * @param {string} [options.draftKey] Omit it to keep no draft. Remount the form to change it.
 * @param {object} [options.record] The record being edited. `openedRecord` is its version when the draft began.
 * @param {Function} options.onSubmit `(parsedValues, {openedRecord, intent})`. It throws to refuse the values.
 * @param {Function} [options.getSuccessMessage] `(result, {intent})`. Its toast is painted before `onSaved` runs.
 * @param {Function} [options.onSaved] `(result, {intent})`, called after the draft is removed.
 */
export function useDraftForm({ draftKey, schema, defaultValues, record, onSubmit, getSuccessMessage, onSaved }) {
  const { haptics } = useDevice();
  const navigation = useContext(NavigationContext);
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const resolver = useMemo(() => createResolver(schema, getErrorMessage), [schema, getErrorMessage]);
  const form = useForm({ resolver, defaultValues, shouldFocusError: false });
  const { removeDraft, ...draft } = useFormDraft({ form, draftKey, defaultValues, record });
  const [formError, setFormError] = useState(null);
  // Maps the name of each mounted input, in mount order, to a function that scrolls to it.
  const [mountedInputs] = useState(() => new Map());
  const isSubmittingRef = useRef(false);

  function revealErrors(errors) {
    const firstName = [...mountedInputs.keys()].find((name) => errors.some(({ path }) => path === name));
    mountedInputs.get(firstName)?.();
    const otherMessages = errors.filter(({ path }) => !mountedInputs.has(path)).map(({ message }) => message);
    setFormError([...new Set(otherMessages)].join(' ') || null);
  }

  function showSubmitError(error) {
    const details = error.details?.length ? error.details : [null];
    const errors = details.map((detail) => ({
      path: detail?.path,
      message: getErrorMessage(detail ? { code: error.code, details: [detail] } : error),
    }));
    for (const { path, message } of errors) {
      if (mountedInputs.has(path)) form.setError(path, { type: 'submit', message });
    }
    revealErrors(errors);
  }

  async function saveValues(values, intent) {
    let result;
    try {
      result = await onSubmit(values, { openedRecord: draft.openedRecord, intent });
    } catch (error) {
      showSubmitError(error);
      return;
    }
    if (result === SUBMIT_CANCELLED) return;
    haptics.confirmSave();
    await removeDraft();
    if (getSuccessMessage) {
      showToast(getSuccessMessage(result, { intent }));
      // React would otherwise batch the toast with the whole next screen. The first frame can precede its render.
      await waitForFrame();
      await waitForFrame();
      // The user left during the save, and `onSaved` would navigate away from another screen.
      if (navigation && !navigation.isFocused()) return;
    }
    await onSaved?.(result, { intent });
  }

  /** `intent` is an optional string that tells several submit buttons apart. */
  async function submitForm(intent) {
    if (isSubmittingRef.current || !draft.isReady) return;
    isSubmittingRef.current = true;
    setFormError(null);
    try {
      await form.handleSubmit(
        (values) => saveValues(values, typeof intent === 'string' ? intent : undefined),
        (errors) => revealErrors(listErrors(errors)),
      )();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, ...draft, submit: submitForm, isSubmitting: form.formState.isSubmitting, formError, mountedInputs };
}

/** `onSubmit` returns this when the user declined a confirmation: the form and its draft stay as they are. */
export const SUBMIT_CANCELLED = Symbol('SUBMIT_CANCELLED');
