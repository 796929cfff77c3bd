import { and, desc, eq } from "drizzle-orm";

import type { CoachMessage } from "@/src/domain/coach/messages";
import { getEditTimestamp } from "@/src/domain/time";

import { runInTransaction, type AccountScope, type Database } from "./database";
import { coachMessages } from "./schema/coachMessages";

/** Returns the latest `limit` messages, oldest first. */
export async function listMessages(
  { database, accountId }: AccountScope,
  limit: number,
  status?: CoachMessage["status"],
): Promise<CoachMessage[]> {
  const rows = await database
    .select()
    .from(coachMessages)
    .where(and(eq(coachMessages.accountId, accountId), status && eq(coachMessages.status, status)))
    .orderBy(desc(coachMessages.createdAt))
    .limit(limit);
  return rows.reverse();
}

/** Puts the message at the end of the thread. A retry moves the message that has its id there. */
export function appendMessage(
  scope: AccountScope,
  message: Omit<CoachMessage, "createdAt">,
  now: Date,
): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    const [latest] = await listMessages(transaction, 1);
    const row = { ...message, createdAt: getEditTimestamp(now, latest?.createdAt) };
    await transaction.database
      .insert(coachMessages)
      .values({ ...row, accountId: scope.accountId })
      .onConflictDoUpdate({ target: [coachMessages.accountId, coachMessages.id], set: row });
  });
}

/** Returns false when the message no longer exists. */
export async function setMessageStatus(
  { database, accountId }: AccountScope,
  id: string,
  status: CoachMessage["status"],
): Promise<boolean> {
  const rows = await database
    .update(coachMessages)
    .set({ status })
    .where(and(eq(coachMessages.accountId, accountId), eq(coachMessages.id, id)))
    .returning({ id: coachMessages.id });
  return rows.length > 0;
}

/** Runs at start-up, when a message that is still `sending` belongs to a process that was killed. */
export async function failInterruptedMessages(database: Database): Promise<void> {
  await database
    .update(coachMessages)
    .set({ status: "failed" })
    .where(eq(coachMessages.status, "sending"));
}
