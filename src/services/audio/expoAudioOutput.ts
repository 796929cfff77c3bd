import { createAudioPlayer } from "expo-audio";
import { File, Paths } from "expo-file-system";

import { encodeWav } from "@/src/domain/synthesis/wav";

import { setPlaybackMode } from "./audioMode";
import { createDeferred } from "./deferred";
import type { AudioOutput, Playback, PlaybackOptions } from "./types";

const STATUS_INTERVAL_MS = 50;
const START_TIMEOUT_MS = 5000;
const CLIP_FILE_NAME = "clip.wav";

type Player = { started: Promise<Playback>; stop(): void };

function startPlayer(uri: string, { loop = false }: PlaybackOptions): Player {
  // By default iOS deactivates the session 100 ms after a sound, which would close the microphone.
  const player = createAudioPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  const start = createDeferred<Playback>();
  const end = createDeferred<void>();
  let hasStarted = false;
  let isStopped = false;

  const reportStart = (positionSec: number): void => {
    hasStarted = true;
    clearTimeout(startTimer);
    start.resolve({ startedAtMs: Date.now() - positionSec * 1000, finished: end.promise, stop });
  };
  const stop = (): void => {
    if (isStopped) return;
    isStopped = true;
    reportStart(0);
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
    end.resolve();
  };
  const fail = (error: unknown): void => {
    start.reject(error);
    stop();
  };

  const startTimer = setTimeout(
    () => fail(new Error(`Playback did not start within ${START_TIMEOUT_MS} ms`)),
    START_TIMEOUT_MS,
  );
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    // A call or another app pauses the player without finishing it.
    const isInterrupted = hasStarted && !loop && !status.playing && !status.isBuffering;
    if (status.error) fail(new Error(`Playback failed: ${status.error}`));
    else if ((status.didJustFinish && !loop) || isInterrupted) stop();
    else if (!hasStarted && status.playing && status.currentTime > 0)
      reportStart(status.currentTime);
  });
  try {
    player.loop = loop;
    player.play();
  } catch (error) {
    fail(error);
  }
  return { started: start.promise, stop };
}

export function createExpoAudioOutput(): AudioOutput {
  let currentPlayer: Player | undefined;

  /** `prepareUri` runs after the previous player has let go of the clip file. */
  async function play(prepareUri: () => string, options: PlaybackOptions): Promise<Playback> {
    // The microphone and expo-video both change the session, so set it for every sound.
    await setPlaybackMode();
    currentPlayer?.stop();
    currentPlayer = startPlayer(prepareUri(), options);
    return currentPlayer.started;
  }

  return {
    playClip: (clip, options = {}) =>
      play(() => {
        const file = new File(Paths.cache, CLIP_FILE_NAME);
        file.create({ overwrite: true });
        file.write(encodeWav(clip));
        return file.uri;
      }, options),
    playFile: (uri) => play(() => uri, {}),
  };
}
