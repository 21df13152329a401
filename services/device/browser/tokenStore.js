const TOKEN_KEY = 'zafral.token';

export const tokenStore = {
  get: async () => window.localStorage.getItem(TOKEN_KEY),
  set: async (token) => window.localStorage.setItem(TOKEN_KEY, token),
  remove: async () => window.localStorage.removeItem(TOKEN_KEY),
};
