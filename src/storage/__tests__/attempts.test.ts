import { buildAttempt, createTestScope, NOW } from "@/src/testing/fixtures";

import {
  deleteAttempt,
  findAttempt,
  findBestScore,
  findPreviousAttempt,
  saveAttempt,
} from "../attempts";
import { findSession } from "../sessions";

async function saveAttempts(...overridesList) {
  const scope = await createTestScope();
  for (const overrides of overridesList) await saveAttempt(scope, buildAttempt(overrides), NOW);
  return scope;
}

const getTimestamp = (day) => `2027-03-0${day}T12:00:00.000Z`;

test("an attempt adds a session of its recording time, rounded up", async () => {
  const scope = await saveAttempts({ durationSec: 61, sessionId: "auto" });

  expect(await findSession(scope, "auto")).toMatchObject({
    minutes: 2,
    type: "scale",
    source: "auto",
  });
});

test("an attempt that fails to save leaves no session", async () => {
  const scope = await saveAttempts({ id: "duplicate" });

  await expect(
    saveAttempt(scope, buildAttempt({ id: "duplicate", sessionId: "orphan" }), NOW),
  ).rejects.toThrow();

  expect(await findSession(scope, "orphan")).toBeNull();
});

test("deleting an attempt deletes its session", async () => {
  const scope = await saveAttempts({ sessionId: "auto" });

  await deleteAttempt(scope, await findAttempt(scope, "attempt-1"), NOW);

  expect([await findAttempt(scope, "attempt-1"), await findSession(scope, "auto")]).toEqual([
    null,
    null,
  ]);
});

test("the previous attempt is the latest earlier one at the same exercise", async () => {
  const scope = await saveAttempts(
    { id: "oldest", recordedAt: getTimestamp(1) },
    { id: "previous", recordedAt: getTimestamp(2) },
    { id: "other", recordedAt: getTimestamp(3), exerciseId: "other" },
    { id: "later", recordedAt: getTimestamp(5) },
  );

  const previous = await findPreviousAttempt(scope, buildAttempt({ recordedAt: getTimestamp(4) }));

  expect(previous.id).toBe("previous");
});

test("the best score before a time ignores later attempts", async () => {
  const scope = await saveAttempts(
    { id: "earlier", recordedAt: getTimestamp(1), overall: 70 },
    { id: "later", recordedAt: getTimestamp(3), overall: 90 },
  );

  expect(await findBestScore(scope, buildAttempt().exerciseId, getTimestamp(2))).toBe(70);
});

test("another account does not see the attempt", async () => {
  const scope = await saveAttempts({});

  expect(await findAttempt({ ...scope, accountId: "other" }, "attempt-1")).toBeNull();
});
