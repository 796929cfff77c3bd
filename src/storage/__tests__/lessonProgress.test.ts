import { randomUUID } from "node:crypto";

import { buildSession, createTestScope, TRUMPET_PROFILE } from "@/src/testing/fixtures";
import { buildLesson } from "@/src/testing/lessonFixtures";

import type { AccountScope } from "../database";
import { findLessonProgress, saveWatchReport, setLessonCompleted } from "../lessonProgress";
import { saveProfile } from "../profiles";
import { sessions } from "../schema/sessions";
import { deleteSession, insertSession, matchSessions, updateSession } from "../sessions";

const LESSON = buildLesson();
const NOON = new Date(2027, 2, 10, 12);
const NEXT_DAY = new Date(2027, 2, 11, 0, 1);

let scope: AccountScope;

beforeEach(async () => {
  scope = await createTestScope();
  await saveProfile(scope, TRUMPET_PROFILE, NOON);
});

function watchLesson(
  playedSec: number,
  { now = NOON, lesson = LESSON, newSessionId = randomUUID() as string } = {},
) {
  return saveWatchReport(scope, { lesson, playedSec, positionSec: 42, newSessionId }, now);
}

const listSessions = () =>
  scope.database
    .select()
    .from(sessions)
    .where(matchSessions(scope.accountId))
    .orderBy(sessions.date);
const listMinutes = async () => (await listSessions()).map(({ minutes }) => minutes);

test.each([
  [[4], []],
  [[3, 2], [1]],
  [[30, 30], [1]],
  [[30, 30, 1], [2]],
  [[599 * 60, 5 * 60], [600]],
])("reports of %j seconds log sessions of %j minutes", async (reportsSec, expected) => {
  for (const playedSec of reportsSec) await watchLesson(playedSec);
  expect(await listMinutes()).toEqual(expected);
});

test("the session is an automatic lesson session, named after the lesson", async () => {
  await watchLesson(5);
  expect(await listSessions()).toMatchObject([
    { type: "lesson", source: "auto", note: LESSON.title, date: "2027-03-10", isPending: true },
  ]);
});

test("watch time adds up, and the position is stored apart from it", async () => {
  await watchLesson(5);
  await watchLesson(7);
  expect(await findLessonProgress(scope, LESSON.id)).toMatchObject({
    watchedSec: 12,
    positionSec: 42,
  });
});

test("each lesson has its own session", async () => {
  await watchLesson(5);
  await watchLesson(5, { lesson: buildLesson({ id: "other", title: "Other" }) });
  await watchLesson(5);
  expect(await listMinutes()).toEqual([1, 1]);
});

test("each local date has its own session, also when the date comes back", async () => {
  await watchLesson(60);
  await watchLesson(5, { now: NEXT_DAY });
  await watchLesson(5);
  expect(await listMinutes()).toEqual([2, 1]);
});

describe("after the player changed the session", () => {
  beforeEach(() => watchLesson(180, { newSessionId: "first" }));

  test("an edit stands, and new minutes are added to it", async () => {
    await updateSession(scope, "first", { minutes: 20, note: "Played along" }, NOON);
    await watchLesson(30);
    expect(await listSessions()).toMatchObject([{ minutes: 21, note: "Played along" }]);
  });

  test("deleted time stays deleted, and new time gets a new id", async () => {
    await deleteSession(scope, "first", NOON);
    await watchLesson(3, { newSessionId: "second" });
    await watchLesson(30);
    expect(await listSessions()).toMatchObject([{ id: "second", minutes: 1 }]);
  });

  test("a deletion that was undone leaves one session", async () => {
    const [session] = await listSessions();
    await deleteSession(scope, "first", NOON);
    await insertSession(scope, { ...session, id: "restored" }, NOON);
    await watchLesson(30);
    expect(await listSessions()).toMatchObject([{ id: "restored", minutes: 4 }]);
  });

  test("a session moved to another date gets none of today's time", async () => {
    await updateSession(scope, "first", { date: "2027-03-09" }, NOON);
    await watchLesson(30);
    expect(await listMinutes()).toEqual([3, 1]);
  });
});

test("progress is not saved when its session cannot be", async () => {
  await insertSession(scope, buildSession({ id: "taken" }), NOON);
  await expect(watchLesson(5, { newSessionId: "taken" })).rejects.toThrow();
  expect(await findLessonProgress(scope, LESSON.id)).toBeNull();
});

test("a report for an erased account stores nothing", async () => {
  scope = { ...scope, accountId: "erased" };
  await watchLesson(5);
  expect(await findLessonProgress(scope, LESSON.id)).toBeNull();
});

test("watching again keeps a completion and its timestamp", async () => {
  await setLessonCompleted(scope, { lessonId: LESSON.id, completed: true }, NOON);
  await watchLesson(5, { now: NEXT_DAY });
  expect(await findLessonProgress(scope, LESSON.id)).toMatchObject({
    completed: true,
    completedUpdatedAt: NOON.toISOString(),
  });
});

test("undoing a completion is later than it, even on a clock that was set back", async () => {
  await setLessonCompleted(scope, { lessonId: LESSON.id, completed: true }, NEXT_DAY);
  await setLessonCompleted(scope, { lessonId: LESSON.id, completed: false }, NOON);
  expect(await findLessonProgress(scope, LESSON.id)).toMatchObject({
    completed: false,
    completedUpdatedAt: new Date(NEXT_DAY.getTime() + 1).toISOString(),
  });
});
