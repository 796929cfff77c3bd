import { EventEmitter } from "node:events";

import type { VideoPlayerStatus } from "expo-video";

const STEP_SEC = 0.25;

/** The part of expo-video's player that the app uses, with the event order of a phone. */
export class FakeVideoPlayer {
  readonly events = new EventEmitter();
  status: VideoPlayerStatus = "idle";
  playing = false;
  currentTime = 0;
  playbackRate = 1;
  preservesPitch = false;

  addListener(name: string, listener: (payload: unknown) => void): { remove(): void } {
    this.events.on(name, listener);
    return { remove: () => void this.events.off(name, listener) };
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  setPlaying(isPlaying: boolean): void {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.events.emit("playingChange", { isPlaying });
  }

  setStatus(status: VideoPlayerStatus): void {
    this.status = status;
    this.events.emit("statusChange", { status });
  }

  /** Emits the time updates of `elapsedSec` of real time. The position moves only while playing. */
  advanceTime(elapsedSec: number): void {
    for (let step = 0; step < elapsedSec / STEP_SEC; step++) {
      if (this.playing) this.currentTime += STEP_SEC * this.playbackRate;
      this.events.emit("timeUpdate", { currentTime: this.currentTime });
    }
  }
}
