import { useLocales } from 'expo-localization';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { selectLanguage } from './selectLanguage.js';

export const PreferencesContext = createContext(null);

/** Returns the state of the preferences store, with the `language` in effect. */
export function usePreferences() {
  const preferences = useStore(useContext(PreferencesContext));
  const deviceLocales = useLocales();
  return { ...preferences, language: preferences.chosenLanguage ?? selectLanguage(deviceLocales) };
}
