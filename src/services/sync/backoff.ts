const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. Jitter keeps devices from all returning at once after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}
