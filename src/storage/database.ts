import { Mutex } from "async-mutex";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import {
  drizzle,
  type AsyncRemoteCallback,
  type SqliteRemoteResult,
} from "drizzle-orm/sqlite-proxy";

import { applyMigrations } from "./migrate";
import type { SqliteConnection } from "./sqliteConnection";

/** The database, or a transaction on it. Inside a transaction, query only through its argument. */
export type Database = BaseSQLiteDatabase<"async", SqliteRemoteResult>;

/** What every repository function takes: it reads and writes only this account's rows. */
export type AccountScope = { database: Database; accountId: string };

/**
 * Migrates `connection` and wraps it. There is one connection, so a mutex keeps other statements
 * out of an open transaction.
 */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  const executeQuery: AsyncRemoteCallback = async (sql, params, method) => {
    const rows = await connection.execute(sql, params);
    return { rows: method === "get" ? rows[0] : rows };
  };
  const mutex = new Mutex();
  const unlocked = drizzle(executeQuery);
  const database = drizzle((...query) => mutex.runExclusive(() => executeQuery(...query)));
  database.transaction = (operation) => mutex.runExclusive(() => unlocked.transaction(operation));

  await applyMigrations(database);
  return database;
}

export function runInTransaction<Result>(
  scope: AccountScope,
  operation: (transactionScope: AccountScope) => Promise<Result>,
): Promise<Result> {
  return scope.database.transaction((database) => operation({ ...scope, database }));
}
