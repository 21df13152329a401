import { strFromU8 } from 'fflate';

// Everything on a large estate takes minutes over a rural link.
const DOWNLOAD_TIMEOUT_MS = 15 * 60_000;

/** An error body arrives as bytes too. */
const decodeErrorBody = (data, headers) =>
  headers['content-type']?.startsWith('application/json') ? JSON.parse(strFromU8(new Uint8Array(data))) : data;

/** Resolves to the bytes of the whole file; an interrupted transfer rejects. `onProgress` gets the byte count so far. */
export async function downloadExport(httpClient, farmId, { name, format, ...params }, { signal, onProgress }) {
  const { data } = await httpClient.get(`/farms/${farmId}/exports/${name}.${format}`, {
    params,
    signal,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    transformResponse: decodeErrorBody,
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  return new Uint8Array(data);
}
