import { and, eq, isNotNull, isNull, sql, type Name } from "drizzle-orm";

import type { AccountScope, Database } from "./database";
import { attempts } from "./schema/attempts";
import { lessonProgress } from "./schema/lessonProgress";
import { sessions } from "./schema/sessions";
import { storedValues } from "./schema/storedValues";

/** Reads the tables from SQLite's catalogue, so that a new table cannot be left out. */
async function listAccountTables(database: Database): Promise<Name[]> {
  const rows = await database.values<[string]>(sql`
    SELECT entry.name FROM sqlite_master entry, pragma_table_info(entry.name) field
    WHERE entry.type = 'table' AND field.name = 'accountId'`);
  return rows.map(([name]) => sql.identifier(name));
}

export async function listAudioPaths({ database, accountId }: AccountScope): Promise<string[]> {
  const rows = await database
    .select({ audioPath: attempts.audioPath })
    .from(attempts)
    .where(and(eq(attempts.accountId, accountId), isNotNull(attempts.audioPath)));
  return rows.flatMap(({ audioPath }) => audioPath ?? []);
}

/** Call it inside a transaction. */
export async function eraseAccountRows({ database, accountId }: AccountScope): Promise<void> {
  for (const table of await listAccountTables(database)) {
    await database.run(sql`DELETE FROM ${table} WHERE accountId = ${accountId}`);
  }
}

/** Merges by the server's rules: maximum watch time, later position, later completion change. */
async function mergeLessonProgress(source: AccountScope, targetId: string): Promise<void> {
  const hasLaterCompletion = sql`source.completedUpdatedAt > coalesce(target.completedUpdatedAt, '')`;
  await source.database.run(sql`
    UPDATE ${lessonProgress} AS target SET
      watchedSec = max(target.watchedSec, source.watchedSec),
      positionSec = iif(source.updatedAt > target.updatedAt, source.positionSec, target.positionSec),
      completed = iif(${hasLaterCompletion}, source.completed, target.completed),
      completedUpdatedAt =
        iif(${hasLaterCompletion}, source.completedUpdatedAt, target.completedUpdatedAt),
      updatedAt = max(target.updatedAt, source.updatedAt),
      isPending = true
    FROM ${lessonProgress} AS source
    WHERE target.accountId = ${targetId} AND source.accountId = ${source.accountId}
      AND source.lessonId = target.lessonId`);
}

/**
 * Gives the rows of `source` to `targetId`, inside the caller's transaction. Where the target
 * already has a row with the same key, lesson progress is merged, a session gets a new id, and in
 * any other table the target's row stays.
 */
export async function transferAccountRows(source: AccountScope, targetId: string): Promise<void> {
  const { database, accountId } = source;
  await mergeLessonProgress(source, targetId);
  await database
    .delete(storedValues)
    .where(and(eq(storedValues.accountId, targetId), isNull(storedValues.value)));
  for (const table of await listAccountTables(database)) {
    await database.run(
      sql`UPDATE OR IGNORE ${table} SET accountId = ${targetId} WHERE accountId = ${accountId}`,
    );
  }
  await database
    .update(sessions)
    .set({ accountId: targetId, id: sql`lower(hex(randomblob(16)))` })
    .where(eq(sessions.accountId, accountId));
  await eraseAccountRows(source);
}
