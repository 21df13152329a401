/** Resolves to a session, or to `{codeRequired: true}` for an invited email. */
export const postSignUp = async (httpClient, body) => (await httpClient.post('/auth/signup', body)).data;

/** Resolves to a session, or to `{codeRequired: true}`. */
export const postLogin = async (httpClient, body) => (await httpClient.post('/auth/login', body)).data;

export const postLogout = (httpClient) => httpClient.post('/auth/logout');

export const requestCode = (httpClient, body) => httpClient.post('/auth/code/request', body);

/** Resolves to a session. */
export const verifyCode = async (httpClient, body) => (await httpClient.post('/auth/code/verify', body)).data;

/** Resolves to `{member, organization}`. */
export const updateAccount = async (httpClient, changes) => (await httpClient.patch('/account', changes)).data;

export const deleteAccount = (httpClient) => httpClient.delete('/account');
