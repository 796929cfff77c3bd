import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { PracticeSession, SessionType } from "@/src/domain/records";

import { syncColumns, tombstoneColumns } from "./syncColumns";

export const sessions = sqliteTable(
  "sessions",
  {
    ...syncColumns,
    ...tombstoneColumns,
    id: text().notNull(),
    date: text().notNull(),
    startedAt: text().notNull(),
    minutes: integer().notNull(),
    type: text().$type<SessionType>().notNull(),
    note: text().notNull(),
    source: text().$type<PracticeSession["source"]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index("sessions_by_date").on(table.accountId, table.date, table.startedAt, table.id),
    index("sessions_by_pending").on(table.accountId, table.isPending),
  ],
);
