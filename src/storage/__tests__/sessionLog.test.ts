import { shiftDate } from "@/src/domain/progress/dates";
import { buildAttempt, buildSession, createTestScope, NOW } from "@/src/testing/fixtures";

import { findAttempt, saveAttempt } from "../attempts";
import { listSessionPage, PAGE_DAY_COUNT, restoreSession, saveEditedSession } from "../sessionLog";
import { deleteSession, findSession, insertSession } from "../sessions";

async function createHistory(dayCount: number) {
  const scope = await createTestScope();
  for (let index = 0; index < 2 * dayCount; index++) {
    const date = shiftDate("2027-03-10", -Math.floor(index / 2));
    await insertSession(scope, buildSession({ id: `session-${index}`, date }), NOW);
  }
  return scope;
}

async function createDeletedSession() {
  const scope = await createTestScope();
  await saveAttempt(scope, buildAttempt(), NOW);
  const session = (await findSession(scope, "session-of-attempt-1"))!;
  await deleteSession(scope, session.id, NOW);
  return { scope, session };
}

test("pages hold every session once, though one is added between them", async () => {
  const scope = await createHistory(PAGE_DAY_COUNT + 3);

  const first = await listSessionPage(scope, null);
  await insertSession(scope, buildSession({ id: "added", date: "2027-03-11" }), NOW);
  const second = await listSessionPage(scope, first.nextCursor);

  const ids = [...first.sessions, ...second.sessions].map((session) => session.id);
  expect([first.sessions.length, second.sessions.length]).toEqual([2 * PAGE_DAY_COUNT, 6]);
  expect(new Set(ids).size).toBe(ids.length);
});

test("a history of exactly one page has no next page", async () => {
  const page = await listSessionPage(await createHistory(PAGE_DAY_COUNT), null);

  expect(page.nextCursor).toBeNull();
});

test("a page leaves out another account's sessions and attempts", async () => {
  const scope = await createTestScope();
  await insertSession(scope, buildSession({ id: "session-of-attempt-1" }), NOW);
  await saveAttempt({ ...scope, accountId: "other" }, buildAttempt(), NOW);

  const { sessions } = await listSessionPage(scope, null);

  expect(sessions).toMatchObject([{ type: "repertoire", attempt: null }]);
});

test("deleting a session keeps its attempt", async () => {
  const { scope } = await createDeletedSession();

  expect((await listSessionPage(scope, null)).sessions).toEqual([]);
  expect(await findAttempt(scope, "attempt-1")).toMatchObject({ overall: 93 });
});

test("a restored session has a new id, and its attempt follows it", async () => {
  const { scope, session } = await createDeletedSession();

  await restoreSession(scope, session, "restored", NOW);

  expect((await listSessionPage(scope, null)).sessions).toMatchObject([
    { id: "restored", note: "C major scale", attempt: { id: "attempt-1" }, isPending: true },
  ]);
});

test("an edit changes the session in place", async () => {
  const scope = await createTestScope();
  await insertSession(scope, buildSession(), NOW);
  const session = (await findSession(scope, "session-1"))!;

  await saveEditedSession(scope, { ...session, minutes: 40 }, "fallback", NOW);

  const { sessions } = await listSessionPage(scope, null);
  expect(sessions).toMatchObject([{ id: "session-1", minutes: 40 }]);
});

test("an edit of a deleted session is saved under the fallback id", async () => {
  const { scope, session } = await createDeletedSession();

  await saveEditedSession(scope, { ...session, minutes: 40 }, "fallback", NOW);

  const { sessions } = await listSessionPage(scope, null);
  expect(sessions).toMatchObject([{ id: "fallback", minutes: 40 }]);
});
