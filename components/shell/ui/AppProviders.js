import { useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SessionManagerContext } from '../../../services/auth/contexts.js';
import { DeviceProvider } from '../../../services/device/DeviceProvider.js';
import { createI18n } from '../../../services/i18n/index.js';
import { PreferencesContext, usePreferences } from '../../../services/preferences/hooks.js';
import { ThemeProvider } from '../../../services/theme/index.js';
import { ConfirmProvider, ToastProvider } from '../../ui/index.js';

function PresentationProviders({ children }) {
  const { language, themePreference } = usePreferences();
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={themePreference}>
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

export function AppProviders({ appServices, children }) {
  return (
    <GestureHandlerRootView>
      <DeviceProvider device={appServices.device}>
        <SessionManagerContext value={appServices.sessionManager}>
          <PreferencesContext value={appServices.preferencesStore}>
            <PresentationProviders>{children}</PresentationProviders>
          </PreferencesContext>
        </SessionManagerContext>
      </DeviceProvider>
    </GestureHandlerRootView>
  );
}
