import { NOW } from "@/src/testing/fixtures";

import { getSyncStatus } from "../syncStatus";

function describeStatus({ isOnline = true, ...values }) {
  const state = { phase: "idle", remainingCount: 0, ...values };
  const summary = { pendingCount: 0, rejectedCount: 0, lastSyncedAt: NOW.toISOString(), ...values };
  const { title, detail } = getSyncStatus({ state, summary, isOnline, now: NOW });
  return `${title}: ${detail}`;
}

test.each([
  [{}, "Up to date: Synced just now"],
  [{ isOnline: false, lastSyncedAt: "2027-03-10T10:00:00.000Z" }, "Offline: Synced 2 hours ago"],
  [{ phase: "failed", pendingCount: 2 }, "Couldn't sync: 2 changes waiting on this phone"],
  [{ phase: "syncing", remainingCount: 800 }, "Syncing…: 800 changes still to fetch"],
  [
    { rejectedCount: 1 },
    "1 change couldn't be backed up: Kept on this phone. Everything else is synced.",
  ],
])("%j reads as %s", (values, expected) => {
  expect(describeStatus(values)).toBe(expected);
});
