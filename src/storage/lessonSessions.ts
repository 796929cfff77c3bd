import { and, eq, or } from "drizzle-orm";

import type { Lesson } from "@/src/domain/lessons/lesson";
import { getWatchMinutes } from "@/src/domain/lessons/watchTime";
import { shiftDate } from "@/src/domain/progress/dates";
import { SESSION_LIMITS_MIN } from "@/src/domain/progress/sessionForm";
import type { LocalDate, PracticeSession, Timestamp } from "@/src/domain/records";
import { getLocalDate } from "@/src/domain/time";

import type { AccountScope } from "./database";
import { sessions } from "./schema/sessions";
import { insertSession, matchSessions, updateSession } from "./sessions";
import { defineStoredValue } from "./storedValues";

/** One lesson's playback on this device on one local date, and the session that logs it. */
type WatchCounter = {
  lessonId: string;
  date: LocalDate;
  sessionId: string;
  startedAt: Timestamp;
  playedSec: number;
};

type WatchTime = { lesson: Lesson; playedSec: number; newSessionId: string };

const watchCounters = defineStoredValue<WatchCounter[]>("lessonWatchCounters");

/** Undoing a deletion recreates a session under a new id, with its start time and note. */
async function findCounterSession(
  { database, accountId }: AccountScope,
  counter: WatchCounter,
  title: string,
): Promise<PracticeSession | null> {
  const isRecreated = and(eq(sessions.startedAt, counter.startedAt), eq(sessions.note, title));
  const isSameSession = or(eq(sessions.id, counter.sessionId), isRecreated);
  const [row] = await database
    .select()
    .from(sessions)
    .where(matchSessions(accountId, eq(sessions.date, counter.date), isSameSession));
  return row ?? null;
}

/**
 * Adds playback to the lesson's session for today. Minutes are added to whatever the session holds,
 * so the player's edits stand. When the player has deleted the session or moved it to another
 * date, a new one counts only the playback from then on.
 */
export async function logWatchTime(
  transaction: AccountScope,
  { lesson, playedSec, newSessionId }: WatchTime,
  now: Date,
): Promise<void> {
  const date = getLocalDate(now);
  const counters = (await watchCounters.read(transaction)) ?? [];
  const stored = counters.find((entry) => entry.lessonId === lesson.id && entry.date === date);
  const session = stored ? await findCounterSession(transaction, stored, lesson.title) : null;
  const isCounterLive = stored && (session || getWatchMinutes(stored.playedSec) === 0);
  const previous: WatchCounter = isCounterLive
    ? stored
    : {
        lessonId: lesson.id,
        date,
        sessionId: newSessionId,
        startedAt: now.toISOString(),
        playedSec: 0,
      };
  const counter = { ...previous, playedSec: previous.playedSec + playedSec };

  // Yesterday's counters stay, since a change of time zone can bring that date back.
  const yesterday = shiftDate(date, -1);
  const otherCounters = counters.filter((entry) => entry !== stored && entry.date >= yesterday);
  await watchCounters.write(transaction, [...otherCounters, counter]);

  const addedMinutes = getWatchMinutes(counter.playedSec) - getWatchMinutes(previous.playedSec);
  if (addedMinutes === 0) return;
  const minutes = Math.min((session?.minutes ?? 0) + addedMinutes, SESSION_LIMITS_MIN.max);
  if (session) {
    await updateSession(transaction, session.id, { minutes }, now);
    return;
  }
  const { sessionId: id, startedAt } = counter;
  await insertSession(
    transaction,
    { id, date, startedAt, minutes, type: "lesson", note: lesson.title, source: "auto" },
    now,
  );
}
