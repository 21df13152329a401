import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** Returns a ref whose view shows `text` on hover in a browser. react-native-web does not forward a `title` prop. */
export function useTooltip(text) {
  const viewRef = useRef(null);
  useEffect(() => {
    if (Platform.OS === 'web') viewRef.current.title = text;
  }, [text]);
  return viewRef;
}
