import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

export function useHiddenSplash(isHidden) {
  useEffect(() => {
    if (isHidden) SplashScreen.hide();
  }, [isHidden]);
}
