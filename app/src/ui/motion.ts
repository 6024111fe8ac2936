import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** Moves values as its component appears. They jump to their end for someone who asked for less motion. */
export function useEntrance(duration: number) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: Platform.OS !== 'web',
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      isReduced ? progress.setValue(1) : entrance.start(),
    );
    return () => entrance.stop();
  }, [progress, duration]);
  return (from: number, to: number) => progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
}
