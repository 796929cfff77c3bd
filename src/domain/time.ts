import { lightFormat } from "date-fns/lightFormat";

import type { LocalDate, Timestamp } from "./records";

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Returns the calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, "yyyy-MM-dd");
}

/**
 * Returns the `updatedAt` of an edit. It is later than `previous` even when the device's clock is
 * not, so that an edit always wins over the version that it replaced.
 */
export function getEditTimestamp(now: Date, previous: Timestamp | null | undefined): Timestamp {
  const earliestMs = previous ? Date.parse(previous) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

/** Returns the minutes that an automatic session logs: rounded up, and at least 1. */
export function getLoggedMinutes(durationSec: number): number {
  return Math.max(1, Math.ceil(durationSec / SECONDS_PER_MINUTE));
}

/** 45 becomes "45 min", and 164 becomes "2 h 44 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** 310 becomes "5:10". */
export function formatPlaybackTime(totalSec: number): string {
  const wholeSec = Math.floor(totalSec);
  const seconds = String(wholeSec % SECONDS_PER_MINUTE).padStart(2, "0");
  return `${Math.floor(wholeSec / SECONDS_PER_MINUTE)}:${seconds}`;
}
