import { getExerciseId, resolvePreset } from "@/src/domain/music/exercise";
import type { ProfileSettings } from "@/src/domain/records";
import type { NewAttempt } from "@/src/storage/attempts";
import { openDatabase, type AccountScope } from "@/src/storage/database";
import type { NewSession } from "@/src/storage/sessions";

import { openSqlJsConnection } from "./sqlJsConnection";

export const NOW = new Date("2027-03-10T12:00:00.000Z");

export const TRUMPET_PROFILE: ProfileSettings = {
  instrument: "trumpet",
  transposition: "trumpet",
  level: "beginner",
  dailyTargetMin: 30,
  a4Hz: 442,
};

const C_MAJOR_SOUNDING_MIDI = [58, 60, 62, 63, 65, 67, 69, 70, 69, 67, 65, 63, 62, 60, 58];

export async function createTestScope(accountId = "guest"): Promise<AccountScope> {
  return { database: await openDatabase(await openSqlJsConnection()), accountId };
}

export function buildSession(overrides: Partial<NewSession> = {}): NewSession {
  return {
    id: "session-1",
    date: "2027-03-10",
    startedAt: NOW.toISOString(),
    minutes: 25,
    type: "repertoire",
    note: "",
    source: "manual",
    ...overrides,
  };
}

/** A trumpet's C major scale, played in tune. */
export function buildAttempt(overrides: Partial<NewAttempt> = {}): NewAttempt {
  const id = overrides.id ?? "attempt-1";
  const exercise =
    overrides.exercise ??
    resolvePreset(
      { kind: "scale", key: "C", mode: "major", octaves: 1, tempo: 80, noteValue: "quarter" },
      "trumpet",
    );
  return {
    id,
    sessionId: `session-of-${id}`,
    exercise,
    exerciseId: getExerciseId(exercise),
    recordedAt: NOW.toISOString(),
    durationSec: 12.5,
    a4Hz: 442,
    pitch: 96,
    rhythm: 92,
    tone: 87,
    overall: 93,
    noteResults: C_MAJOR_SOUNDING_MIDI.map((expectedMidi) => ({
      expectedMidi,
      status: "detected",
      centsAvg: 2,
      onsetErrMs: 0,
      stability: 87,
    })),
    pitchTrace: null,
    intervalSemitones: 0,
    isClipped: false,
    goal: "Bring tone up to 92",
    audioPath: null,
    ...overrides,
  };
}
