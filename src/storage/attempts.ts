import { and, desc, eq, isNull, lt, max, type SQL } from "drizzle-orm";

import { formatExerciseTitle } from "@/src/domain/music/exercise";
import type { Attempt } from "@/src/domain/records";
import { getEditTimestamp, getLocalDate, getLoggedMinutes } from "@/src/domain/time";

import { runInTransaction, type AccountScope } from "./database";
import { attempts } from "./schema/attempts";
import { deleteSession, insertSession, type NewSession } from "./sessions";

export type NewAttempt = Omit<Attempt, "updatedAt">;

/** Matches the account's attempts that are not deleted and that meet `conditions`. */
export function matchAttempts(
  accountId: string,
  ...conditions: (SQL | undefined)[]
): SQL | undefined {
  return and(eq(attempts.accountId, accountId), isNull(attempts.deletedAt), ...conditions);
}

export function buildAttemptSession(attempt: NewAttempt): NewSession {
  return {
    id: attempt.sessionId,
    date: getLocalDate(new Date(attempt.recordedAt)),
    startedAt: attempt.recordedAt,
    minutes: getLoggedMinutes(attempt.durationSec),
    type: attempt.exercise.kind,
    note: formatExerciseTitle(attempt.exercise),
    source: "auto",
  };
}

/** Saves the attempt and its practice session together, or neither. */
export function saveAttempt(scope: AccountScope, attempt: NewAttempt, now: Date): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    await insertSession(transaction, buildAttemptSession(attempt), now);
    const syncState = { accountId: scope.accountId, updatedAt: now.toISOString(), isPending: true };
    await transaction.database.insert(attempts).values({ ...attempt, ...syncState });
  });
}

/** Deletes the attempt and its practice session. The caller deletes the recording. */
export function deleteAttempt(scope: AccountScope, attempt: Attempt, now: Date): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    const updatedAt = getEditTimestamp(now, attempt.updatedAt);
    await transaction.database
      .update(attempts)
      .set({ updatedAt, deletedAt: updatedAt, audioPath: null, isPending: true })
      .where(matchAttempts(scope.accountId, eq(attempts.id, attempt.id)));
    await deleteSession(transaction, attempt.sessionId, now);
  });
}

/** Returns the newest attempts first. */
export function listRecentAttempts(
  { database, accountId }: AccountScope,
  limit: number,
  ...conditions: SQL[]
): Promise<Attempt[]> {
  return database
    .select()
    .from(attempts)
    .where(matchAttempts(accountId, ...conditions))
    .orderBy(desc(attempts.recordedAt))
    .limit(limit);
}

export async function findAttempt(
  { database, accountId }: AccountScope,
  id: string,
): Promise<Attempt | null> {
  const [row] = await database
    .select()
    .from(attempts)
    .where(matchAttempts(accountId, eq(attempts.id, id)));
  return row ?? null;
}

/** Returns the attempt at the same exercise that came just before `attempt`. */
export async function findPreviousAttempt(
  scope: AccountScope,
  attempt: Pick<Attempt, "exerciseId" | "recordedAt">,
): Promise<Attempt | null> {
  const [previous] = await listRecentAttempts(
    scope,
    1,
    eq(attempts.exerciseId, attempt.exerciseId),
    lt(attempts.recordedAt, attempt.recordedAt),
  );
  return previous ?? null;
}

/** Returns the best overall score at an exercise, among attempts before `before` if it is given. */
export async function findBestScore(
  { database, accountId }: AccountScope,
  exerciseId: string,
  before?: string,
): Promise<number | null> {
  const timeCondition = before ? lt(attempts.recordedAt, before) : undefined;
  const [row] = await database
    .select({ overall: max(attempts.overall) })
    .from(attempts)
    .where(matchAttempts(accountId, eq(attempts.exerciseId, exerciseId), timeCondition));
  return row.overall;
}
