// Hermes has no Intl.PluralRules, which i18next requires.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import { createInstance } from 'i18next';
import en from '../../locales/en/index.js';
import es from '../../locales/es/index.js';

const resources = { en, es };

/** Returns an initialised i18next instance for `<I18nextProvider>`. An unsupported `language` resolves to English. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    supportedLngs: Object.keys(resources),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
