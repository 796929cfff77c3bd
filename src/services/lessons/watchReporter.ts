import { getPlayedSec } from "@/src/domain/lessons/watchTime";
import type { WatchReport } from "@/src/storage/lessonProgress";

/** The most playback that is lost when the app is killed. */
const REPORT_INTERVAL_SEC = 5;

/** `isFinal` is true when playback has stopped. A rejection keeps the time for the next report. */
export type SaveWatchReport = (report: WatchReport, isFinal: boolean) => Promise<void>;

export type WatchReporter = {
  recordPlayback(positionSec: number, rate: number): void;
  recordSeek(positionSec: number): void;
  /** Sends the final report, unless nothing has happened since the last final one. */
  flushReport(): void;
};

/** Turns the positions that a video player reports into watch time. */
export function createWatchReporter(
  startPositionSec: number,
  saveReport: SaveWatchReport,
): WatchReporter {
  let lastPositionSec = startPositionSec;
  let unsentSec = 0;
  let failedSec = 0;
  let hasChanges = false;

  function sendReport(isFinal: boolean): void {
    const playedSec = Math.floor(unsentSec) + failedSec;
    unsentSec %= 1;
    failedSec = 0;
    hasChanges = !isFinal;
    saveReport({ playedSec, positionSec: Math.floor(lastPositionSec) }, isFinal).catch(() => {
      failedSec += playedSec;
      hasChanges = true;
    });
  }

  return {
    recordPlayback(positionSec, rate) {
      const playedSec = getPlayedSec(lastPositionSec, positionSec, rate);
      lastPositionSec = positionSec;
      unsentSec += playedSec;
      hasChanges ||= playedSec > 0;
      if (unsentSec >= REPORT_INTERVAL_SEC) sendReport(false);
    },
    recordSeek(positionSec) {
      lastPositionSec = positionSec;
      hasChanges = true;
    },
    flushReport() {
      if (hasChanges) sendReport(true);
    },
  };
}
