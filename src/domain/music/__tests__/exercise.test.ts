import {
  formatExerciseSettings,
  formatExerciseTitle,
  getExerciseId,
  resolvePreset,
} from "../exercise";
import {
  createDefaultLongTone,
  createDefaultScale,
  findRangeNotice,
  getConcertName,
  updateScale,
} from "../exerciseSettings";
import { TRANSPOSITIONS } from "../instruments";
import { formatNoteName, getMidi } from "../notes";
import { buildExercisePhrase, describePhrase, getExerciseClef, splitIntoBars } from "../phrase";
import { listStartNotes } from "../ranges";
import { listScaleKeys, SCALE_MODES } from "../scales";

const trumpetScale = createDefaultScale("trumpet");
const trumpetTone = createDefaultLongTone("trumpet");

function listScales(transposition: (typeof TRANSPOSITIONS)[number]["id"], octaves: 1 | 2) {
  return SCALE_MODES.flatMap((mode) =>
    listScaleKeys(mode).map((key) =>
      updateScale(createDefaultScale(transposition), { key, mode, octaves }),
    ),
  );
}

test("a long tone on a written flat has a flat concert name", () => {
  expect(getConcertName({ ...trumpetTone, note: "Eb4" })).toBe("Db4");
});

describe.each(TRANSPOSITIONS)("$id", (row) => {
  test("the default scale is concert B♭", () => {
    expect(getConcertName(createDefaultScale(row.id))).toBe("Bb");
  });

  test("the default long tone is in the first-year range", () => {
    const midi = getMidi(createDefaultLongTone(row.id).note);
    expect(midi).toBeGreaterThanOrEqual(row.firstYearRange[0]);
    expect(midi).toBeLessThanOrEqual(row.firstYearRange[1]);
  });

  test("every one-octave scale starts where it fits the standard range", () => {
    expect(listScales(row.id, 1).filter(findRangeNotice)).toEqual([]);
  });

  test("a two-octave scale is unplayable only when no start note fits", () => {
    for (const scale of listScales(row.id, 2)) {
      const isPlayable = findRangeNotice(scale)?.isPlayable ?? true;
      expect(isPlayable).toBe(listStartNotes(row.id, scale.key, 2).length > 0);
    }
  });
});

test.each([
  ["trumpet", "C4"],
  ["altoSaxophone", "G4"],
  ["horn", "F3"],
  ["flute", "Bb4"],
  ["tuba", "Bb1"],
] as const)("the default %s scale starts on %s", (transposition, expected) => {
  expect(createDefaultScale(transposition).startNote).toBe(expected);
});

test.each([
  [1, "quarter", "major"],
  [2, "quarter", "major"],
  [1, "eighth", "major"],
  [2, "eighth", "major"],
  [1, "eighth", "chromatic"],
  [2, "quarter", "chromatic"],
] as const)("every bar is full for %i octaves of %s notes, %s", (octaves, noteValue, mode) => {
  const bars = splitIntoBars(
    buildExercisePhrase(updateScale(trumpetScale, { octaves, noteValue, mode })),
  );
  const barLengths = bars.map((bar) => bar.reduce((sum, note) => sum + note.beats, 0));
  expect(new Set(barLengths)).toEqual(new Set([4]));
});

test("changing to minor renames the key and keeps the octave", () => {
  const scale = { ...trumpetScale, key: "Db", startNote: "Db5" };
  expect(updateScale(scale, { mode: "naturalMinor" })).toMatchObject({
    key: "C#",
    startNote: "C#5",
  });
});

test("a scale above the standard range gets a hint", () => {
  expect(findRangeNotice({ ...trumpetScale, startNote: "C5" })).toEqual({
    isPlayable: true,
    message: expect.stringContaining("above B♭5"),
  });
});

test("a scale beyond the full range is refused with the limit", () => {
  expect(findRangeNotice(updateScale(trumpetScale, { key: "F", octaves: 2 }))).toEqual({
    isPlayable: false,
    message: expect.stringContaining("below F♯3"),
  });
});

test.each([
  ["C3", "treble"],
  ["B2", "bass"],
])("a horn's %s is in the %s clef", (note, expected) => {
  expect(getExerciseClef({ ...createDefaultLongTone("horn"), note })).toBe(expected);
});

test("a euphonium preset moves up a ninth for the treble clef", () => {
  const preset = { kind: "longTone", note: "F3", durationSec: 8, dynamic: "mf" } as const;
  expect(resolvePreset(preset, "trebleClefEuphonium")).toMatchObject({ note: "G4" });
});

test("a saxophone preset keeps its fingering on a tenor", () => {
  const preset = {
    kind: "scale",
    key: "G",
    mode: "major",
    octaves: 1,
    tempo: 80,
    noteValue: "quarter",
  } as const;
  expect(resolvePreset(preset, "tenorSaxophone")).toMatchObject({ key: "G", startNote: "G4" });
});

test.each([
  { tempo: 84 },
  { startNote: "C5" },
  { noteValue: "eighth" },
  { octaves: 2 },
  { mode: "chromatic" },
] as const)("%j changes the exercise id", (changes) => {
  expect(getExerciseId({ ...trumpetScale, ...changes })).not.toBe(getExerciseId(trumpetScale));
});

test("titles use musical symbols", () => {
  expect(formatExerciseTitle({ ...trumpetTone, note: "Bb3" })).toBe("Long tone on B♭3");
});

test("settings read as one line", () => {
  expect(formatExerciseSettings(trumpetScale)).toBe("1 octave · quarters · 80 BPM");
});

test("a double sharp has its own symbol", () => {
  expect(formatNoteName("F##4")).toBe("F𝄪4");
});

test("the spoken summary gives clef, key signature and notes", () => {
  const notes = [{ name: "F#4", beats: 4 }];
  expect(
    describePhrase({ clef: "treble", keySignature: "D", hasTimeSignature: false, notes }),
  ).toBe("Treble clef. 2 sharps. F sharp 4.");
});
