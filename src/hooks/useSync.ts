import {
  focusManager,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { subscribeToLiveEvents } from "@/src/services/sync/liveEvents";
import type { SyncState } from "@/src/services/sync/syncService";
import { clearRejections } from "@/src/storage/sync/localChanges";
import { readSyncSummary, type SyncSummary } from "@/src/storage/sync/syncState";

import { useAccount, useIsLinked } from "./useAccount";
import { useIsOnline } from "./useConnectivity";
import { recheckEntitlement } from "./useEntitlement";
import { invalidateRecords, useRecordMutation, useRecordQuery } from "./useRecords";
import { useServices } from "./useServices";

export function useSyncState(): SyncState {
  return useStore(useServices().sync.state);
}

/** Has no data for a guest. */
export function useSyncSummary(): UseQueryResult<SyncSummary> {
  return useRecordQuery(["syncSummary"], readSyncSummary, { enabled: useIsLinked() });
}

/** Syncs at once, and gives rejected records another try. */
export function useManualSync(): UseMutationResult<void, Error, void> {
  const { sync } = useServices();
  return useRecordMutation(async (scope) => {
    await clearRejections(scope);
    sync.syncNow();
  });
}

function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/** Refreshes the screens once at the end of a run, rather than after each page. */
function useRefreshAfterSync(): void {
  const { sync } = useServices();
  const queryClient = useQueryClient();
  const { refetch: refetchSummary } = useSyncSummary();
  useEffect(
    () =>
      sync.state.subscribe(({ phase, receivedCount }) => {
        if (phase === "syncing") return;
        void (receivedCount > 0 ? invalidateRecords(queryClient) : refetchSummary());
      }),
    [sync, queryClient, refetchSummary],
  );
}

function useLiveEvents(isEnabled: boolean): void {
  const { apiBaseUrl, auth, sync } = useServices();
  const queryClient = useQueryClient();
  const token = useStore(auth.state, (state) => state.token);
  useEffect(() => {
    if (!isEnabled || !token) return;
    return subscribeToLiveEvents(apiBaseUrl, token, {
      onRecordsChanged: sync.syncNow,
      onEntitlementChanged: () => void recheckEntitlement(queryClient),
    });
  }, [isEnabled, apiBaseUrl, token, sync, queryClient]);
}

/**
 * Syncs on sign-in, on reconnect, on entering or leaving the foreground, after local edits and on
 * the server's hint. Mounted once.
 */
export function useAutomaticSync(): void {
  const { sync } = useServices();
  const accountId = useAccount()?.id;
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const { data: summary, dataUpdatedAt } = useSyncSummary();
  const hasPendingRows = !!summary?.pendingCount;
  useRefreshAfterSync();
  useLiveEvents(accountId !== undefined && isOnline && isInForeground);

  useEffect(() => {
    if (isOnline) sync.syncNow();
    return sync.stop;
  }, [sync, accountId, isOnline, isInForeground]);

  // Every write refreshes the summary, so this sees each local edit.
  useEffect(() => {
    if (hasPendingRows && isOnline) sync.syncAfterEdit();
  }, [sync, hasPendingRows, isOnline, dataUpdatedAt]);
}
