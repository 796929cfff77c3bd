import { StyleSheet, View } from "react-native";

import { BEATS_PER_BAR } from "@/src/domain/music/phrase";
import { useRecordingState } from "@/src/services/audio/recorder";
import { radii, spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

const DOT_SIZE = 28;

/** The beat of the current recording, for a hero background. It carries on when the clicks stop. */
export function BeatDots() {
  const { colors } = useTheme();
  const beatInBar = useRecordingState(({ beatIndex }) =>
    beatIndex === null ? null : (beatIndex + BEATS_PER_BAR) % BEATS_PER_BAR,
  );
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: BEATS_PER_BAR }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { backgroundColor: colors.onHero },
            index !== beatInBar && styles.resting,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", justifyContent: "center", gap: spacing.md },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  resting: { opacity: 0.35, transform: [{ scale: 0.5 }] },
});
