import { integer, text } from "drizzle-orm/sqlite-core";

/** Columns of every table whose rows are synced. */
export const syncColumns = {
  accountId: text().notNull(),
  updatedAt: text().notNull(),
  /** True from a local change until the server has acknowledged it. */
  isPending: integer({ mode: "boolean" }).notNull(),
  /** The `updatedAt` of a version that the server rejected. That version is not pushed again. */
  rejectedUpdatedAt: text(),
};

/** A row with `deletedAt` is a tombstone: hidden from the player, and kept until the server has it. */
export const tombstoneColumns = { deletedAt: text() };
