import { daysInWeek } from "date-fns/constants";
import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";

import { shiftDate } from "@/src/domain/progress/dates";
import type { LocalDate } from "@/src/domain/records";

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const mondayOffset = 1 - getISODay(parseISO(date));
  return Array.from({ length: daysInWeek }, (_, index) => shiftDate(date, mondayOffset + index));
}

/** Counts the consecutive dates in `practiceDates` that end on `lastDate`. */
export function countConsecutiveDays(
  practiceDates: ReadonlySet<LocalDate>,
  lastDate: LocalDate,
): number {
  let dayCount = 0;
  while (practiceDates.has(shiftDate(lastDate, -dayCount))) dayCount++;
  return dayCount;
}
