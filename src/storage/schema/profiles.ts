import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Instrument, Level, Transposition } from "@/src/domain/music/instruments";

import { syncColumns } from "./syncColumns";

export const profiles = sqliteTable(
  "profiles",
  {
    ...syncColumns,
    instrument: text().$type<Instrument>().notNull(),
    transposition: text().$type<Transposition>().notNull(),
    level: text().$type<Level>().notNull(),
    dailyTargetMin: integer().notNull(),
    a4Hz: integer().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId] })],
);
