import { useEffect } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { clampValue } from "@/src/domain/statistics";

const DURATION_MS = 700;

/** Eases from 0 to `fraction`, limited to 0..1. Reanimated skips the motion when it is reduced. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animated = useSharedValue(0);
  useEffect(() => {
    const target = clampValue(fraction, 0, 1);
    animated.set(withTiming(target, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [animated, fraction]);
  return animated;
}
