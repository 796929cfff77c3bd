import { between, desc, sql, type SQL } from "drizzle-orm";

import type { LocalDate, SessionType } from "@/src/domain/records";

import type { AccountScope } from "./database";
import { sessions } from "./schema/sessions";
import { matchSessions } from "./sessions";

const totalMinutes = sql<number>`sum(${sessions.minutes})`;

function matchDates(accountId: string, fromDate: LocalDate, toDate: LocalDate): SQL | undefined {
  return matchSessions(accountId, between(sessions.date, fromDate, toDate));
}

/** Returns the dates that have practice, oldest first. Both bounds are inclusive. */
export function listDailyMinutes(
  { database, accountId }: AccountScope,
  fromDate: LocalDate,
  toDate: LocalDate,
): Promise<{ date: LocalDate; minutes: number }[]> {
  return database
    .select({ date: sessions.date, minutes: totalMinutes })
    .from(sessions)
    .where(matchDates(accountId, fromDate, toDate))
    .groupBy(sessions.date)
    .orderBy(sessions.date);
}

/** Returns the types that have practice, most minutes first. Both bounds are inclusive. */
export function listTypeMinutes(
  { database, accountId }: AccountScope,
  fromDate: LocalDate,
  toDate: LocalDate,
): Promise<{ type: SessionType; minutes: number }[]> {
  return database
    .select({ type: sessions.type, minutes: totalMinutes })
    .from(sessions)
    .where(matchDates(accountId, fromDate, toDate))
    .groupBy(sessions.type)
    .orderBy(desc(totalMinutes), sessions.type);
}
