import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/src/theme/useTheme";

import { useAnimatedFraction } from "./useAnimatedFraction";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = { fraction: number; size: number; strokeWidth: number; children?: ReactNode };

export function ProgressRing({ fraction, size, strokeWidth, children }: Props) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };
  const animatedFraction = useAnimatedFraction(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.accentSoft} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
