import * as SplashScreen from 'expo-splash-screen';
import { AppProviders } from '../components/shell/ui/AppProviders.js';
import { RootNavigator } from '../components/shell/ui/RootNavigator.js';
import { CrashScreen } from '../components/shell/ui/StatusScreens.js';
import { getAppServices } from '../services/startup/getAppServices.js';

SplashScreen.preventAutoHideAsync();

const appServices = getAppServices();

export function ErrorBoundary({ retry }) {
  return (
    <AppProviders appServices={appServices}>
      <CrashScreen retry={retry} canNavigate={false} />
    </AppProviders>
  );
}

export default function RootLayout() {
  return (
    <AppProviders appServices={appServices}>
      <RootNavigator onTakeOver={appServices.takeOverTab} isInsecurePage={appServices.isInsecurePage} />
    </AppProviders>
  );
}
