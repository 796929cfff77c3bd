import { shiftDate } from "@/src/domain/progress/dates";
import { buildAttempt, buildSession, createTestScope, NOW } from "@/src/testing/fixtures";

import { saveAttempt } from "../attempts";
import { findLastScore, readPracticeWeek } from "../homeSummary";
import { deleteSession, insertSession } from "../sessions";

const WEDNESDAY = "2027-03-10";

const listAges = (count: number) => Array.from({ length: count }, (_, index) => index);

async function createScopeWithPractice(agesInDays: number[]) {
  const scope = await createTestScope();
  for (const [index, age] of agesInDays.entries()) {
    const session = buildSession({ id: `session-${index}`, date: shiftDate(WEDNESDAY, -age) });
    await insertSession(scope, session, NOW);
  }
  return scope;
}

test("the week runs from Monday to Sunday and sums each day", async () => {
  const week = await readPracticeWeek(await createScopeWithPractice([0, 0, 2, 3]), WEDNESDAY);
  expect(week.days.map(({ minutes }) => minutes)).toEqual([25, 0, 50, 0, 0, 0, 0]);
});

test("Sunday ends its week", async () => {
  const week = await readPracticeWeek(await createTestScope(), "2027-03-14");
  expect(week.days[0].date).toBe("2027-03-08");
});

test.each([
  ["is 0 without practice", [], 0],
  ["includes today", [0, 1, 2], 3],
  ["survives a today without practice", [1, 2], 2],
  ["ends after a whole day without practice", [2, 3], 0],
  ["stops at a gap", [0, 1, 3, 4], 2],
  ["can end at a page boundary", listAges(32), 32],
  ["spans pages and a change of daylight saving", listAges(150), 150],
])("the streak %s", async (_, agesInDays, expected) => {
  const week = await readPracticeWeek(await createScopeWithPractice(agesInDays), WEDNESDAY);
  expect(week.streakDays).toBe(expected);
});

test("a deleted session breaks the streak", async () => {
  const scope = await createScopeWithPractice([0, 1, 2]);
  await deleteSession(scope, "session-1", NOW);
  expect((await readPracticeWeek(scope, WEDNESDAY)).streakDays).toBe(1);
});

test("the last score is compared with the previous attempt at the same exercise", async () => {
  const scope = await createTestScope();
  const attempts = [
    buildAttempt({ id: "earlier", recordedAt: "2027-03-08T10:00:00.000Z" }),
    buildAttempt({ id: "other", recordedAt: "2027-03-09T10:00:00.000Z", exerciseId: "other" }),
    buildAttempt({ id: "latest" }),
  ];
  for (const attempt of attempts) await saveAttempt(scope, attempt, NOW);
  expect(await findLastScore(scope)).toMatchObject({
    attempt: { id: "latest" },
    previousAttempt: { id: "earlier" },
  });
});
