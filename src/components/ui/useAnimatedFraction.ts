import { useEffect } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

const DURATION_MS = 700;

/** Eases from 0 to `fraction`, limited to 0..1. Reanimated skips the motion when it is reduced. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animated = useSharedValue(0);
  useEffect(() => {
    const target = Math.min(1, Math.max(0, fraction));
    animated.set(withTiming(target, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [animated, fraction]);
  return animated;
}
