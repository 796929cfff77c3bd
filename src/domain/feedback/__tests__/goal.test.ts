import type { Exercise } from "@/src/domain/music/exercise";
import {
  createDefaultLongTone,
  createDefaultScale,
  updateScale,
} from "@/src/domain/music/exerciseSettings";
import { listWrittenNotes } from "@/src/domain/music/phrase";
import type { NoteResult } from "@/src/domain/scoring/types";

import { listScoringNotices } from "../diagnosis";
import { buildGoal, formatGoalText } from "../goal";
import { findIntonationFix } from "../intonation";
import type { ScoredPerformance } from "../noteFeedback";

const scale = createDefaultScale("trumpet");

function createPerformance(
  overrides: Partial<ScoredPerformance> = {},
  getNote: (index: number) => Partial<NoteResult> | false = () => false,
): ScoredPerformance {
  const exercise: Exercise = overrides.exercise ?? scale;
  const noteResults = listWrittenNotes(exercise).map((_, index): NoteResult => ({
    expectedMidi: 60,
    status: "detected",
    centsAvg: 0,
    onsetErrMs: 0,
    stability: 90,
    ...getNote(index),
  }));
  return {
    exercise,
    a4Hz: 442,
    pitch: 82,
    rhythm: 92,
    tone: 87,
    intervalSemitones: 0,
    isClipped: false,
    noteResults,
    ...overrides,
  };
}

test("the goal raises the weakest score and gives the instrument's fix for the worst note", () => {
  const goal = buildGoal(createPerformance({}, (index) => index === 1 && { centsAvg: 30 }));
  expect(formatGoalText(goal)).toBe(
    "Bring pitch up to 87. Your D4 was 30 cents sharp. Push out the third valve slide on that note.",
  );
});

test("a tendency in the other direction gives the family's advice", () => {
  expect(findIntonationFix("trumpet", 62, "flat")).toBe(
    "Use faster air and keep your corners firm.",
  );
});

test("treble-clef euphonium tendencies lie 14 semitones higher", () => {
  expect(findIntonationFix("trebleClefEuphonium", 62, "sharp")).toContain("valve 4");
});

test("the worst note is spelled as on the staff", () => {
  const exercise = updateScale(scale, { key: "F#" });
  const goal = buildGoal(
    createPerformance({ exercise }, (index) => index === 6 && { centsAvg: -22 }),
  );
  expect(goal.finding).toBe("Your E♯4 was 22 cents flat.");
});

test("a wrong note is named", () => {
  const goal = buildGoal(
    createPerformance({}, (index) => index === 3 && { status: "wrongPitch", centsAvg: 104 }),
  );
  expect(goal.finding).toBe("Your F4 came out as F♯4.");
});

test("a nearly perfect scale still names its worst note", () => {
  const goal = buildGoal(createPerformance({}, (index) => index === 2 && { centsAvg: 2 }));
  expect(goal.finding).toBe("Even your least accurate note, E4, was only 2 cents sharp.");
});

test("the target is capped at 100", () => {
  expect(buildGoal(createPerformance({ pitch: 97, rhythm: 99, tone: 99 })).headline).toBe(
    "Bring pitch up to 100",
  );
});

test("a long tone's rhythm score is called sustain", () => {
  const exercise = createDefaultLongTone("trumpet");
  expect(buildGoal(createPerformance({ exercise, rhythm: 33 })).headline).toBe(
    "Bring sustain up to 38",
  );
});

test.each([
  [-12, "sped up"],
  [12, "slowed down"],
])("a drift of %i ms a note says that the player %s", (driftMs, expected) => {
  const goal = buildGoal(
    createPerformance({ rhythm: 70 }, (index) => ({ onsetErrMs: (index - 7) * driftMs })),
  );
  expect(goal.fix).toContain(expected);
});

test("a long tone held off pitch is not blamed on breath", () => {
  const performance = createPerformance(
    { exercise: createDefaultLongTone("trumpet"), rhythm: 0 },
    () => ({ centsAvg: 30 }),
  );
  expect(buildGoal(performance).fix).toContain("centre the pitch first");
});

test("tone advice is added when tone is weakest", () => {
  expect(buildGoal(createPerformance({ tone: 60 })).fix).toContain("Keep the air moving evenly");
});

describe("when every sub-score reaches 95", () => {
  const scores = { pitch: 95, rhythm: 96, tone: 97 };

  test("a scale goes 4 BPM faster", () => {
    expect(buildGoal(createPerformance(scores)).challenge).toMatchObject({ tempo: 84 });
  });

  test("a long tone goes 2 s longer", () => {
    const exercise = createDefaultLongTone("trumpet");
    expect(buildGoal(createPerformance({ ...scores, exercise })).challenge).toMatchObject({
      durationSec: 10,
    });
  });

  test("nothing is proposed beyond 160 BPM", () => {
    expect(
      buildGoal(createPerformance({ ...scores, exercise: { ...scale, tempo: 160 } })).challenge,
    ).toBeNull();
  });
});

test("a player tuned to 440 Hz is told to retune", () => {
  expect(buildGoal(createPerformance({}, () => ({ centsAvg: -7.9 }))).fix).toBe(
    "Nearly every note was about 8 cents flat, so retune to A = 442 Hz first: push your tuning slide in.",
  );
});

test.each([
  ["trumpet", 2, "concert pitch was read as written pitch"],
  ["altoSaxophone", -5, "soprano or tenor saxophone"],
  ["flute", 1, "Check your first note"],
] as const)("%s at %i semitones: %s", (transposition, intervalSemitones, expected) => {
  const performance = createPerformance(
    { exercise: createDefaultScale(transposition), intervalSemitones },
    () => ({
      status: "wrongPitch",
      centsAvg: intervalSemitones * 100,
    }),
  );
  expect(buildGoal(performance).fix).toContain(expected);
});

test("a scale an octave away is reported", () => {
  expect(listScoringNotices(createPerformance({ intervalSemitones: -12 }))).toEqual([
    expect.stringContaining("an octave lower"),
  ]);
});

test("a scale two octaves away is not said to be scored there", () => {
  expect(listScoringNotices(createPerformance({ intervalSemitones: -24 }))).toEqual([
    "You played this two octaves lower than written.",
  ]);
});

test("a missing note is counted", () => {
  const performance = createPerformance(
    {},
    (index) => index === 4 && { status: "undetected", centsAvg: null },
  );
  expect(listScoringNotices(performance)).toEqual([expect.stringContaining("14 of 15 notes")]);
});

test("clipping gets a hint to move back", () => {
  expect(listScoringNotices(createPerformance({ isClipped: true }))).toEqual([
    expect.stringContaining("Move back"),
  ]);
});
