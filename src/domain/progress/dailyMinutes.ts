import type { LocalDate } from "@/src/domain/records";
import { getSum } from "@/src/domain/statistics";
import { formatCount } from "@/src/domain/text";
import { formatMinutes } from "@/src/domain/time";

import { formatDate, shiftDate } from "./dates";

export const PERIOD_DAY_COUNTS = [7, 30, 90] as const;

export type DayMinutes = { date: LocalDate; minutes: number };

export function sumMinutes(items: readonly { minutes: number }[]): number {
  return getSum(items.map((item) => item.minutes));
}

/** Returns each of the `dayCount` dates that end on `today`, with 0 where `totals` has none. */
export function buildDailySeries(
  totals: DayMinutes[],
  today: LocalDate,
  dayCount: number,
): DayMinutes[] {
  const minutesByDate = new Map(totals.map(({ date, minutes }) => [date, minutes]));
  return Array.from({ length: dayCount }, (_, index) => {
    const date = shiftDate(today, index + 1 - dayCount);
    return { date, minutes: minutesByDate.get(date) ?? 0 };
  });
}

/** "Target met on 3 of 7 days". */
export function describeTargetDays(days: DayMinutes[], targetMin: number): string {
  const metCount = days.filter((day) => day.minutes >= targetMin).length;
  return `Target met on ${metCount} of ${formatCount(days.length, "day")}`;
}

/** The spoken summary of the chart of minutes. */
export function describeDailySeries(days: DayMinutes[], targetMin: number): string {
  const longest = days.reduce((a, b) => (b.minutes >= a.minutes ? b : a));
  if (longest.minutes === 0) return `Minutes per day. No practice in the last ${days.length} days.`;
  return [
    `Minutes per day. ${formatMinutes(sumMinutes(days))} in the last ${days.length} days.`,
    `${describeTargetDays(days, targetMin)}.`,
    `The most was ${formatMinutes(longest.minutes)} on ${formatDate(longest.date, "EEEE d MMMM")}.`,
  ].join(" ");
}
