import axios from 'axios';
import { toApiError } from './ApiError.js';

const DEFAULT_TIMEOUT_MS = 30_000;

/**
 * Creates an axios instance that sends the bearer token and rejects with ApiError.
 *
 * `getToken` may be asynchronous. `onUnauthorized(token)` receives the token that the server refused; it is not called
 * for `/auth/*`, where a 401 means a wrong password or code. Other options are passed to axios.
 */
export function createHttpClient({ baseUrl, getToken, onUnauthorized, ...axiosOptions }) {
  const httpClient = axios.create({ baseURL: baseUrl, timeout: DEFAULT_TIMEOUT_MS, ...axiosOptions });

  httpClient.interceptors.request.use(async (config) => {
    config.bearerToken = (await getToken?.()) ?? null;
    if (config.bearerToken) config.headers.setAuthorization(`Bearer ${config.bearerToken}`);
    return config;
  });

  httpClient.interceptors.response.use(undefined, (error) => {
    if (error.response?.status === 401 && !error.config.url.startsWith('/auth/')) {
      onUnauthorized?.(error.config.bearerToken);
    }
    throw toApiError(error);
  });

  return httpClient;
}
