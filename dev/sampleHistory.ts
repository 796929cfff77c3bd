import type { ProfileSettings } from "@/src/domain/records";
import { sendRequest, type ApiClient } from "@/src/services/api/client";
import { runInTransaction, type AccountScope } from "@/src/storage/database";
import { findProfile } from "@/src/storage/profiles";
import { attempts } from "@/src/storage/schema/attempts";
import { lessonProgress } from "@/src/storage/schema/lessonProgress";
import { sessions } from "@/src/storage/schema/sessions";

import { buildSampleRecords, type SampleLesson } from "./sample/sampleRecords";

const COMPLETED_LESSON_COUNT = 3;

async function fetchFirstLessons(
  api: ApiClient,
  { instrument, level }: ProfileSettings,
): Promise<SampleLesson[]> {
  const { lessons } = await sendRequest((signal) =>
    api.GET("/catalogue", { params: { query: { instrument } }, signal }),
  );
  return lessons.filter((lesson) => lesson.level === level).slice(0, COMPLETED_LESSON_COUNT);
}

/** Adds three months of practice on the player's instrument. A second load adds no duplicates. */
export async function loadSampleHistory(
  scope: AccountScope,
  api: ApiClient,
  now: Date,
): Promise<void> {
  const profile = await findProfile(scope);
  if (!profile) throw new Error("Sample history needs a profile: complete Instrument Setup first");
  const lessons = await fetchFirstLessons(api, profile);
  const records = buildSampleRecords(profile, lessons, now);
  const syncState = { accountId: scope.accountId, updatedAt: now.toISOString(), isPending: true };
  const completions = lessons.map((lesson) => ({
    lessonId: lesson.id,
    watchedSec: lesson.durationSec,
    positionSec: 0,
    completed: true,
    completedUpdatedAt: syncState.updatedAt,
  }));
  const addSyncState = <Row>(rows: Row[]): (Row & typeof syncState)[] =>
    rows.map((row) => ({ ...row, ...syncState }));

  await runInTransaction(scope, async ({ database }) => {
    await database.insert(sessions).values(addSyncState(records.sessions)).onConflictDoNothing();
    await database.insert(attempts).values(addSyncState(records.attempts)).onConflictDoNothing();
    await database.insert(lessonProgress).values(addSyncState(completions)).onConflictDoNothing();
  });
}
