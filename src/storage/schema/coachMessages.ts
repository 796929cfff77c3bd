import { index, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { CoachMessage } from "@/src/domain/coach/messages";

export const coachMessages = sqliteTable(
  "coach_messages",
  {
    accountId: text().notNull(),
    id: text().notNull(),
    role: text().$type<CoachMessage["role"]>().notNull(),
    text: text().notNull(),
    links: text({ mode: "json" }).$type<CoachMessage["links"]>().notNull(),
    status: text().$type<CoachMessage["status"]>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index("coach_messages_by_time").on(table.accountId, table.createdAt),
  ],
);
