import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { syncColumns } from "./syncColumns";

export const lessonProgress = sqliteTable(
  "lesson_progress",
  {
    ...syncColumns,
    lessonId: text().notNull(),
    watchedSec: integer().notNull(),
    positionSec: integer().notNull(),
    completed: integer({ mode: "boolean" }).notNull(),
    completedUpdatedAt: text(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.lessonId] })],
);
