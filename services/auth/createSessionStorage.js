const ACCOUNT_KEY = 'session';

/**
 * Persists the session: `{member, organization}` in `storage`, so that the app opens offline, and the token in
 * `tokenStore`. The token is read on first use, so a locked keychain fails one request and does not end the session.
 */
export function createSessionStorage({ storage, tokenStore }) {
  let cachedToken = null;

  const saveAccount = ({ member, organization }) =>
    storage.setItem(ACCOUNT_KEY, JSON.stringify({ member, organization }));

  return {
    saveAccount,

    async loadAccount() {
      return JSON.parse(await storage.getItem(ACCOUNT_KEY));
    },

    async getToken() {
      if (cachedToken) return cachedToken;
      const storedToken = await tokenStore.get();
      // A sign-in may have cached a newer token during the read.
      cachedToken ??= storedToken ?? null;
      return cachedToken;
    },

    isCurrentToken: (token) => token === cachedToken,

    // The account is written last and removed first, so it is never stored beside another member's token.
    async save({ token, ...account }) {
      cachedToken = token;
      await tokenStore.set(token);
      await saveAccount(account);
    },

    async clear() {
      await storage.removeItem(ACCOUNT_KEY);
      await tokenStore.remove();
      cachedToken = null;
    },
  };
}
