import { between, desc, eq, lt } from "drizzle-orm";

import type { ListedSession } from "@/src/domain/progress/sessionDays";
import type { LocalDate, PracticeSession } from "@/src/domain/records";
import { getEditTimestamp } from "@/src/domain/time";

import { matchAttempts } from "./attempts";
import { runInTransaction, type AccountScope } from "./database";
import { attempts } from "./schema/attempts";
import { sessions } from "./schema/sessions";
import { insertSession, matchSessions, updateSession } from "./sessions";

export const PAGE_DAY_COUNT = 14;

/** `nextCursor` is null on the last page. */
export type SessionPage = { sessions: ListedSession[]; nextCursor: LocalDate | null };

/**
 * Returns the sessions of the newest practice days before `cursor`, newest first. A page holds
 * whole days, so that no day's total or group is split.
 */
export async function listSessionPage(
  { database, accountId }: AccountScope,
  cursor: LocalDate | null,
): Promise<SessionPage> {
  const days = await database
    .selectDistinct({ date: sessions.date })
    .from(sessions)
    .where(matchSessions(accountId, cursor ? lt(sessions.date, cursor) : undefined))
    .orderBy(desc(sessions.date))
    .limit(PAGE_DAY_COUNT + 1);
  if (days.length === 0) return { sessions: [], nextCursor: null };

  const oldestDate = days[Math.min(days.length, PAGE_DAY_COUNT) - 1].date;
  const rows = await database
    .select({ session: sessions, attempt: { id: attempts.id, overall: attempts.overall } })
    .from(sessions)
    .leftJoin(attempts, matchAttempts(accountId, eq(attempts.sessionId, sessions.id)))
    .where(matchSessions(accountId, between(sessions.date, oldestDate, days[0].date)))
    .orderBy(desc(sessions.date), desc(sessions.startedAt), desc(sessions.id));
  return {
    sessions: rows.map(({ session, attempt }) => ({ ...session, attempt })),
    nextCursor: days.length > PAGE_DAY_COUNT ? oldestDate : null,
  };
}

/** A tombstone is final, so a deleted session returns under `newId`, and its attempt follows it. */
export function restoreSession(
  scope: AccountScope,
  session: PracticeSession,
  newId: string,
  now: Date,
): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    await insertSession(transaction, { ...session, id: newId }, now);
    const isLinked = matchAttempts(scope.accountId, eq(attempts.sessionId, session.id));
    const [attempt] = await transaction.database
      .select({ updatedAt: attempts.updatedAt })
      .from(attempts)
      .where(isLinked);
    if (!attempt) return;
    const updatedAt = getEditTimestamp(now, attempt.updatedAt);
    await transaction.database
      .update(attempts)
      .set({ sessionId: newId, updatedAt, isPending: true })
      .where(isLinked);
  });
}

/** Saves an edit. If the session was deleted in the meantime, it is restored under `fallbackId`. */
export async function saveEditedSession(
  scope: AccountScope,
  session: PracticeSession,
  fallbackId: string,
  now: Date,
): Promise<void> {
  const { date, startedAt, minutes, type, note } = session;
  const changes = { date, startedAt, minutes, type, note };
  const isUpdated = await updateSession(scope, session.id, changes, now);
  if (!isUpdated) await restoreSession(scope, session, fallbackId, now);
}
