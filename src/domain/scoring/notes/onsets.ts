import type { Envelope } from "../signal/envelope";

const LEVEL_WINDOW_SEC = 0.02;
const STEP_SEC = 0.0025;
const PEAK_STEP_SEC = 0.01;
/** An attack is where the amplitude rises through 30% of the note's early peak. */
const ATTACK_POWER_FRACTION = 0.3 ** 2;
const PEAK_SEARCH_SEC = 0.5;
/** The start of a note, without the swell that may follow. */
const INITIAL_SEC = 0.1;
/** The level before an attack must be below this fraction of the power at the start of the note. */
const MAXIMUM_GAP_POWER_FRACTION = 0.07;

export function getPeakPower(envelope: Envelope, startSec: number, endSec: number): number {
  let peakPower = envelope.getPower(startSec, LEVEL_WINDOW_SEC);
  for (let timeSec = startSec; timeSec <= endSec; timeSec += PEAK_STEP_SEC) {
    const power = envelope.getPower(timeSec, LEVEL_WINDOW_SEC);
    if (power > peakPower) peakPower = power;
  }
  return peakPower;
}

/**
 * Returns the time of the attack of a note whose pitch is clear from `startSec` to `endSec`, or
 * null when no gap in level lies between `earliestSec` and the note.
 */
export function findAttackSec(
  envelope: Envelope,
  earliestSec: number,
  startSec: number,
  endSec: number,
): number | null {
  const peakPower = getPeakPower(envelope, startSec, Math.min(endSec, startSec + PEAK_SEARCH_SEC));
  const getPower = (timeSec: number): number => envelope.getPower(timeSec, LEVEL_WINDOW_SEC);

  let gapPower = Infinity;
  for (let timeSec = startSec + LEVEL_WINDOW_SEC; timeSec >= earliestSec; timeSec -= STEP_SEC) {
    const power = getPower(timeSec);
    if (power < gapPower) gapPower = power;
  }
  const initialPower = getPeakPower(envelope, startSec, Math.min(endSec, startSec + INITIAL_SEC));
  if (!(gapPower < MAXIMUM_GAP_POWER_FRACTION * initialPower)) return null;

  // Room noise adds its power to the note's.
  const threshold = gapPower + ATTACK_POWER_FRACTION * (peakPower - gapPower);
  // Working back from the note passes over a click or a breath that came before it.
  let timeSec = startSec + LEVEL_WINDOW_SEC;
  while (timeSec > earliestSec && getPower(timeSec) >= threshold) timeSec -= STEP_SEC;
  // A note that swells slowly has started once its pitch is clear, even below the threshold.
  const latestSec = startSec + LEVEL_WINDOW_SEC;
  while (timeSec < latestSec && getPower(timeSec) < threshold) timeSec += STEP_SEC;
  return timeSec - STEP_SEC / 2;
}
