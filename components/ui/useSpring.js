import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

/** Returns an Animated.Value that springs from `initialValue` to each new `targetValue`. */
export function useSpring(targetValue, initialValue = targetValue) {
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  useEffect(() => {
    const animation = Animated.spring(animatedValue, {
      toValue: targetValue,
      damping: 22,
      stiffness: 240,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, targetValue]);
  return animatedValue;
}
