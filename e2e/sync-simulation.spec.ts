import "@/scripts/registerSqlImports";

import { expect, test } from "@playwright/test";

import { closeSqlJsConnections } from "@/src/testing/sqlJsConnection";

import { getProfileValue, PROFILE_ID } from "./simulation/edits";
import { runSchedule } from "./simulation/schedule";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 25);

test.afterEach(closeSqlJsConnections);

for (let seed = 1; seed <= SCHEDULE_COUNT; seed++) {
  test(`three devices converge with nothing lost or duplicated, seed ${seed}`, async () => {
    const { history, hasFastClock, snapshots, serverSnapshot, eventCounts } =
      await runSchedule(seed);
    const { profile, sessions, attempts, lessonProgress } = serverSnapshot;
    test.info().annotations.push({ type: "events", description: JSON.stringify(eventCounts) });

    for (const snapshot of snapshots) expect(snapshot).toEqual(serverSnapshot);
    expect(sessions.map(({ id }) => id)).toEqual(history.listLiveIds(history.sessionIds));
    expect(attempts.map(({ id }) => id)).toEqual(history.listLiveIds(history.attemptIds));
    for (const { id, note } of sessions.filter(({ source }) => source === "manual")) {
      expect(history.listAllowedValues(id, hasFastClock)).toContain(note);
    }
    expect(history.listAllowedValues(PROFILE_ID, hasFastClock)).toContain(
      getProfileValue(profile[0]),
    );
    expect(new Map(lessonProgress.map((row) => [row.lessonId, row.watchedSec]))).toEqual(
      history.maxWatchedSec,
    );
    expect(
      new Set(lessonProgress.filter((row) => row.completed).map((row) => row.lessonId)),
    ).toEqual(history.completedLessonIds);
  });
}
