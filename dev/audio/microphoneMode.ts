import { create } from "zustand";

export const MICROPHONE_MODES = [
  "real",
  "correct",
  "sharp",
  "silent",
  "denied",
  "stalled",
] as const;
export type MicrophoneMode = (typeof MICROPHONE_MODES)[number];

/** Every mode but "real" replaces the microphone with a synthesized player. */
export const useMicrophoneMode = create<{ mode: MicrophoneMode }>(() => ({ mode: "real" }));
