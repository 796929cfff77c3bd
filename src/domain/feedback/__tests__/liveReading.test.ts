import { buildTunerTrace, createReading, formatReading, isExpectedNote } from "../liveReading";

const SCALE = [60, 62, 64, 65, 67, 69];

test.each([
  [60.03, "In tune · +3 cents"],
  [59.82, "Flat · −18 cents"],
  [60.3, "Sharp · +30 cents"],
])("MIDI %d reads %s", (midi, expected) => {
  expect(formatReading(createReading(midi).cents)).toBe(expected);
});

test("the previous note still counts, since the reading lags", () => {
  expect(isExpectedNote(createReading(64), SCALE, 3)).toBe(true);
});

test("the note counts in another octave", () => {
  expect(isExpectedNote(createReading(77), SCALE, 3)).toBe(true);
});

test("a note outside the scale does not count", () => {
  expect(isExpectedNote(createReading(66), SCALE, 3)).toBe(false);
});

test("the tuner's trace breaks where the note changes", () => {
  expect(buildTunerTrace([60.25, 62, 61.75, null])).toEqual([25, null, -25, null]);
});
