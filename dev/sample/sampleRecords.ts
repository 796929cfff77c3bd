import { addMinutes } from "date-fns/addMinutes";
import { min } from "date-fns/min";
import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";

import { type Exercise } from "@/src/domain/music/exercise";
import {
  createDefaultLongTone,
  createDefaultScale,
  updateScale,
} from "@/src/domain/music/exerciseSettings";
import type { Transposition } from "@/src/domain/music/instruments";
import { getChroma } from "@/src/domain/music/notes";
import { getScaleKey } from "@/src/domain/music/scales";
import type { ProfileSettings, SessionType } from "@/src/domain/records";
import { getLocalDate, getLoggedMinutes } from "@/src/domain/time";
import { buildAttemptSession, type NewAttempt } from "@/src/storage/attempts";
import type { NewSession } from "@/src/storage/sessions";
import { createRandom } from "@/src/testing/random";

import { buildSampleAttempt, type SamplePlayer } from "./sampleAttempt";

export type SampleLesson = { id: string; title: string; durationSec: number };
export type SampleRecords = { sessions: NewSession[]; attempts: NewAttempt[] };

const DAY_COUNT = 90;
const STREAK_DAY_COUNT = 6;
const REST_PROBABILITY = 0.22;
const LESSON_INTERVAL_DAYS = 2;
const RANDOM_SEED = 442;

const MANUAL_ENTRIES: { type: SessionType; minutes: number; note: string }[] = [
  { type: "repertoire", minutes: 20, note: "Concert march, slowly from the trio" },
  { type: "etudes", minutes: 15, note: "No. 7, working on the slurs" },
  { type: "repertoire", minutes: 30, note: "Solo piece, second page" },
  { type: "ensemble", minutes: 45, note: "Band rehearsal" },
  { type: "scale", minutes: 10, note: "Thirds and arpeggios" },
  { type: "longTone", minutes: 10, note: "" },
  { type: "etudes", minutes: 25, note: "" },
];

/** Rises steadily, and faster in the last week, so that every period shows a gain. */
function getSkill(daysAgo: number): number {
  const fraction = 1 - daysAgo / DAY_COUNT;
  return 0.55 * fraction + 0.45 * fraction ** 16;
}

/** A long tone, a scale in one of three keys, and two takes of the default scale. */
function listExercises(transposition: Transposition, daysAgo: number): Exercise[] {
  const scale = createDefaultScale(transposition);
  const key = getScaleKey(getChroma(scale.key) + [2, 5, 7][daysAgo % 3], "major");
  return [createDefaultLongTone(transposition), updateScale(scale, { key }), scale, scale];
}

function buildDay(
  profile: ProfileSettings,
  player: SamplePlayer,
  lesson: SampleLesson | undefined,
  daysAgo: number,
  now: Date,
): SampleRecords {
  const day = subDays(now, daysAgo);
  const date = getLocalDate(day);
  const idPrefix = `sample-${profile.transposition}-${date}`;
  const start = min([set(day, { hours: 17, minutes: 30 }), addMinutes(now, -30)]);
  const attempts = listExercises(profile.transposition, daysAgo).map((exercise, index) =>
    buildSampleAttempt(player, exercise, `${idPrefix}-${index}`, addMinutes(start, 2 * index)),
  );
  const sessions = attempts.map((attempt) => ({ ...buildAttemptSession(attempt), date }));
  if (lesson) {
    sessions.push({
      id: `${idPrefix}-lesson`,
      date,
      startedAt: addMinutes(start, -10).toISOString(),
      minutes: getLoggedMinutes(lesson.durationSec),
      type: "lesson",
      note: lesson.title,
      source: "auto",
    });
  }
  // Today stays short of the default target, which leaves something to do.
  const isLongDay = daysAgo > 0 && player.getRandom() < 0.2 + 0.4 * player.skill;
  const firstIndex = daysAgo === 0 ? 1 : Math.floor(player.getRandom() * MANUAL_ENTRIES.length);
  for (let index = 0; index < (isLongDay ? 2 : 1); index++) {
    sessions.push({
      ...MANUAL_ENTRIES[(firstIndex + index) % MANUAL_ENTRIES.length],
      id: `${idPrefix}-manual-${index}`,
      date,
      startedAt: addMinutes(start, 10 + index).toISOString(),
      source: "manual",
    });
  }
  return { sessions, attempts };
}

/** Three months of improving practice that end today, with `lessons` watched in the last week. */
export function buildSampleRecords(
  profile: ProfileSettings,
  lessons: SampleLesson[],
  now: Date,
): SampleRecords {
  const getRandom = createRandom(RANDOM_SEED);
  const days: SampleRecords[] = [];
  for (let daysAgo = DAY_COUNT - 1; daysAgo >= 0; daysAgo--) {
    const isRestDay =
      daysAgo === STREAK_DAY_COUNT ||
      (daysAgo > STREAK_DAY_COUNT && getRandom() < REST_PROBABILITY);
    if (isRestDay) continue;
    const player = { a4Hz: profile.a4Hz, skill: getSkill(daysAgo), getRandom };
    const lesson = lessons.find(
      (_, index) => daysAgo === (lessons.length - index) * LESSON_INTERVAL_DAYS - 1,
    );
    days.push(buildDay(profile, player, lesson, daysAgo, now));
  }
  return {
    sessions: days.flatMap((day) => day.sessions),
    attempts: days.flatMap((day) => day.attempts),
  };
}
