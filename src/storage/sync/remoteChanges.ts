import { and, eq, inArray, sql, type SQL } from "drizzle-orm";

import type { AccountScope } from "../database";
import { attempts } from "../schema/attempts";
import { sessions } from "../schema/sessions";
import { COLLECTIONS, type Changes, type CollectionName, type Tombstone } from "./collections";

/** Overwrites the fields that `records` carry, except in rows that wait for a push. */
async function upsertRecords(
  { database, accountId }: AccountScope,
  collection: CollectionName,
  records: object[],
): Promise<void> {
  if (records.length === 0) return;
  const { table, idColumn } = COLLECTIONS[collection];
  const rows = records.map((record) => ({ ...record, accountId, isPending: false }));
  const newValues = Object.keys(records[0]).map((name): [string, SQL] => [
    name,
    sql`excluded.${sql.identifier(name)}`,
  ]);
  await database
    .insert(table)
    .values(rows as (typeof table.$inferInsert)[])
    .onConflictDoUpdate({
      target: [...new Set([table.accountId, idColumn])],
      set: Object.fromEntries(newValues),
      setWhere: eq(table.isPending, false),
    });
}

function splitRecords(records: ({ id: string } & Partial<Tombstone>)[]): {
  live: object[];
  deletedIds: string[];
} {
  return {
    live: records.filter(({ deletedAt }) => !deletedAt),
    deletedIds: records.filter(({ deletedAt }) => deletedAt).map(({ id }) => id),
  };
}

/**
 * Stores the server's versions. A tombstone also removes a pending row, since deletions win.
 * Returns the `audioPath` of each removed attempt, for the caller to delete.
 */
export async function applyRemoteChanges(scope: AccountScope, changes: Changes): Promise<string[]> {
  const { database, accountId } = scope;
  const sessionChanges = splitRecords(changes.sessions);
  const attemptChanges = splitRecords(changes.attempts);
  await upsertRecords(scope, "profile", changes.profile ? [changes.profile] : []);
  await upsertRecords(scope, "sessions", sessionChanges.live);
  await upsertRecords(scope, "attempts", attemptChanges.live);
  await upsertRecords(scope, "lessonProgress", changes.lessonProgress);

  if (sessionChanges.deletedIds.length > 0) {
    await database
      .delete(sessions)
      .where(
        and(eq(sessions.accountId, accountId), inArray(sessions.id, sessionChanges.deletedIds)),
      );
  }
  if (attemptChanges.deletedIds.length === 0) return [];
  const removedRows = await database
    .delete(attempts)
    .where(and(eq(attempts.accountId, accountId), inArray(attempts.id, attemptChanges.deletedIds)))
    .returning({ audioPath: attempts.audioPath });
  return removedRows.flatMap(({ audioPath }) => audioPath ?? []);
}
