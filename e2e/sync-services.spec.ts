// The app's auth and sync services in Node, against the real server.
import "@/scripts/registerSqlImports";

import { expect, test } from "@playwright/test";

import type { AppServices } from "@/src/services/appServices";
import { deleteAttempt, findAttempt, saveAttempt } from "@/src/storage/attempts";
import { findSession, insertSession, updateSession } from "@/src/storage/sessions";
import { countUnsyncedRows } from "@/src/storage/sync/localChanges";
import { getScope, signInAs, syncOnce } from "@/src/testing/accounts";
import { buildAttempt, buildSession } from "@/src/testing/fixtures";

import { createAccount, listServerMinutes, readServerRows } from "./support/accounts";
import { API_URL, createEmail, createSignedInDevice } from "./support/devices";
import { readSnapshot } from "./support/snapshot";

const EMPTY_SNAPSHOT = { profile: [], sessions: [], attempts: [], lessonProgress: [] };

/** Runs `action` once, after the server has answered a /sync request and before the app knows. */
function actInFlight(device: AppServices, action: () => Promise<unknown>): void {
  const middleware = {
    async onResponse() {
      device.api.eject(middleware);
      await action();
    },
  };
  device.api.use(middleware);
}

function recordDeletedPaths(device: AppServices): string[] {
  const deletedPaths: string[] = [];
  device.recordingFiles.delete = async (paths) => void deletedPaths.push(...paths);
  return deletedPaths;
}

test("emoji and Japanese notes survive the round trip", async () => {
  const note = "ロングトーン練習、𠮷田先生と 🎺👩‍👩‍👧 café";

  const { email } = await createAccount([buildSession({ note })]);

  expect((await readServerRows(email)).sessions).toMatchObject([{ note }]);
});

test("two accounts on one device keep their own rows under the same record id", async () => {
  const { email, device } = await createAccount([buildSession({ minutes: 10 })]);
  const otherEmail = createEmail();
  await device.auth.signOut();
  await signInAs(device, otherEmail);
  await insertSession(getScope(device), buildSession({ minutes: 20 }), new Date());
  await syncOnce(device);

  await device.auth.signOut();
  await signInAs(device, email);
  await syncOnce(device);

  expect(await findSession(getScope(device), "session-1")).toMatchObject({ minutes: 10 });
  expect(await listServerMinutes(email)).toEqual([10]);
  expect(await listServerMinutes(otherEmail)).toEqual([20]);
});

test("an edit made during a push is pushed too", async () => {
  const { email, device } = await createAccount([]);
  const scope = getScope(device);
  await insertSession(scope, buildSession(), new Date());
  actInFlight(device, () => updateSession(scope, "session-1", { minutes: 40 }, new Date()));

  await syncOnce(device);

  expect(await listServerMinutes(email)).toEqual([40]);
});

test("a rejected record blocks no other, and is pushed again only after an edit", async () => {
  const sessions = [buildSession({ id: "a", minutes: 601 }), buildSession({ id: "b" })];
  const { email, device } = await createAccount(sessions);
  const scope = getScope(device);
  const methods: string[] = [];
  device.api.use({ onRequest: ({ request }) => void methods.push(request.method) });
  await syncOnce(device);
  expect(methods).toEqual(["GET"]);
  expect(await countUnsyncedRows(scope)).toEqual({ pendingCount: 0, rejectedCount: 1 });
  expect(await listServerMinutes(email)).toEqual([25]);

  await updateSession(scope, "a", { minutes: 60 }, new Date());
  await syncOnce(device);

  expect(await countUnsyncedRows(scope)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  expect(await listServerMinutes(email)).toEqual([60, 25]);
});

test("a note with half an emoji blocks no other record", async () => {
  const sessions = [buildSession({ id: "a", note: "🎺"[0] }), buildSession({ id: "b" })];

  const { email } = await createAccount(sessions);

  expect((await readServerRows(email)).sessions.map(({ id }) => id)).toContain("b");
});

test("a pulled tombstone deletes the attempt's recording", async () => {
  const { email, device } = await createAccount([]);
  const deletedPaths = recordDeletedPaths(device);
  await saveAttempt(getScope(device), buildAttempt({ audioPath: "take.wav" }), new Date());
  await syncOnce(device);
  const otherDevice = await createSignedInDevice(email);
  await syncOnce(otherDevice);
  const attempt = (await findAttempt(getScope(otherDevice), "attempt-1"))!;
  await deleteAttempt(getScope(otherDevice), attempt, new Date());
  await syncOnce(otherDevice);

  await syncOnce(device);

  expect(attempt.audioPath).toBeNull();
  expect(deletedPaths).toEqual(["take.wav"]);
});

test("a pull in flight writes nothing once another account has signed in", async () => {
  const { email } = await createAccount([buildSession()]);
  const device = await createSignedInDevice(email);
  const firstScope = getScope(device);
  actInFlight(device, async () => {
    await device.auth.signOut();
    await signInAs(device, createEmail());
  });

  await expect(syncOnce(device)).rejects.toThrow("no longer the active account");

  expect(await readSnapshot(firstScope)).toEqual(EMPTY_SNAPSHOT);
  expect(await readSnapshot(getScope(device))).toEqual(EMPTY_SNAPSHOT);
});

test("a pull in flight does not bring back a deleted account's rows", async () => {
  const { email } = await createAccount([buildSession()]);
  const device = await createSignedInDevice(email);
  const scope = getScope(device);
  actInFlight(device, () => device.auth.deleteAccount());

  await expect(syncOnce(device)).rejects.toThrow("no longer the active account");

  expect(await readSnapshot(scope)).toEqual(EMPTY_SNAPSHOT);
});

test("a deleted account's other device erases its rows and recordings, and uploads none", async () => {
  const { email, device } = await createAccount([buildSession()]);
  const scope = getScope(device);
  const deletedPaths = recordDeletedPaths(device);
  await saveAttempt(scope, buildAttempt({ audioPath: "take.wav" }), new Date());
  await (await createSignedInDevice(email)).auth.deleteAccount();

  await expect(syncOnce(device)).rejects.toMatchObject({ code: "account_deleted" });

  expect(await readSnapshot(scope)).toEqual(EMPTY_SNAPSHOT);
  expect(deletedPaths).toEqual(["take.wav"]);
  expect(await readServerRows(email)).toEqual(EMPTY_SNAPSHOT);
});

test("signing out revokes the token", async () => {
  const device = await createSignedInDevice(createEmail());
  const headers = { Authorization: `Bearer ${device.auth.state.getState().token}` };

  await device.auth.signOut();

  await expect.poll(async () => (await fetch(`${API_URL}/sync`, { headers })).status).toBe(401);
});
