import { findIntonationFix } from "@/src/domain/feedback/intonation";
import type { Transposition } from "@/src/domain/music/instruments";
import { createNoteResult } from "@/src/domain/scoring/scores";
import { buildAttempt, NOW } from "@/src/testing/fixtures";

import { buildIntonationMap, describeIntonationMap } from "../intonationMap";

/** Written D4 on a trumpet. */
const MIDDLE_C = 60;

type AttemptNotes = [soundingMidi: number, cents: number | null][];

function buildMap(attemptNotes: AttemptNotes[], transposition: Transposition = "trumpet") {
  const attempts = attemptNotes.map((notes) => ({
    ...buildAttempt(),
    updatedAt: NOW.toISOString(),
    noteResults: notes.map(([midi, cents]) =>
      createNoteResult(midi, cents === null ? null : { cents, onsetErrorSec: 0, stability: 90 }),
    ),
  }));
  return buildIntonationMap(attempts, transposition);
}

const listMiddleCAttempts = (cents: number[]): AttemptNotes[] =>
  cents.map((value) => [[MIDDLE_C, value]]);

test.each([
  [[18, 22, 20], "sharp"],
  [[-18, -22, 2], "flat"],
  [[8, 12, 10], "inTune"],
  [[30, -30, 3], "inTune"],
  [[48, 1, 2], "varied"],
  [[40, 40], "unjudged"],
])("takes at %j cents are judged %s", (cents, expectedVerdict) => {
  expect(buildMap(listMiddleCAttempts(cents)).notes[0].verdict).toBe(expectedVerdict);
});

test("a consistently sharp note has its written name, mean and the instrument's fix", () => {
  expect(buildMap(listMiddleCAttempts([18, 22, 20])).offNotes).toMatchObject([
    { name: "D4", meanCents: 20, attemptCount: 3, fix: findIntonationFix("trumpet", 62, "sharp") },
  ]);
});

test("a note that occurs twice in an attempt counts once", () => {
  const { notes } = buildMap([listMiddleCAttempts([10, 30]).flat(), [[MIDDLE_C, 0]]]);

  expect(notes).toMatchObject([{ attemptCount: 2, meanCents: 10 }]);
});

test("wrong and unheard notes are left out", () => {
  expect(buildMap([[[MIDDLE_C, 200]], [[MIDDLE_C, null]]]).notes).toEqual([]);
});

test.each([
  ["bassClefEuphonium", "C4"],
  ["trebleClefEuphonium", "D5"],
  ["horn", "G4"],
] as const)("concert C4 is written on %s as %s", (transposition, expectedName) => {
  expect(buildMap(listMiddleCAttempts([0]), transposition).notes[0].name).toBe(expectedName);
});

test("when every note leans one way, retuning replaces general advice", () => {
  const notes: AttemptNotes = [63, 65, 67, 68, 70].map((midi) => [midi, -15]);

  const { retuneAdvice, offNotes } = buildMap([notes, notes, notes]);

  expect(retuneAdvice).toMatch(/15 cents flat.*push your tuning slide in/);
  expect(offNotes.map((note) => note.fix)).toEqual([null, null, null, null, null]);
});

test("the spoken summary names the notes that are off", () => {
  expect(describeIntonationMap(buildMap(listMiddleCAttempts([18, 22, 20])))).toBe(
    "Intonation of 1 note. D 4 is 20 cents sharp.",
  );
});
