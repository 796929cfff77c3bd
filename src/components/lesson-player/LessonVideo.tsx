import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from "react";
import { AppState, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { showToast } from "@/src/components/ui/Toast";
import type { Lesson } from "@/src/domain/lessons/lesson";
import { useSaveWatchReport } from "@/src/hooks/useLessonProgress";
import type { LessonStream } from "@/src/hooks/useLessonStream";
import { createPlayback, isStalled } from "@/src/services/lessons/playback";

import { PlayerControls } from "./PlayerControls";
import { usePlayerSettings } from "./playerSettings";
import { StageFrame } from "./StageFrame";
import { StageSpinner } from "./StageOverlay";

type Props = { lesson: Lesson; stream: LessonStream; endOverlay: ReactNode; onFailure: () => void };

/** Plays one stream. Unmounting it saves the watch time and releases the native player. */
export function LessonVideo({ lesson, stream, endOverlay, onFailure }: Props) {
  const { durationSec } = lesson;
  const { rate } = usePlayerSettings();
  const saveWatchReport = useSaveWatchReport(lesson);
  const player = useVideoPlayer(stream.url);
  const [playback] = useState(() =>
    createPlayback(player, {
      startPositionSec: stream.startPositionSec,
      durationSec,
      saveReport: (report, isFinal) =>
        saveWatchReport(report, isFinal).catch((error: unknown) => {
          showToast({ message: "Couldn't save your watch time. Check your device's storage." });
          throw error;
        }),
    }),
  );
  const state = useStore(playback.store);

  // A layout effect is cleaned up before `useVideoPlayer` releases the player.
  useLayoutEffect(() => playback.connectPlayer(), [playback]);
  useEffect(() => playback.setRate(rate), [playback, rate]);

  // The native player pauses in the background, but one that is still loading would start there.
  useEffect(() => {
    const pauseInBackground = (): void => {
      if (AppState.currentState === "background") playback.pause();
    };
    pauseInBackground();
    const subscription = AppState.addEventListener("change", pauseInBackground);
    return () => subscription.remove();
  }, [playback]);

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (state.hasFailed) reportFailure();
  }, [state.hasFailed]);

  return (
    <StageFrame
      isPlaying={state.isPlaying}
      picture={
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="contain"
          allowsVideoFrameAnalysis={false}
          style={styles.video}
        />
      }
      overlay={state.hasEnded ? endOverlay : isStalled(state) && <StageSpinner />}
      controls={
        <PlayerControls
          positionSec={state.positionSec}
          durationSec={durationSec}
          isPlaying={state.isPlaying}
          onTogglePlay={state.isPlaying ? playback.pause : playback.play}
          onSeek={playback.seekTo}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%" },
});
