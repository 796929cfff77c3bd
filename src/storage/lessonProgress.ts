import { and, eq } from "drizzle-orm";

import type { Lesson, ProgressByLessonId } from "@/src/domain/lessons/lesson";
import type { LessonProgress } from "@/src/domain/records";
import { getEditTimestamp } from "@/src/domain/time";

import { runInTransaction, type AccountScope } from "./database";
import { logWatchTime } from "./lessonSessions";
import { findProfile } from "./profiles";
import { lessonProgress } from "./schema/lessonProgress";

/** `playedSec` is the playback since the previous report. Both values are whole seconds. */
export type WatchReport = { playedSec: number; positionSec: number };

type ProgressValues = Omit<LessonProgress, "lessonId" | "updatedAt">;

const INITIAL_VALUES: ProgressValues = {
  watchedSec: 0,
  positionSec: 0,
  completed: false,
  completedUpdatedAt: null,
};

export async function readLessonProgress({
  database,
  accountId,
}: AccountScope): Promise<ProgressByLessonId> {
  const rows = await database
    .select()
    .from(lessonProgress)
    .where(eq(lessonProgress.accountId, accountId));
  return new Map(rows.map((row) => [row.lessonId, row]));
}

export async function findLessonProgress(
  { database, accountId }: AccountScope,
  lessonId: string,
): Promise<LessonProgress | null> {
  const [row] = await database
    .select()
    .from(lessonProgress)
    .where(and(eq(lessonProgress.accountId, accountId), eq(lessonProgress.lessonId, lessonId)));
  return row ?? null;
}

async function updateProgress(
  transaction: AccountScope,
  lessonId: string,
  getChanges: (previous: ProgressValues) => Partial<ProgressValues>,
  now: Date,
): Promise<void> {
  const previous = await findLessonProgress(transaction, lessonId);
  const changes = {
    ...getChanges(previous ?? INITIAL_VALUES),
    updatedAt: getEditTimestamp(now, previous?.updatedAt),
    isPending: true,
  };
  await transaction.database
    .insert(lessonProgress)
    .values({ ...INITIAL_VALUES, ...changes, accountId: transaction.accountId, lessonId })
    .onConflictDoUpdate({
      target: [lessonProgress.accountId, lessonProgress.lessonId],
      set: changes,
    });
}

export function setLessonCompleted(
  scope: AccountScope,
  { lessonId, completed }: Pick<LessonProgress, "lessonId" | "completed">,
  now: Date,
): Promise<void> {
  const getChanges = (previous: ProgressValues): Partial<ProgressValues> => ({
    completed,
    completedUpdatedAt: getEditTimestamp(now, previous.completedUpdatedAt),
  });
  return runInTransaction(scope, (transaction) =>
    updateProgress(transaction, lessonId, getChanges, now),
  );
}

/**
 * Saves the lesson's progress and its practice session together, or neither. `newSessionId` is
 * used only when the report starts a session.
 */
export function saveWatchReport(
  scope: AccountScope,
  report: WatchReport & { lesson: Lesson; newSessionId: string },
  now: Date,
): Promise<void> {
  const { lesson, playedSec, positionSec } = report;
  const getChanges = (previous: ProgressValues): Partial<ProgressValues> => ({
    watchedSec: previous.watchedSec + playedSec,
    positionSec,
  });
  return runInTransaction(scope, async (transaction) => {
    // The video player's last report can arrive after the account's data was erased.
    if (!(await findProfile(transaction))) return;
    await updateProgress(transaction, lesson.id, getChanges, now);
    if (playedSec > 0) await logWatchTime(transaction, report, now);
  });
}
