import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

export const THEME_PREFERENCES = ['system', 'light', 'dark'];

/**
 * Creates the store of per-device preferences. `chosenLanguage` stays null until the user picks a language, so that the
 * app follows the device's until then. Unreadable preferences leave the defaults in place.
 */
export function createPreferencesStore({ storage }) {
  return createStore(
    persist(
      (set) => ({
        chosenLanguage: null,
        themePreference: 'system',
        mapLayerName: 'status',
        showsMapPoints: false,
        setLanguage: (chosenLanguage) => set({ chosenLanguage }),
        setThemePreference: (themePreference) => set({ themePreference }),
        setMapLayerName: (mapLayerName) => set({ mapLayerName }),
        setShowsMapPoints: (showsMapPoints) => set({ showsMapPoints }),
      }),
      {
        name: 'preferences',
        version: 1,
        storage: createJSONStorage(() => storage),
        partialize: ({ chosenLanguage, themePreference, mapLayerName, showsMapPoints }) => ({
          chosenLanguage,
          themePreference,
          mapLayerName,
          showsMapPoints,
        }),
        skipHydration: true,
        onRehydrateStorage: () => (_state, error) => {
          if (error) console.warn('Failed to read the stored preferences.', error);
        },
      },
    ),
  );
}
