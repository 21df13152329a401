export const postDeviceToken = (httpClient, body) => httpClient.post('/device-tokens', body);

/** Resolves to `{items, nextCursor}`. */
export const getNotifications = async (httpClient, cursor) =>
  (await httpClient.get('/notifications', { params: { cursor } })).data;
