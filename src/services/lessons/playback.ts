import type { VideoPlayer, VideoPlayerStatus } from "expo-video";
import { createStore, type StoreApi } from "zustand/vanilla";

import { clampValue } from "@/src/domain/statistics";

import { createWatchReporter, type SaveWatchReport } from "./watchReporter";

const TIME_UPDATE_INTERVAL_SEC = 0.25;
export const BUFFERING_TIMEOUT_MS = 15_000;

export type PlaybackState = {
  positionSec: number;
  /** True while the video plays, and while it buffers in order to play. */
  isPlaying: boolean;
  isBuffering: boolean;
  hasEnded: boolean;
  /** The video could not load, or it was stalled for longer than `BUFFERING_TIMEOUT_MS`. */
  hasFailed: boolean;
};

export type Playback = {
  store: StoreApi<PlaybackState>;
  /** Starts once the video is ready. Call the returned function before the player is released. */
  connectPlayer(): () => void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  setRate(rate: number): void;
};

type Options = { startPositionSec: number; durationSec: number; saveReport: SaveWatchReport };

export function isStalled({ isPlaying, isBuffering }: PlaybackState): boolean {
  return isPlaying && isBuffering;
}

/** Drives one expo-video player through one lesson, and reports its watch time. */
export function createPlayback(player: VideoPlayer, options: Options): Playback {
  const { startPositionSec, durationSec, saveReport } = options;
  const reporter = createWatchReporter(startPositionSec, saveReport);
  const store = createStore<PlaybackState>(() => ({
    positionSec: startPositionSec,
    isPlaying: true,
    isBuffering: true,
    hasEnded: false,
    hasFailed: false,
  }));
  const { getState, setState } = store;
  let rate = 1;
  let hasLoaded = false;
  let bufferingTimeout: ReturnType<typeof setTimeout> | undefined;

  function seekTo(requestedSec: number): void {
    const positionSec = clampValue(requestedSec, 0, durationSec);
    if (hasLoaded) player.currentTime = positionSec;
    reporter.recordSeek(positionSec);
    setState({ positionSec, hasEnded: getState().hasEnded && positionSec === durationSec });
  }

  function play(): void {
    if (getState().hasEnded) seekTo(0);
    setState({ isPlaying: true });
    if (!hasLoaded) return;
    player.playbackRate = rate;
    player.play();
  }

  function pause(): void {
    setState({ isPlaying: false });
    player.pause();
    reporter.flushReport();
  }

  function setRate(nextRate: number): void {
    rate = nextRate;
    // On iOS, setting the rate starts a paused player.
    if (hasLoaded && getState().isPlaying) player.playbackRate = rate;
  }

  function updateBufferingTimeout(state: PlaybackState): void {
    if (isStalled(state)) {
      bufferingTimeout ??= setTimeout(() => setState({ hasFailed: true }), BUFFERING_TIMEOUT_MS);
    } else {
      clearTimeout(bufferingTimeout);
      bufferingTimeout = undefined;
    }
  }

  function handleStatus(status: VideoPlayerStatus): void {
    // Android is idle after the end, and every platform is idle before it starts to load.
    const isBuffering = status === "loading" || (status === "idle" && !hasLoaded);
    setState({ isBuffering, hasFailed: status === "error" });
    if (status !== "readyToPlay" || hasLoaded) return;
    hasLoaded = true;
    const { positionSec, isPlaying } = getState();
    if (positionSec > 0) player.currentTime = positionSec;
    if (isPlaying) play();
  }

  function handlePlayingChange(isPlaying: boolean): void {
    if (!isPlaying) reporter.flushReport();
    // Phones also report a stop while they buffer. Any other stop is a pause, such as for a call.
    if (isPlaying || !getState().isBuffering) setState({ isPlaying });
  }

  function handleTimeUpdate(positionSec: number): void {
    const { isPlaying, isBuffering } = getState();
    if (!isPlaying || isBuffering) return;
    reporter.recordPlayback(positionSec, rate);
    setState({ positionSec: Math.min(positionSec, durationSec) });
  }

  function handleEnd(): void {
    reporter.recordPlayback(durationSec, rate);
    setState({ positionSec: durationSec, hasEnded: true });
    // Android would otherwise resume by itself after the next seek.
    pause();
  }

  function connectPlayer(): () => void {
    // Android's default changes the pitch with the speed.
    player.preservesPitch = true;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    const subscriptions = [
      player.addListener("statusChange", ({ status }) => handleStatus(status)),
      player.addListener("playingChange", ({ isPlaying }) => handlePlayingChange(isPlaying)),
      player.addListener("timeUpdate", ({ currentTime }) => handleTimeUpdate(currentTime)),
      player.addListener("playToEnd", handleEnd),
    ];
    const unsubscribeFromStore = store.subscribe(updateBufferingTimeout);
    handleStatus(player.status);
    return () => {
      unsubscribeFromStore();
      subscriptions.forEach((subscription) => subscription.remove());
      clearTimeout(bufferingTimeout);
      player.timeUpdateEventInterval = 0;
      reporter.flushReport();
    };
  }

  return { store, connectPlayer, play, pause, seekTo, setRate };
}
