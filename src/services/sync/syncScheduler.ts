import { getBackoffDelayMs } from "./backoff";

/** Collects the writes of one action into one push. */
export const EDIT_DELAY_MS = 1000;
/** Limits the syncs that continuous edits start, such as a lesson's watch time. */
export const EDIT_INTERVAL_MS = 10_000;

export interface SyncScheduler {
  /** Runs at once, or straight after the run in progress. */
  syncNow(): void;
  /** Runs shortly. It does not cut a backoff short. */
  syncAfterEdit(): void;
  /** Cancels what is scheduled. A run in progress is not retried. */
  stop(): void;
}

/** Calls `runSync` one run at a time, and retries a run that rejects, with backoff. */
export function createSyncScheduler(runSync: () => Promise<void>): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let editSyncAtMs = -Infinity;

  function setTimer(delayMs: number | null): void {
    clearTimeout(timer);
    timer = delayMs === null ? undefined : setTimeout(syncNow, delayMs);
  }

  async function drainQueue(): Promise<void> {
    isRunning = true;
    while (isQueued) {
      isQueued = false;
      setTimer(null);
      try {
        await runSync();
        failureCount = 0;
      } catch {
        if (!isStopped) setTimer(getBackoffDelayMs(++failureCount));
      }
    }
    isRunning = false;
  }

  function syncNow(): void {
    isStopped = false;
    isQueued = true;
    if (!isRunning) void drainQueue();
  }

  return {
    syncNow,
    syncAfterEdit() {
      if (timer !== undefined) return;
      const nowMs = performance.now();
      editSyncAtMs = Math.max(
        nowMs + EDIT_DELAY_MS,
        Math.min(nowMs, editSyncAtMs) + EDIT_INTERVAL_MS,
      );
      setTimer(editSyncAtMs - nowMs);
    },
    stop() {
      isStopped = true;
      isQueued = false;
      failureCount = 0;
      setTimer(null);
    },
  };
}
