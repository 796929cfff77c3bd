import { index, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const coachMessages = sqliteTable(
  "coach_messages",
  {
    accountId: text().notNull(),
    id: text().notNull(),
    role: text().$type<"user" | "coach">().notNull(),
    text: text().notNull(),
    links: text({ mode: "json" }).notNull(),
    status: text().$type<"sending" | "sent" | "failed">().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index("coach_messages_by_time").on(table.accountId, table.createdAt),
  ],
);
