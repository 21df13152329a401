/**
 * Returns the API's base URL without a trailing slash. `pageOrigin` is the web app's origin, and null on a phone.
 * Throws when a phone build has no `configuredUrl`, or when a release phone build has one that is not HTTPS.
 */
export function resolveBaseUrl({ configuredUrl, pageOrigin, isRelease }) {
  const baseUrl = configuredUrl?.trim().replace(/\/+$/, '') || pageOrigin;
  if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL must be set in a phone build.');
  if (isRelease && !pageOrigin && !/^https:\/\//i.test(baseUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build; received "${baseUrl}".`);
  }
  return baseUrl;
}
