import type { AudioClip } from "@/src/domain/synthesis/audioClip";

/** Mono samples from -1 to 1, at the rate that the device delivered. */
export type MicrophoneBuffer = { samples: Float32Array; sampleRate: number };

export type MicrophoneStream = {
  /** Stops the buffers at once, and resolves when playback is audible again. */
  stop(): Promise<void>;
};

export interface Microphone {
  /** Shows the system prompt if it has not been answered. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** On iOS an open stream silences all playback. */
  start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<MicrophoneStream>;
}

export type Playback = {
  /** `Date.now()` at which the first sample played. */
  startedAtMs: number;
  /** Resolves when playback reaches its end, is stopped or is replaced by another. */
  finished: Promise<void>;
  stop(): void;
};

export type PlaybackOptions = { loop?: boolean };

/** Plays one sound at a time. Both methods resolve when the sound has started. */
export interface AudioOutput {
  playClip(clip: AudioClip, options?: PlaybackOptions): Promise<Playback>;
  playFile(uri: string): Promise<Playback>;
}

export const MAX_RECORDING_COUNT = 20;

/** Recordings stay on the device. An `audioPath` is relative to the app's document directory. */
export interface RecordingFiles {
  /** Returns the `audioPath`, and deletes all but the newest `MAX_RECORDING_COUNT` recordings. */
  save(attemptId: string, clip: AudioClip): Promise<string>;
  /** A URI for `AudioOutput.playFile`, or null if the recording is no longer kept. */
  findUri(audioPath: string): string | null;
  /** Ignores paths that no longer exist. */
  delete(audioPaths: readonly string[]): Promise<void>;
}

export type AudioServices = {
  microphone: Microphone;
  audioOutput: AudioOutput;
  recordingFiles: RecordingFiles;
};
