import initSqlJs from "sql.js";

import type { SqliteConnection } from "@/src/storage/sqliteConnection";

/** Opens an empty in-memory SQLite database. */
export async function openSqlJsConnection(): Promise<SqliteConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return { execute: async (sql, params) => database.exec(sql, params)[0]?.values ?? [] };
}
