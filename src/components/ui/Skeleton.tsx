import { useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

const PULSE_DURATION_MS = 800;

type Props = { height: number; width?: DimensionValue };

/** Holds the space of content that is loading. */
export function Skeleton({ height, width }: Props) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      role="progressbar"
      aria-label="Loading"
      style={[
        { height, width, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
        pulseStyle,
      ]}
    />
  );
}
