import Maximize from "lucide-react-native/icons/maximize";
import Minimize from "lucide-react-native/icons/minimize";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { Row } from "@/src/components/ui/Row";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { fonts, sizes, spacing } from "@/src/theme/tokens";

import { usePlayerSettings } from "./playerSettings";
import { Scrubber, SKIP_SEC } from "./Scrubber";
import { SpeedButton } from "./SpeedButton";

/** A control without its handler is disabled. */
type Props = {
  positionSec: number;
  durationSec: number;
  isPlaying?: boolean;
  onTogglePlay?: () => void;
  onSeek?: (positionSec: number) => void;
};

export function PlayerControls(props: Props) {
  const { positionSec, durationSec, isPlaying, onTogglePlay, onSeek } = props;
  const { layout, setIsFullScreen } = usePlayerSettings();
  const isFullScreen = layout === "fullScreen";

  const renderSkipButton = (offsetSec: number) => (
    <Touchable
      aria-label={`${offsetSec < 0 ? "Back" : "Forward"} ${SKIP_SEC} seconds`}
      disabled={!onSeek}
      onPress={() => onSeek?.(positionSec + offsetSec)}
      style={styles.skip}
    >
      <Icon source={offsetSec < 0 ? RotateCcw : RotateCw} color="onHero" size={36} />
      <Text aria-hidden color="onHero" allowFontScaling={false} style={styles.skipLabel}>
        {SKIP_SEC}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.controls}>
      <Scrubber positionSec={positionSec} durationSec={durationSec} onSeek={onSeek} />
      <Row gap="xs" style={styles.buttons}>
        <SpeedButton />
        <Row gap="lg">
          {renderSkipButton(-SKIP_SEC)}
          <IconButton
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? "Pause" : "Play"}
            color="hero"
            background="onHero"
            size={sizes.button}
            isFilled
            disabled={!onTogglePlay}
            onPress={() => onTogglePlay?.()}
          />
          {renderSkipButton(SKIP_SEC)}
        </Row>
        <IconButton
          icon={isFullScreen ? Minimize : Maximize}
          label={isFullScreen ? "Exit full screen" : "Full screen"}
          color="onHero"
          onPress={() => setIsFullScreen(!isFullScreen)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  buttons: { justifyContent: "space-between", marginHorizontal: -spacing.xs },
  skip: { alignItems: "center", justifyContent: "center" },
  skipLabel: {
    position: "absolute",
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    paddingTop: 3,
  },
});
