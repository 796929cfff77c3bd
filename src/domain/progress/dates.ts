import { millisecondsInDay } from "date-fns/constants";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import type { LocalDate, Timestamp } from "@/src/domain/records";
import { getLocalDate } from "@/src/domain/time";

/** Adds calendar days. A date without a time parses as UTC, where every day has 24 hours. */
export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the first date of the period of `dayCount` days that ends on `lastDate`. */
export function getPeriodStart(lastDate: LocalDate, dayCount: number): LocalDate {
  return shiftDate(lastDate, 1 - dayCount);
}

/** Returns the first instant of `date` in the device's time zone. */
export function getDayStart(date: LocalDate): Timestamp {
  return parseISO(date).toISOString();
}

/** Returns the instant on `date` that has the local time of day of `instant`. */
export function moveToDate(instant: Date, date: LocalDate): Timestamp {
  const moved = parseISO(date);
  moved.setHours(
    instant.getHours(),
    instant.getMinutes(),
    instant.getSeconds(),
    instant.getMilliseconds(),
  );
  return (date === getLocalDate(instant) ? instant : moved).toISOString();
}

/** `pattern` is a date-fns format string. A timestamp is shown in the device's time zone. */
export function formatDate(date: LocalDate | Timestamp, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** "Today", "Yesterday", "Mon 8 Mar", or "Tue 29 Dec 2026" in another year than `today`. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return "Today";
  if (date === shiftDate(today, -1)) return "Yesterday";
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? "EEE d MMM" : "EEE d MMM yyyy");
}
