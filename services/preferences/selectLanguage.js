import { DEFAULT_LANGUAGE } from '@zafral/domain/accounts/schemas.js';

/** Each language under its own name, which is never translated. */
export const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

const isSupported = (languageCode) => LANGUAGE_OPTIONS.some(({ value }) => value === languageCode);

/** Returns the first of the device's languages that the app speaks, or English. */
export const selectLanguage = (deviceLocales) =>
  deviceLocales.map(({ languageCode }) => languageCode).find(isSupported) ?? DEFAULT_LANGUAGE;
