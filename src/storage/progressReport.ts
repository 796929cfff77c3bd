import { gte, inArray, sql } from "drizzle-orm";

import type { Transposition } from "@/src/domain/music/instruments";
import { buildDailySeries } from "@/src/domain/progress/dailyMinutes";
import { getDayStart, getPeriodStart } from "@/src/domain/progress/dates";
import {
  buildIntonationMap,
  INTONATION_WINDOW,
  listEquivalentTranspositions,
  type IntonationMap,
} from "@/src/domain/progress/intonationMap";
import type { PeriodReport } from "@/src/domain/progress/periodReport";
import { buildScoreTrends, type ScorePoint } from "@/src/domain/progress/scoreTrends";
import type { LocalDate, Timestamp } from "@/src/domain/records";

import { listRecentAttempts, matchAttempts } from "./attempts";
import type { AccountScope } from "./database";
import { attempts } from "./schema/attempts";
import { listDailyMinutes, listTypeMinutes } from "./sessionTotals";

function listScorePoints(
  { database, accountId }: AccountScope,
  since: Timestamp,
): Promise<ScorePoint[]> {
  const { id, exerciseId, exercise, recordedAt, overall } = attempts;
  return database
    .select({ id, exerciseId, exercise, recordedAt, overall })
    .from(attempts)
    .where(matchAttempts(accountId, gte(recordedAt, since)))
    .orderBy(recordedAt);
}

/** Reads the chart data of the `dayCount` days that end on `today`. */
export async function readPeriodReport(
  scope: AccountScope,
  today: LocalDate,
  dayCount: number,
): Promise<PeriodReport> {
  const fromDate = getPeriodStart(today, dayCount);
  return {
    days: buildDailySeries(await listDailyMinutes(scope, fromDate, today), today, dayCount),
    types: await listTypeMinutes(scope, fromDate, today),
    trends: buildScoreTrends(await listScorePoints(scope, getDayStart(fromDate))),
  };
}

export async function readIntonationMap(
  scope: AccountScope,
  today: LocalDate,
  transposition: Transposition,
): Promise<IntonationMap> {
  const recentAttempts = await listRecentAttempts(
    scope,
    INTONATION_WINDOW.attemptCount,
    gte(attempts.recordedAt, getDayStart(getPeriodStart(today, INTONATION_WINDOW.dayCount))),
    inArray(
      sql`json_extract(${attempts.exercise}, '$.transposition')`,
      listEquivalentTranspositions(transposition),
    ),
  );
  return buildIntonationMap(recentAttempts, transposition);
}
