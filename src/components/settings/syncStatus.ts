import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import { formatCount } from "@/src/domain/text";
import type { SyncState } from "@/src/services/sync/syncService";
import type { SyncSummary } from "@/src/storage/sync/syncState";

const JUST_NOW_MS = 60_000;

export type SyncStatus = {
  kind: "synced" | "active" | "offline" | "problem";
  title: string;
  detail: string;
};

type Inputs = { state: SyncState; summary: SyncSummary; isOnline: boolean; now: Date };

function formatLastSync(lastSyncedAt: string | null, now: Date): string {
  if (!lastSyncedAt) return "Not synced yet";
  if (now.getTime() - Date.parse(lastSyncedAt) < JUST_NOW_MS) return "Synced just now";
  return `Synced ${formatDistanceStrict(lastSyncedAt, now)} ago`;
}

export function getSyncStatus({ state, summary, isOnline, now }: Inputs): SyncStatus {
  const { pendingCount, rejectedCount, lastSyncedAt } = summary;
  const detail =
    pendingCount > 0
      ? `${formatCount(pendingCount, "change")} waiting on this phone`
      : formatLastSync(lastSyncedAt, now);

  if (!isOnline) return { kind: "offline", title: "Offline", detail };
  if (state.phase === "failed") return { kind: "problem", title: "Couldn't sync", detail };
  if (state.phase === "syncing" && state.remainingCount > 0) {
    const remaining = `${formatCount(state.remainingCount, "change")} still to fetch`;
    return { kind: "active", title: "Syncing…", detail: remaining };
  }
  if (state.phase === "syncing" || pendingCount > 0) {
    return { kind: "active", title: "Syncing…", detail };
  }
  if (rejectedCount > 0) {
    return {
      kind: "problem",
      title: `${formatCount(rejectedCount, "change")} couldn't be backed up`,
      detail: "Kept on this phone. Everything else is synced.",
    };
  }
  return { kind: "synced", title: "Up to date", detail };
}
