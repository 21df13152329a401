// The server accepts an upload for this long.
const IMPORT_TIMEOUT_MS = 15 * 60_000;

/** `kind` is 'fields' or 'deliveries'. `onProgress` receives the uploaded fraction of `file`, from 0 to 1. */
export async function postImport(httpClient, { farmId, kind, file, options, onProgress, signal }) {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', file.uploadPart);
  const { data } = await httpClient.post(`/farms/${farmId}/imports/${kind}`, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    signal,
  });
  return data;
}
