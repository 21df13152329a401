import { createHttpClient } from '../../services/api/createHttpClient.js';

/** Returns a client of the REST API for `session`. Each call resolves to the reply's body, or rejects with ApiError. */
export function createRestClient(baseUrl, session) {
  const httpClient = createHttpClient({ baseUrl, getToken: () => session?.token, proxy: false });
  const sendRequest = async (config) => (await httpClient.request(config)).data;

  return {
    get: (url, params) => sendRequest({ url, params }),
    post: (url, data = {}) => sendRequest({ method: 'POST', url, data }),
    patch: (url, data) => sendRequest({ method: 'PATCH', url, data }),
    delete: (url) => sendRequest({ method: 'DELETE', url }),
    /** Resolves to the items of every page of a collection. */
    async list(url, filters) {
      const items = [];
      let cursor;
      do {
        const page = await sendRequest({ url, params: { ...filters, limit: 1000, cursor } });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}
