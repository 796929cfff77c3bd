import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { VIDEO_ASPECT_RATIO } from "@/src/components/lessons/LessonThumbnail";
import { Touchable } from "@/src/components/ui/Touchable";
import { useIsScreenReaderEnabled } from "@/src/hooks/useIsScreenReaderEnabled";
import { videoColors } from "@/src/theme/palette";

import { usePlayerSettings } from "./playerSettings";

const HIDE_CONTROLS_DELAY_MS = 4000;

type Props = {
  picture: ReactNode;
  overlay?: ReactNode;
  controls: ReactNode;
  /** Lets full-screen controls cover the picture and hide. */
  isPlaying?: boolean;
};

/** The controls sit under the picture, so that they never cover a fingering, except in full screen. */
export function StageFrame({ picture, overlay, controls, isPlaying = false }: Props) {
  const { layout } = usePlayerSettings();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [isHideRequested, setIsHideRequested] = useState(false);
  const [isTouchingControls, setIsTouchingControls] = useState(false);
  const isFullScreen = layout === "fullScreen";
  const canHide = isFullScreen && isPlaying;
  const isHidden = canHide && isHideRequested;

  const shouldAutoHide = canHide && !isHidden && !isTouchingControls && !isScreenReaderEnabled;
  useEffect(() => {
    if (!shouldAutoHide) return;
    const timeout = setTimeout(() => setIsHideRequested(true), HIDE_CONTROLS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [shouldAutoHide]);

  function startControlsTouch(): void {
    setIsTouchingControls(true);
    setIsHideRequested(false);
  }

  const pictureSize = layout === "stacked" ? { height: width / VIDEO_ASPECT_RATIO } : styles.fill;
  const fullScreenControls = {
    backgroundColor: videoColors.scrim,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    <View style={layout !== "stacked" && styles.fill}>
      <View style={[pictureSize, { backgroundColor: videoColors.background }]}>
        {picture}
        {canHide && (
          <Touchable
            aria-label={isHidden ? "Show controls" : "Hide controls"}
            onPress={() => setIsHideRequested(!isHidden)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {overlay}
      </View>
      <View
        onTouchStart={startControlsTouch}
        onTouchEnd={() => setIsTouchingControls(false)}
        onTouchCancel={() => setIsTouchingControls(false)}
        style={[
          isFullScreen && fullScreenControls,
          isFullScreen && (isPlaying || !overlay) && styles.floating,
          isHidden && styles.hidden,
        ]}
      >
        {controls}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floating: { position: "absolute", left: 0, right: 0, bottom: 0 },
  // On iOS, `display: "none"` would unmount the Speed sheet while it is open.
  hidden: { opacity: 0, pointerEvents: "none" },
});
