import { sql } from "drizzle-orm";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

import bundle from "./migrations/migrations";

const STATEMENT_SEPARATOR = "--> statement-breakpoint";

/** Applies each missing migration in a transaction. `user_version` counts the applied ones. */
export async function applyMigrations(
  database: BaseSQLiteDatabase<"async", unknown>,
): Promise<void> {
  const scripts: string[] = Object.values(bundle.migrations);
  const [[appliedCount]] = await database.values<[number]>(sql`PRAGMA user_version`);
  if (appliedCount > scripts.length) {
    throw new Error(`Database version ${appliedCount} is newer than the app's ${scripts.length}`);
  }
  for (let index = appliedCount; index < scripts.length; index++) {
    await database.transaction(async (transaction) => {
      for (const statement of scripts[index].split(STATEMENT_SEPARATOR)) {
        await transaction.run(sql.raw(statement));
      }
      await transaction.run(sql.raw(`PRAGMA user_version = ${index + 1}`));
    });
  }
}
