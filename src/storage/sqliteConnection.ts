export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement, and returns its rows as arrays in column order. */
  execute(sql: string, params: SqliteValue[]): Promise<unknown[][]>;
}
