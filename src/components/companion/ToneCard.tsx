import Volume2 from "lucide-react-native/icons/volume-2";
import { useCallback, useEffect } from "react";
import { StyleSheet, type ViewStyle } from "react-native";

import { PlaybackError } from "@/src/components/recording/PlaybackError";
import { Card } from "@/src/components/ui/Card";
import { IconButton } from "@/src/components/ui/IconButton";
import { StaffLines } from "@/src/components/ui/StaffLines";
import { Text } from "@/src/components/ui/Text";
import { synthesizeTones, type Tone } from "@/src/domain/synthesis/tones";
import { usePlayback } from "@/src/hooks/usePlayback";
import { useProfile } from "@/src/hooks/useProfile";
import { spacing } from "@/src/theme/tokens";
import { useTheme } from "@/src/theme/useTheme";

type Props = { tones: Tone[]; style: ViewStyle };

/** Plays `tones` when it appears, and again on request. */
export function ToneCard({ tones, style }: Props) {
  const { colors } = useTheme();
  const { a4Hz } = useProfile();
  const { playClip, isPlaying, hasFailed } = usePlayback();
  const playTones = useCallback(
    () => playClip(synthesizeTones(tones, a4Hz)),
    [playClip, tones, a4Hz],
  );
  useEffect(playTones, [playTones]);
  return (
    <>
      <Card background="hero" style={[styles.card, style]}>
        <StaffLines color={colors.onHero} style={styles.lines} />
        <IconButton
          icon={Volume2}
          label="Play again"
          size={72}
          color="hero"
          background="onHero"
          onPress={playTones}
        />
        <Text variant="bodyBold" color="onHero">
          {isPlaying ? "Listen…" : "Tap to hear it again"}
        </Text>
      </Card>
      {hasFailed && <PlaybackError />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingTop: spacing.xxl },
  lines: { top: 0, height: "55%" },
});
