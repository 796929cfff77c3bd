import { eq } from "drizzle-orm";

import type { AccountScope } from "@/src/storage/database";
import { COLLECTIONS, type SyncedTable } from "@/src/storage/sync/collections";

export type Snapshot = {
  [Name in keyof typeof COLLECTIONS]: (typeof COLLECTIONS)[Name]["table"]["$inferSelect"][];
};

/** Reads every row of the account, with tombstones and pending flags, in a fixed order. */
export async function readSnapshot({ database, accountId }: AccountScope): Promise<Snapshot> {
  const snapshot: Record<string, unknown> = {};
  for (const [name, { table, idColumn }] of Object.entries(COLLECTIONS)) {
    snapshot[name] = await database
      .select()
      .from(table as SyncedTable)
      .where(eq(table.accountId, accountId))
      .orderBy(idColumn);
  }
  return snapshot as Snapshot;
}
