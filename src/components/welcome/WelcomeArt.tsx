import { StyleSheet, useWindowDimensions, View } from "react-native";

import { InstrumentArt } from "@/src/components/ui/InstrumentArt";
import { StaffLines } from "@/src/components/ui/StaffLines";
import instrumentColors from "@/src/theme/instrumentColors.json";
import { brandColors } from "@/src/theme/palette";
import { spacing } from "@/src/theme/tokens";

/** Each instrument sits on the flowing lines, as a note sits on a staff. */
const INSTRUMENT_POSITIONS = [
  { instrument: "saxophone", size: 92, position: { left: "9%", top: 46 } },
  { instrument: "horn", size: 92, position: { left: "39%", top: 88 } },
  { instrument: "trumpet", size: 104, position: { left: "66%", top: 0 } },
] as const;

/** In a shorter window, the art would push the sign-in buttons out of view. */
const MIN_WINDOW_HEIGHT = 640;

export function WelcomeArt() {
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return <View style={styles.frame} />;
  return (
    <View style={styles.frame}>
      <View style={styles.art}>
        <StaffLines color={brandColors.text} opacity={0.35} style={styles.lines} />
        {INSTRUMENT_POSITIONS.map(({ instrument, size, position }) => (
          <InstrumentArt
            key={instrument}
            instrument={instrument}
            size={size}
            color={instrumentColors[instrument].accentSoft}
            style={[styles.instrument, position]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    justifyContent: "center",
    marginHorizontal: -spacing.gutter,
    paddingTop: spacing.lg,
  },
  art: { height: 220 },
  lines: { top: 20, height: 200 },
  instrument: { position: "absolute" },
});
