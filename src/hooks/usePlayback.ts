import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import type { AudioClip } from "@/src/domain/synthesis/audioClip";
import type { Playback, PlaybackOptions } from "@/src/services/audio/types";

import { useServices } from "./useServices";

export type PlaybackControls = {
  /** True from the request until the sound ends. */
  isPlaying: boolean;
  /** `Date.now()` at which the current sound started, or null while none is audible. */
  startedAtMs: number | null;
  /** True when the latest sound could not be played. */
  hasFailed: boolean;
  playClip(clip: AudioClip, options?: PlaybackOptions): void;
  playFile(uri: string): void;
  stop(): void;
};

type PlaybackState = Pick<PlaybackControls, "isPlaying" | "startedAtMs" | "hasFailed">;

const IDLE_STATE: PlaybackState = { isPlaying: false, startedAtMs: null, hasFailed: false };

/** Plays one sound at a time, and stops it when the screen loses focus. */
export function usePlayback(): PlaybackControls {
  const { audioOutput } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const currentRequest = useRef<{ playback?: Playback } | null>(null);

  const stop = useCallback(() => {
    currentRequest.current?.playback?.stop();
    currentRequest.current = null;
    setState(IDLE_STATE);
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  const play = useCallback(async (start: () => Promise<Playback>) => {
    const request: { playback?: Playback } = {};
    const isCurrent = (): boolean => currentRequest.current === request;
    currentRequest.current = request;
    setState({ ...IDLE_STATE, isPlaying: true });
    try {
      request.playback = await start();
      if (!isCurrent()) return request.playback.stop();
      setState({ ...IDLE_STATE, isPlaying: true, startedAtMs: request.playback.startedAtMs });
      await request.playback.finished;
      if (isCurrent()) setState(IDLE_STATE);
    } catch {
      if (isCurrent()) setState({ ...IDLE_STATE, hasFailed: true });
    }
  }, []);

  const playClip = useCallback<PlaybackControls["playClip"]>(
    (clip, options) => void play(() => audioOutput.playClip(clip, options)),
    [audioOutput, play],
  );
  const playFile = useCallback(
    (uri: string) => void play(() => audioOutput.playFile(uri)),
    [audioOutput, play],
  );
  return { ...state, playClip, playFile, stop };
}
