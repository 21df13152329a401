import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenFocused } from './navigation.js';

/** While `onBack` is a function and the screen is focused, Android's Back calls it instead of leaving the screen. */
export function useHardwareBack(onBack) {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
