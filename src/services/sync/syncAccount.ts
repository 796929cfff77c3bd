import type { FetchOptions } from "openapi-fetch";

import { getAuthHeaders, sendRequest, type ApiClient } from "@/src/services/api/client";
import type { paths } from "@/src/services/api/schema";
import type { RecordingFiles } from "@/src/services/audio/types";
import type { Clock } from "@/src/services/clock";
import { runForActiveAccount } from "@/src/storage/activeAccount";
import type { AccountScope } from "@/src/storage/database";
import { countChanges, type Changes } from "@/src/storage/sync/collections";
import { acknowledgePush, readPushBatch } from "@/src/storage/sync/localChanges";
import { applyRemoteChanges } from "@/src/storage/sync/remoteChanges";
import { storedCursor, storedSyncTime } from "@/src/storage/sync/syncState";

/** The server's limit for each list of a push. */
const PUSH_PAGE_SIZE = 100;
const PULL_PAGE_SIZE = 200;
/** A full page of attempts is about 500 kB. */
const PAGE_TIMEOUT_MS = 60_000;

type PushBody = FetchOptions<paths["/sync"]["post"]>["body"];

export type SyncContext = {
  api: ApiClient;
  clock: Clock;
  recordingFiles: RecordingFiles;
  scope: AccountScope;
  /** The token of `scope`'s account. Requests keep it, even if another account signs in. */
  token: string;
  /** Replaces both page sizes. */
  pageSize?: number;
  /** Called after records from the server have been stored. */
  onReceived?(recordCount: number, remainingCount: number): void;
};

/** Stores `changes` in one transaction with `updateState`, which runs first. */
async function storeResponse(
  { scope, recordingFiles, onReceived }: SyncContext,
  changes: Changes,
  remainingCount: number,
  updateState: (transaction: AccountScope) => Promise<void>,
): Promise<void> {
  const audioPaths = await runForActiveAccount(scope, async (transaction) => {
    await updateState(transaction);
    return applyRemoteChanges(transaction, changes);
  });
  onReceived?.(countChanges(changes), remainingCount);
  await recordingFiles.delete(audioPaths);
}

/** Returns false when there was nothing to push. */
async function pushPage(context: SyncContext): Promise<boolean> {
  const { api, scope, token, pageSize = PUSH_PAGE_SIZE } = context;
  const batch = await runForActiveAccount(scope, (current) => readPushBatch(current, pageSize));
  if (countChanges(batch.changes) === 0) return false;

  // The schema narrows some strings to enums, and the server checks each record itself.
  const body = batch.changes as PushBody;
  const headers = getAuthHeaders(token);
  const { corrections, rejected, previousRevision, revision } = await sendRequest(
    (signal) => api.POST("/sync", { body, headers, signal }),
    PAGE_TIMEOUT_MS,
  );
  await storeResponse(context, corrections, 0, async (transaction) => {
    await acknowledgePush(transaction, batch, rejected);
    // If no other device has written since the cursor, the pull can skip this upload.
    const cursor = (await storedCursor.read(transaction)) ?? 0;
    if (cursor === previousRevision) await storedCursor.write(transaction, revision);
  });
  return true;
}

/** Returns false after the last page. */
async function pullPage(context: SyncContext): Promise<boolean> {
  const { api, scope, token, pageSize = PULL_PAGE_SIZE } = context;
  const query = { since: (await storedCursor.read(scope)) ?? 0, limit: pageSize };
  const { changes, cursor, remainingCount } = await sendRequest(
    (signal) => api.GET("/sync", { params: { query }, headers: getAuthHeaders(token), signal }),
    PAGE_TIMEOUT_MS,
  );
  await storeResponse(context, changes, remainingCount, (transaction) =>
    storedCursor.write(transaction, cursor),
  );
  return remainingCount > 0;
}

/**
 * Pushes every pending row, then pulls every change. Each page commits by itself, so a failed run
 * resumes where it stopped. A device must not run two of these at once.
 */
export async function syncAccount(context: SyncContext): Promise<void> {
  while (await pushPage(context));
  while (await pullPage(context));
  await runForActiveAccount(context.scope, (transaction) =>
    storedSyncTime.write(transaction, context.clock.getNow().toISOString()),
  );
}
