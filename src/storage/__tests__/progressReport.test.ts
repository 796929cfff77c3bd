import { createDefaultLongTone, createDefaultScale } from "@/src/domain/music/exerciseSettings";
import { buildAttempt, buildSession, createTestScope, NOW } from "@/src/testing/fixtures";

import { saveAttempt } from "../attempts";
import { readIntonationMap, readPeriodReport } from "../progressReport";
import { deleteSession, insertSession } from "../sessions";

const TODAY = "2027-03-10";

test("totals cover the period's own sessions that are not deleted", async () => {
  const scope = await createTestScope();
  for (const session of [
    buildSession({ id: "before", date: "2027-03-03" }),
    buildSession({ id: "first", date: "2027-03-04", minutes: 10, type: "etudes" }),
    buildSession({ id: "morning", date: TODAY }),
    buildSession({ id: "evening", date: TODAY }),
    buildSession({ id: "deleted", date: TODAY }),
  ]) {
    await insertSession(scope, session, NOW);
  }
  await deleteSession(scope, "deleted", NOW);
  await insertSession({ ...scope, accountId: "other" }, buildSession(), NOW);

  const { days, types } = await readPeriodReport(scope, TODAY, 7);

  expect(days.map((day) => day.minutes)).toEqual([10, 0, 0, 0, 0, 0, 50]);
  expect(types).toEqual([
    { type: "repertoire", minutes: 50 },
    { type: "etudes", minutes: 10 },
  ]);
});

test("trends are per exercise, with the latest played first", async () => {
  const scope = await createTestScope();
  const longTone = createDefaultLongTone("trumpet");
  for (const attempt of [
    buildAttempt({ id: "c", recordedAt: "2027-03-09T12:00:00.000Z", overall: 80 }),
    buildAttempt({ id: "a", recordedAt: "2027-03-07T12:00:00.000Z", overall: 70 }),
    buildAttempt({ id: "b", recordedAt: "2027-03-08T12:00:00.000Z", exercise: longTone }),
  ]) {
    await saveAttempt(scope, attempt, NOW);
  }

  const { trends } = await readPeriodReport(scope, TODAY, 7);

  expect(trends.map(({ points }) => points.map((point) => point.id))).toEqual([["a", "c"], ["b"]]);
});

test.each([
  ["bassClefEuphonium", "trebleClefEuphonium", 8],
  ["altoSaxophone", "altoSaxophone", 8],
  ["altoSaxophone", "tenorSaxophone", 0],
  ["trumpet", "clarinet", 0],
] as const)("a scale on %s gives the map of %s %i notes", async (played, current, noteCount) => {
  const scope = await createTestScope();
  await saveAttempt(scope, buildAttempt({ exercise: createDefaultScale(played) }), NOW);

  expect((await readIntonationMap(scope, TODAY, current)).notes).toHaveLength(noteCount);
});

test("the map leaves out attempts older than 90 days", async () => {
  const scope = await createTestScope();
  await saveAttempt(scope, buildAttempt({ recordedAt: "2026-12-01T12:00:00.000Z" }), NOW);

  expect((await readIntonationMap(scope, TODAY, "trumpet")).notes).toEqual([]);
});
