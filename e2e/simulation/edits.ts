import type { Lesson } from "@/src/domain/lessons/lesson";
import type { PracticeSession, ProfileSettings } from "@/src/domain/records";
import { deleteAttempt, listRecentAttempts, saveAttempt } from "@/src/storage/attempts";
import type { AccountScope } from "@/src/storage/database";
import {
  findLessonProgress,
  saveWatchReport,
  setLessonCompleted,
} from "@/src/storage/lessonProgress";
import { findProfile, saveProfile } from "@/src/storage/profiles";
import { deleteSession, findSession, insertSession, updateSession } from "@/src/storage/sessions";
import { buildAttempt, buildSession } from "@/src/testing/fixtures";

import type { History } from "./history";
import type { Random } from "./random";
import { readSnapshot } from "../support/snapshot";

/** `editIndex` is unique within a schedule. */
export type EditContext = {
  scope: AccountScope;
  now: Date;
  editIndex: number;
  random: Random;
  history: History;
};

export const PROFILE_ID = "profile";
const LESSON_IDS = ["trumpet-first-notes", "trumpet-lip-slurs"];

export const getProfileValue = ({ dailyTargetMin }: ProfileSettings): string =>
  String(dailyTargetMin);

async function pickManualSession({ scope, random }: EditContext): Promise<PracticeSession | null> {
  const { sessions } = await readSnapshot(scope);
  const candidates = sessions.filter((row) => row.source === "manual" && !row.deletedAt);
  return candidates.length > 0 ? random.pick(candidates) : null;
}

async function addSession({ scope, now, editIndex, history }: EditContext): Promise<void> {
  const session = buildSession({ id: `session-${editIndex}`, note: `練習 🎺 ${editIndex}` });
  await insertSession(scope, session, now);
  history.sessionIds.add(session.id);
  history.addEdit(session.id, {
    value: session.note,
    baseValue: null,
    editedAt: now.toISOString(),
  });
}

async function editSession(context: EditContext): Promise<void> {
  const { scope, now, editIndex, history } = context;
  const session = await pickManualSession(context);
  if (!session) return;
  await updateSession(scope, session.id, { note: `Edit ${editIndex}` }, now);
  const { note, updatedAt } = (await findSession(scope, session.id))!;
  history.addEdit(session.id, { value: note, baseValue: session.note, editedAt: updatedAt });
}

async function removeSession(context: EditContext): Promise<void> {
  const session = await pickManualSession(context);
  if (!session) return;
  await deleteSession(context.scope, session.id, context.now);
  context.history.deletedIds.add(session.id);
}

async function addAttempt({ scope, now, editIndex, history }: EditContext): Promise<void> {
  const attempt = buildAttempt({ id: `attempt-${editIndex}`, recordedAt: now.toISOString() });
  await saveAttempt(scope, attempt, now);
  history.attemptIds.add(attempt.id);
  history.sessionIds.add(attempt.sessionId);
}

async function removeAttempt({ scope, now, history }: EditContext): Promise<void> {
  const [attempt] = await listRecentAttempts(scope, 1);
  if (!attempt) return;
  // Its session may still be a page away, and the device can delete only what it has.
  const session = await findSession(scope, attempt.sessionId);
  await deleteAttempt(scope, attempt, now);
  history.deletedIds.add(attempt.id);
  if (session) history.deletedIds.add(session.id);
}

async function editProfile({ scope, now, editIndex, history }: EditContext): Promise<void> {
  const profile = await findProfile(scope);
  if (!profile) return;
  await saveProfile(scope, { ...profile, dailyTargetMin: 40 + editIndex }, now);
  const edited = (await findProfile(scope))!;
  // A guest's profile gives way to the account's, so its edits are not candidates.
  if (profile.instrument !== "trumpet") return;
  history.addEdit(PROFILE_ID, {
    value: getProfileValue(edited),
    baseValue: getProfileValue(profile),
    editedAt: edited.updatedAt,
  });
}

async function watchLesson({ scope, now, editIndex, random, history }: EditContext): Promise<void> {
  const lesson = { id: random.pick(LESSON_IDS), title: "Lesson" } as Lesson;
  const report = { playedSec: random.getInteger(5, 90), positionSec: editIndex };
  const newSessionId = `lesson-session-${editIndex}`;
  await saveWatchReport(scope, { ...report, lesson, newSessionId }, now);
  const progress = await findLessonProgress(scope, lesson.id);
  if (!progress) return;
  const previousSec = history.maxWatchedSec.get(lesson.id) ?? 0;
  history.maxWatchedSec.set(lesson.id, Math.max(previousSec, progress.watchedSec));
  if (await findSession(scope, newSessionId)) history.sessionIds.add(newSessionId);
}

async function completeLesson({ scope, now, random, history }: EditContext): Promise<void> {
  const lessonId = random.pick(LESSON_IDS);
  await setLessonCompleted(scope, { lessonId, completed: true }, now);
  history.completedLessonIds.add(lessonId);
  history.maxWatchedSec.set(lessonId, history.maxWatchedSec.get(lessonId) ?? 0);
}

/** An edit that is listed twice is twice as likely. */
const EDITS = [
  ...[addSession, addSession, editSession, editSession, editSession, editSession, removeSession],
  ...[addAttempt, removeAttempt, editProfile, watchLesson, watchLesson, completeLesson],
];

/** Makes one change through the app's own storage functions, and records it in the history. */
export function makeRandomEdit(context: EditContext): Promise<void> {
  return context.random.pick(EDITS)(context);
}
