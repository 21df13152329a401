import { createRuleError } from '@zafral/domain/errors.js';
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES } from '@zafral/domain/imports/limits.js';
import { useEffect, useRef, useState } from 'react';
import { postImport } from '../../../services/api/importApi.js';
import { useHttpClient } from '../../../services/auth/hooks.js';
import { useDevice } from '../../../services/device/DeviceProvider.js';
import { useSyncEngine } from '../../../services/records/hooks.js';

function setOption(options, path, value) {
  const [name, property] = path.split('.');
  return { ...options, [name]: property ? { ...options[name], [property]: value } : value };
}

function checkFileSize({ byteCount }) {
  if (byteCount <= MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) return;
  throw createRuleError('file_too_large', 'file', `The file has ${byteCount} bytes`, { maximum: MAX_FILE_MEGABYTES });
}

/**
 * The state of one import: `file` and `options`, then one of `questions`, `preview` and `result`. `upload` is
 * `{progress, isDryRun}` during a request. A failed request keeps the state before it, and sets `error` and `retry`.
 */
export function useImportFlow({ farmId, kind }) {
  const httpClient = useHttpClient();
  const syncEngine = useSyncEngine();
  const { documentPicker, haptics } = useDevice();
  const [state, setState] = useState({});
  const [upload, setUpload] = useState(null);
  const [failure, setFailure] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function sendFile(file, options, isDryRun = true) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress) => setUpload((current) => current && { ...current, progress });
    setUpload({ progress: 0, isDryRun });
    setFailure(null);
    try {
      const request = { farmId, kind, file, options: { ...options, dryRun: isDryRun }, onProgress, signal };
      const reply = await postImport(httpClient, request);
      setState({ file, options, [isDryRun ? 'preview' : 'result']: reply });
      return true;
    } catch (error) {
      if (error.code === 'option_required') {
        setState({ file, options, questions: error.details });
      } else if (!signal.aborted) {
        const isRetryable = isDryRun && (!error.status || error.status >= 500);
        setFailure({ error, retry: isRetryable ? () => sendFile(file, options) : undefined });
      }
      return false;
    } finally {
      if (controllerRef.current.signal === signal) setUpload(null);
    }
  }

  async function pickFile() {
    try {
      const file = await documentPicker.pickFile();
      if (!file) return;
      setState({ file });
      checkFileSize(file);
      await sendFile(file, {});
    } catch (error) {
      setFailure({ error });
    }
  }

  /** Answers the first of `questions`. The file is sent again only after the last. */
  async function answerQuestion(value) {
    const [{ path }, ...questions] = state.questions;
    const options = setOption(state.options, path, value);
    if (questions.length > 0) setState({ ...state, options, questions });
    else await sendFile(state.file, options);
  }

  /** `onImported` makes the follow-up changes on the device. */
  async function confirmImport(onImported) {
    if (!(await sendFile(state.file, state.options, false))) return;
    haptics.confirmSave();
    await onImported?.().catch((error) => setFailure({ error }));
    await syncEngine.syncNow();
  }

  return {
    ...state,
    ...failure,
    kind,
    upload,
    pickFile,
    answerQuestion,
    confirmImport,
    changeOptions: (options) => sendFile(state.file, options),
    cancelUpload: () => controllerRef.current.abort(),
  };
}
