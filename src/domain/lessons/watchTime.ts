import { getLoggedMinutes } from "@/src/domain/time";

/** Less playback than this in a day logs no practice session. */
const MIN_LOGGED_PLAYBACK_SEC = 5;
/** The player reports its position several times a second, so a longer step is a seek. */
const MAX_PLAYBACK_STEP_SEC = 2;

/** Returns the real time that playing from one reported position to the next took. */
export function getPlayedSec(fromPositionSec: number, toPositionSec: number, rate: number): number {
  const stepSec = (toPositionSec - fromPositionSec) / rate;
  return stepSec > 0 && stepSec <= MAX_PLAYBACK_STEP_SEC ? stepSec : 0;
}

/** Returns the practice minutes that a day's playback of one lesson is worth. */
export function getWatchMinutes(playedSec: number): number {
  return playedSec < MIN_LOGGED_PLAYBACK_SEC ? 0 : getLoggedMinutes(playedSec);
}
