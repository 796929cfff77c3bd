import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { ColorName } from "@/src/theme/palette";
import { radii } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { useAnimatedFraction } from "./useAnimatedFraction";

type Props = { fraction: number; color?: ColorName; trackColor?: ColorName };

/** Decorative: state the value in text beside it. */
export function ProgressBar({ fraction, color = "accent", trackColor = "accentSoft" }: Props) {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill, overflow: "hidden" },
});
