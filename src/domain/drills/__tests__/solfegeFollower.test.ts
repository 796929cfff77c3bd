import { followReading, INITIAL_FOLLOWER_STATE, judgePhrase } from "../solfegeFollower";

const DO_MI_RE = { tonicMidi: 60, semitones: [0, 4, 2] };

/** Each note is a MIDI number and a count of readings. */
function judgeNotes(...notes) {
  const readings = notes.flatMap(([midi, count]) => Array(count).fill(midi));
  const state = readings.reduce(
    (previous, midi) => followReading(DO_MI_RE, previous, midi),
    INITIAL_FOLLOWER_STATE,
  );
  return judgePhrase(DO_MI_RE, state.heardSemitones);
}

test("accepts the phrase two octaves lower", () => {
  expect(judgeNotes([36, 4], [40, 4], [38, 4]).isCorrect).toBe(true);
});

test("accepts notes that are 40 cents out", () => {
  expect(judgeNotes([59.6, 4], [64.4, 4], [62, 4]).isCorrect).toBe(true);
});

test("ignores a slide through other notes", () => {
  expect(judgeNotes([60, 4], [62, 3], [63, 3], [64, 4], [62, 4]).isCorrect).toBe(true);
});

test("does not count a long first note as a wrong second note", () => {
  expect(judgeNotes([60, 50], [64, 4], [62, 4]).isCorrect).toBe(true);
});

test("names a wrong note that is held", () => {
  expect(judgeNotes([60, 4], [65, 15], [62, 4])).toEqual({
    isCorrect: false,
    explanation: expect.stringContaining("Note 2 sounded like fa rather than mi"),
  });
});

test("does not accept a quick sweep over every note", () => {
  expect(judgeNotes([60, 2], [64, 2], [62, 2], [null, 20]).isCorrect).toBe(false);
});
