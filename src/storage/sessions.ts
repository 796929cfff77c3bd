import { and, between, desc, eq, isNull, type SQL } from "drizzle-orm";

import type { LocalDate, PracticeSession } from "@/src/domain/records";
import { getEditTimestamp } from "@/src/domain/time";

import { runInTransaction, type AccountScope } from "./database";
import { sessions } from "./schema/sessions";

export type NewSession = Omit<PracticeSession, "updatedAt">;
export type SessionChanges = Partial<Omit<NewSession, "id" | "source">>;

/** Matches the account's sessions that are not deleted and that meet `conditions`. */
export function matchSessions(
  accountId: string,
  ...conditions: (SQL | undefined)[]
): SQL | undefined {
  return and(eq(sessions.accountId, accountId), isNull(sessions.deletedAt), ...conditions);
}

export async function findSession(
  { database, accountId }: AccountScope,
  id: string,
): Promise<PracticeSession | null> {
  const [row] = await database
    .select()
    .from(sessions)
    .where(matchSessions(accountId, eq(sessions.id, id)));
  return row ?? null;
}

/** Returns the newest sessions first. Both bounds are inclusive. */
export function listSessionsBetween(
  { database, accountId }: AccountScope,
  fromDate: LocalDate,
  toDate: LocalDate,
  limit: number,
): Promise<PracticeSession[]> {
  return database
    .select()
    .from(sessions)
    .where(matchSessions(accountId, between(sessions.date, fromDate, toDate)))
    .orderBy(desc(sessions.date), desc(sessions.startedAt))
    .limit(limit);
}

export async function insertSession(
  { database, accountId }: AccountScope,
  session: NewSession,
  now: Date,
): Promise<void> {
  const syncState = { accountId, updatedAt: now.toISOString(), deletedAt: null, isPending: true };
  await database.insert(sessions).values({ ...session, ...syncState });
}

/** Returns false when the session does not exist or was deleted. */
export function updateSession(
  scope: AccountScope,
  id: string,
  changes: SessionChanges & { deletedAt?: string },
  now: Date,
): Promise<boolean> {
  return runInTransaction(scope, async (transaction) => {
    const previous = await findSession(transaction, id);
    if (!previous) return false;
    await transaction.database
      .update(sessions)
      .set({ ...changes, updatedAt: getEditTimestamp(now, previous.updatedAt), isPending: true })
      .where(matchSessions(scope.accountId, eq(sessions.id, id)));
    return true;
  });
}

export async function deleteSession(scope: AccountScope, id: string, now: Date): Promise<void> {
  await updateSession(scope, id, { note: "", deletedAt: now.toISOString() }, now);
}
