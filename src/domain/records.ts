import type { Exercise } from "./music/exercise";
import type { Instrument, Level, Transposition } from "./music/instruments";
import type { NoteResult, Scores } from "./scoring/types";

/** ISO 8601 in UTC with milliseconds, so that text order is time order. */
export type Timestamp = string;
/** A calendar date with no time zone, as YYYY-MM-DD. */
export type LocalDate = string;

export const DAILY_TARGET_LIMITS_MIN = { min: 5, max: 240 } as const;
export const DEFAULT_DAILY_TARGET_MIN = 30;
export const A4_LIMITS_HZ = { min: 430, max: 446 } as const;
export const DEFAULT_A4_HZ = 442;

export type ProfileSettings = {
  instrument: Instrument;
  transposition: Transposition;
  level: Level;
  dailyTargetMin: number;
  a4Hz: number;
};

export type Profile = ProfileSettings & { createdAt: Timestamp; updatedAt: Timestamp };

export const SESSION_TYPES = [
  "lesson",
  "scale",
  "longTone",
  "etudes",
  "repertoire",
  "ensemble",
  "other",
] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export type PracticeSession = {
  id: string;
  date: LocalDate;
  startedAt: Timestamp;
  minutes: number;
  type: SessionType;
  note: string;
  source: "auto" | "manual";
  updatedAt: Timestamp;
};

/** For a long tone, `rhythm` holds the sustain score. */
export type Attempt = Scores & {
  id: string;
  sessionId: string;
  exerciseId: string;
  exercise: Exercise;
  recordedAt: Timestamp;
  /** Length of the recording. */
  durationSec: number;
  a4Hz: number;
  noteResults: NoteResult[];
  /** A long tone's deviation in cents, one value per 100 ms. */
  pitchTrace: (number | null)[] | null;
  /** The constant interval at which the whole scale was played. Normally 0. */
  intervalSemitones: number;
  isClipped: boolean;
  goal: string;
  /** Relative to the app's document directory. Null for an attempt from another device. */
  audioPath: string | null;
  updatedAt: Timestamp;
};

export type LessonProgress = {
  lessonId: string;
  watchedSec: number;
  /** Where playback resumes. */
  positionSec: number;
  completed: boolean;
  completedUpdatedAt: Timestamp | null;
  updatedAt: Timestamp;
};
