import { getMidi } from "../notes";
import {
  countKeyAccidentals,
  getKeySignature,
  listScaleKeys,
  SCALE_MODES,
  spellScale,
} from "../scales";

const STEPS = {
  major: [2, 2, 1, 2, 2, 2, 1],
  naturalMinor: [2, 1, 2, 2, 1, 2, 2],
  harmonicMinor: [2, 1, 2, 2, 1, 3, 1],
  chromatic: Array(12).fill(1),
};

describe.each(SCALE_MODES)("%s", (mode) => {
  test.each(listScaleKeys(mode))(
    "%s goes up two octaves and back with the top note once",
    (key) => {
      const midis = spellScale(`${key}3`, mode, 2).map(getMidi);
      const steps = midis.slice(1).map((midi, index) => midi - midis[index]);
      const ascending = [...STEPS[mode], ...STEPS[mode]];
      expect(steps).toEqual([...ascending, ...[...ascending].reverse().map((step) => -step)]);
    },
  );
});

describe.each(["major", "naturalMinor", "harmonicMinor"] as const)("%s spelling", (mode) => {
  test.each(listScaleKeys(mode))("%s uses one letter per degree", (key) => {
    const letters = spellScale(`${key}4`, mode, 1)
      .slice(0, 7)
      .map((name) => name[0]);
    expect(new Set(letters).size).toBe(7);
  });
});

test("F♯ major has E♯", () => {
  expect(spellScale("F#4", "major", 1)[6]).toBe("E#5");
});

test("G♯ harmonic minor has F double sharp", () => {
  expect(spellScale("G#3", "harmonicMinor", 1)[6]).toBe("F##4");
});

test("a chromatic scale ascends in sharps and descends in flats", () => {
  const names = spellScale("C4", "chromatic", 1);
  expect([names[1], names[23]]).toEqual(["C#4", "Db4"]);
});

test("a chromatic scale keeps the key's name on its first, top and last notes", () => {
  const names = spellScale("Bb3", "chromatic", 1);
  expect([names[0], names[12], names[24]]).toEqual(["Bb3", "Bb4", "Bb3"]);
});

test.each([
  ["F#", "major", 6],
  ["Eb", "naturalMinor", -6],
  ["Db", "chromatic", 0],
] as const)("%s %s has a key signature of %i", (key, mode, expected) => {
  expect(countKeyAccidentals(getKeySignature(key, mode))).toBe(expected);
});
