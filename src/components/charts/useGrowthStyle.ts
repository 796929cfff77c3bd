import type { ViewStyle } from "react-native";
import { useAnimatedStyle } from "react-native-reanimated";

import { useAnimatedFraction } from "@/src/components/ui/useAnimatedFraction";

/** Returns a style that scales a chart's bars from zero to their full height on mount. */
export function useGrowthStyle(): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const growth = useAnimatedFraction(1);
  return useAnimatedStyle<ViewStyle>(() => ({ transform: [{ scaleY: growth.get() }] }));
}
