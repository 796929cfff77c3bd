import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

import type { Attempt } from "@/src/domain/records";

const NOON_HOUR = 12;
const EVENING_HOUR = 18;
/** After this many days, a weekday's name no longer identifies one date. */
const MAX_WEEKDAY_AGE_DAYS = 6;

export function getGreeting(now: Date): string {
  if (now.getHours() < NOON_HOUR) return "Good morning";
  return now.getHours() < EVENING_HOUR ? "Good afternoon" : "Good evening";
}

/** Completes "since ...": "your last take", "yesterday", "Thursday" or "4 March". */
function formatEarlierDay(earlier: Date, now: Date): string {
  const ageDays = differenceInCalendarDays(now, earlier);
  if (ageDays <= 0) return "your last take";
  if (ageDays === 1) return "yesterday";
  return format(earlier, ageDays <= MAX_WEEKDAY_AGE_DAYS ? "EEEE" : "d MMMM");
}

/** "Up 4 since Thursday". `previous` is the attempt before `attempt` at the same exercise. */
export function formatScoreChange(
  attempt: Pick<Attempt, "overall">,
  previous: Pick<Attempt, "overall" | "recordedAt"> | null,
  now: Date,
): string {
  if (!previous) return "Your first take of this";
  const change = attempt.overall - previous.overall;
  const since = `since ${formatEarlierDay(new Date(previous.recordedAt), now)}`;
  if (change === 0) return `Steady ${since}`;
  return `${change > 0 ? "Up" : "Down"} ${Math.abs(change)} ${since}`;
}
