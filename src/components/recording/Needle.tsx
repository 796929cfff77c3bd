import { memo, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { classifyCents, IN_TUNE_CENTS } from "@/src/domain/feedback/intonation";
import { clampValue } from "@/src/domain/statistics";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

/** The scale spans 100 cents, so one cent is one percent of its width. */
const LIMIT_CENTS = 50;
const TICK_COUNT = 21;
const TICKS_PER_LONG_TICK = 5;
const EASE_MS = 160;
const NEEDLE_WIDTH = 6;

const Ticks = memo(function Ticks() {
  const { colors } = useTheme();
  return (
    <View style={styles.ticks}>
      <View style={[styles.inTuneZone, { backgroundColor: colors.heroOverlay }]} />
      {Array.from({ length: TICK_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.tick,
            { height: index % TICKS_PER_LONG_TICK === 0 ? 30 : 16, backgroundColor: colors.onHero },
          ]}
        />
      ))}
    </View>
  );
});

type Props = {
  /** Null fades the needle out. */
  cents: number | null;
};

/** A tuner needle for a hero background. It is decorative: state the reading in text beside it. */
export function Needle({ cents }: Props) {
  const { colors } = useTheme();
  const position = useSharedValue(0);
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(cents === null ? 0 : 1, { duration: EASE_MS }));
    if (cents === null) return;
    position.set(withTiming(clampValue(cents, -LIMIT_CENTS, LIMIT_CENTS), { duration: EASE_MS }));
  }, [cents, opacity, position]);
  const motionStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: `${position.get()}%` }],
  }));
  const isInTune = cents !== null && classifyCents(cents) === "inTune";

  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.scale}>
        <Ticks />
        <Animated.View style={[styles.carriage, motionStyle]}>
          <View
            style={[
              styles.needle,
              { backgroundColor: isInTune ? colors.inTuneOnHero : colors.onHero },
            ]}
          />
        </Animated.View>
      </View>
      <Row isSpread>
        <Text variant="small" color="onHero">
          flat
        </Text>
        <Text variant="small" color="onHero">
          sharp
        </Text>
      </Row>
    </View>
  );
}

const fill = { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 } as const;

const styles = StyleSheet.create({
  gauge: { width: "100%", maxWidth: 520, alignSelf: "center", overflow: "hidden" },
  scale: { height: 62, marginHorizontal: spacing.md },
  ticks: { ...fill, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  tick: { width: 2, borderRadius: 1, opacity: 0.55 },
  inTuneZone: {
    position: "absolute",
    top: 8,
    bottom: 8,
    left: `${LIMIT_CENTS - IN_TUNE_CENTS}%`,
    width: `${2 * IN_TUNE_CENTS}%`,
    borderRadius: radii.small,
  },
  carriage: { ...fill, alignItems: "center" },
  needle: { flex: 1, width: NEEDLE_WIDTH, borderRadius: radii.pill },
});
