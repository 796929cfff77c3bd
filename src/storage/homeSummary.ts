import { countConsecutiveDays, listWeekDates } from "@/src/domain/home/week";
import { getPeriodStart, shiftDate } from "@/src/domain/progress/dates";
import type { Attempt, LocalDate } from "@/src/domain/records";

import { findPreviousAttempt, listRecentAttempts } from "./attempts";
import type { AccountScope } from "./database";
import { listDailyMinutes } from "./sessionTotals";

const STREAK_PAGE_DAYS = 32;

export type PracticeWeek = {
  /** Monday to Sunday. */
  days: { date: LocalDate; minutes: number }[];
  todayMinutes: number;
  streakDays: number;
};

export type LastScore = { attempt: Attempt; previousAttempt: Attempt | null };

/** Reads back from `lastDate` one page of days at a time, and stops at the first gap. */
async function countStreakDays(scope: AccountScope, lastDate: LocalDate): Promise<number> {
  for (let streakDays = 0; ; streakDays += STREAK_PAGE_DAYS) {
    const toDate = shiftDate(lastDate, -streakDays);
    const rows = await listDailyMinutes(scope, getPeriodStart(toDate, STREAK_PAGE_DAYS), toDate);
    if (rows.length < STREAK_PAGE_DAYS) {
      return streakDays + countConsecutiveDays(new Set(rows.map(({ date }) => date)), toDate);
    }
  }
}

/** A streak survives until the end of the first day without practice. */
export async function readPracticeWeek(
  scope: AccountScope,
  today: LocalDate,
): Promise<PracticeWeek> {
  const dates = listWeekDates(today);
  const rows = await listDailyMinutes(scope, dates[0], today);
  const getMinutes = (date: LocalDate): number =>
    rows.find((row) => row.date === date)?.minutes ?? 0;
  const todayMinutes = getMinutes(today);
  return {
    days: dates.map((date) => ({ date, minutes: getMinutes(date) })),
    todayMinutes,
    streakDays: await countStreakDays(scope, todayMinutes > 0 ? today : shiftDate(today, -1)),
  };
}

export async function findLastScore(scope: AccountScope): Promise<LastScore | null> {
  const [attempt] = await listRecentAttempts(scope, 1);
  return attempt ? { attempt, previousAttempt: await findPreviousAttempt(scope, attempt) } : null;
}
