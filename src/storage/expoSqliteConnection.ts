import { openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection } from "./sqliteConnection";

export async function openExpoSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync("windway.db");
  await database.execAsync("PRAGMA journal_mode = WAL");
  return {
    async execute(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
