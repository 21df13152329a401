import { Platform } from 'react-native';
import { resolveBaseUrl } from '../api/resolveBaseUrl.js';

export function getApiBaseUrl() {
  return resolveBaseUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    pageOrigin: Platform.OS === 'web' ? window.location.origin : null,
    isRelease: process.env.NODE_ENV === 'production',
  });
}
