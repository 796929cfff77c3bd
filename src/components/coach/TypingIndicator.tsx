import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Row } from "@/src/components/ui/Row";
import { radii } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

import { Bubble } from "./Bubble";

const DOT_DELAYS_MS = [0, 160, 320];
const FADE_DURATION_MS = 480;

function Dot({ delayMs }: { delayMs: number }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withRepeat(withTiming(0.25, { duration: FADE_DURATION_MS }), -1, true)),
    );
  }, [opacity, delayMs]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, { backgroundColor: colors.accent }, fadeStyle]} />;
}

export function TypingIndicator() {
  return (
    <Bubble author="coach" accessible role="progressbar" aria-label="The coach is typing">
      <Row gap="xs">
        {DOT_DELAYS_MS.map((delayMs) => (
          <Dot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
