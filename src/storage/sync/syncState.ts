import type { Timestamp } from "@/src/domain/records";

import type { AccountScope } from "../database";
import { findProfile } from "../profiles";
import { defineStoredValue } from "../storedValues";
import { countUnsyncedRows, type UnsyncedCounts } from "./localChanges";

/** The account's revision up to which this device has every change. */
export const storedCursor = defineStoredValue<number>("syncCursor");
/** When a sync last ran to its end. */
export const storedSyncTime = defineStoredValue<Timestamp>("lastSyncedAt");

export type SyncSummary = UnsyncedCounts & {
  lastSyncedAt: Timestamp | null;
  /** True when a complete sync has brought no profile. */
  isNewAccount: boolean;
};

export async function readSyncSummary(scope: AccountScope): Promise<SyncSummary> {
  const lastSyncedAt = await storedSyncTime.read(scope);
  const isNewAccount = lastSyncedAt !== null && (await findProfile(scope)) === null;
  return { ...(await countUnsyncedRows(scope)), lastSyncedAt, isNewAccount };
}
