import { useRef, useState } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { clampValue } from "@/src/domain/statistics";
import { formatPlaybackTime } from "@/src/domain/time";
import { radii, sizes } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

export const SKIP_SEC = 10;
const THUMB_SIZE = 16;
const TRACK_HEIGHT = 5;
const MAX_TIME_FONT_SCALE = 1.4;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type Props = {
  positionSec: number;
  durationSec: number;
  /** Without it, the scrubber is disabled. */
  onSeek?: (positionSec: number) => void;
};

/** Seeks when the finger lifts. A screen reader adjusts it by `SKIP_SEC`. */
export function Scrubber({ positionSec, durationSec, onSeek }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const [dragSec, setDragSec] = useState<number | null>(null);
  /** `locationX` is unreliable once the finger leaves the view, so a drag uses `pageX`. */
  const originPageX = useRef(0);
  const shownSec = dragSec ?? positionSec;
  const percent = `${(100 * shownSec) / durationSec}%` as const;
  const [elapsedText, durationText] = [shownSec, durationSec].map(formatPlaybackTime);

  function getTouchSec({ nativeEvent }: GestureResponderEvent): number {
    const fraction = (nativeEvent.pageX - originPageX.current) / width;
    return clampValue(fraction, 0, 1) * durationSec;
  }

  function startDrag(event: GestureResponderEvent): void {
    originPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDragSec(getTouchSec(event));
  }

  function finishDrag(event: GestureResponderEvent): void {
    setDragSec(null);
    onSeek?.(getTouchSec(event));
  }

  const renderTime = (text: string) => (
    <Text
      aria-hidden
      variant="captionBold"
      color="onHero"
      maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
      style={styles.time}
    >
      {text}
    </Text>
  );

  return (
    <Row>
      {renderTime(elapsedText)}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-disabled={!onSeek}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(shownSec)}
        aria-valuetext={`${elapsedText} of ${durationText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek?.(positionSec + (nativeEvent.actionName === "increment" ? SKIP_SEC : -SKIP_SEC))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => onSeek !== undefined}
        onResponderGrant={startDrag}
        onResponderMove={(event) => setDragSec(getTouchSec(event))}
        onResponderRelease={finishDrag}
        onResponderTerminationRequest={() => false}
        onResponderTerminate={() => setDragSec(null)}
        style={styles.target}
      >
        <View style={[styles.track, { backgroundColor: colors.heroOverlay }]}>
          <View style={[styles.track, { width: percent, backgroundColor: colors.onHero }]} />
          <View style={[styles.thumb, { left: percent, backgroundColor: colors.onHero }]} />
        </View>
      </View>
      {renderTime(durationText)}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: sizes.touchTarget, justifyContent: "center" },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, pointerEvents: "none" },
  thumb: {
    position: "absolute",
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
  },
  time: { minWidth: 30, textAlign: "center", fontVariant: ["tabular-nums"] },
});
