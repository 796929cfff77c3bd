import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Attempt } from "@/src/domain/records";

import { syncColumns, tombstoneColumns } from "./syncColumns";

export const attempts = sqliteTable(
  "attempts",
  {
    ...syncColumns,
    ...tombstoneColumns,
    id: text().notNull(),
    sessionId: text().notNull(),
    exerciseId: text().notNull(),
    exercise: text({ mode: "json" }).$type<Attempt["exercise"]>().notNull(),
    recordedAt: text().notNull(),
    durationSec: real().notNull(),
    a4Hz: integer().notNull(),
    pitch: integer().notNull(),
    rhythm: integer().notNull(),
    tone: integer().notNull(),
    overall: integer().notNull(),
    noteResults: text({ mode: "json" }).$type<Attempt["noteResults"]>().notNull(),
    pitchTrace: text({ mode: "json" }).$type<Attempt["pitchTrace"]>(),
    intervalSemitones: integer().notNull(),
    isClipped: integer({ mode: "boolean" }).notNull(),
    goal: text().notNull(),
    audioPath: text(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index("attempts_by_time").on(table.accountId, table.recordedAt),
    index("attempts_by_exercise").on(table.accountId, table.exerciseId, table.recordedAt),
    index("attempts_by_session").on(table.accountId, table.sessionId),
    index("attempts_by_pending").on(table.accountId, table.isPending),
  ],
);
