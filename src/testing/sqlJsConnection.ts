import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";

import type { SqliteConnection } from "@/src/storage/sqliteConnection";

const openDatabases: SqlJsDatabase[] = [];

/** Opens an empty in-memory SQLite database. */
export async function openSqlJsConnection(): Promise<SqliteConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  openDatabases.push(database);
  return { execute: async (sql, params) => database.exec(sql, params)[0]?.values ?? [] };
}

/** sql.js fails once a process has a few thousand databases open. */
export function closeSqlJsConnections(): void {
  openDatabases.splice(0).forEach((database) => database.close());
}
