import { primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Small JSON values that stay on this device, such as remembered settings and caches. */
export const storedValues = sqliteTable(
  "stored_values",
  {
    accountId: text().notNull(),
    key: text().notNull(),
    value: text({ mode: "json" }),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.key] })],
);
