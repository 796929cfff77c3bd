import { range } from "d3-array";

import {
  getTransposition,
  isInRange,
  LEVELS,
  TRANSPOSITIONS,
} from "@/src/domain/music/instruments";
import { getMidi } from "@/src/domain/music/notes";
import { createRandom } from "@/src/testing/random";

import { createConcertPitchQuestion } from "../concertPitchQuestion";
import { createKeySignatureQuestion } from "../keySignatureQuestion";
import { describeStaffPosition } from "../noteNameQuestion";
import { createRound } from "../round";

/** Consecutive seeds are spread out, since a small seed makes the first value near 0. */
const createRoundRandom = (seed) => createRandom(seed * 7919 + 1);

const PLAYERS = TRANSPOSITIONS.flatMap(({ id }) =>
  LEVELS.map((level) => ({ transposition: id, level })),
);

const listQuestions = (kind, players = PLAYERS) =>
  players.flatMap((player, playerIndex) =>
    range(2).flatMap((seed) =>
      createRound(kind, player, createRoundRandom(playerIndex * 2 + seed)).map((question) => ({
        ...question,
        ...player,
      })),
    ),
  );

const getCents = ({ tones }) => Math.round((tones[2].midi - tones[0].midi) * 100);

test.each(["theory", "ear"])("every %s question offers its answer exactly once", (kind) => {
  const invalid = listQuestions(kind).filter(
    ({ choices, answer }) => choices.filter((choice) => choice === answer).length !== 1,
  );

  expect(invalid).toEqual([]);
});

test("no theory explanation has a missing word", () => {
  expect(
    listQuestions("theory").filter(({ explanation }) => explanation.includes("undefined")),
  ).toEqual([]);
});

test("a theory round repeats no question", () => {
  const round = createRound(
    "theory",
    { transposition: "tuba", level: "beginner" },
    createRoundRandom(1),
  );

  expect(new Set(round.map(({ explanation }) => explanation)).size).toBe(10);
});

test.each([
  ["G4", "treble", "on the second line from the bottom"],
  ["C#5", "treble", "in the third space from the bottom"],
  ["D4", "treble", "just below the staff"],
  ["B3", "treble", "just past the first ledger line below the staff"],
  ["C4", "bass", "on the first ledger line above the staff"],
])("%s in the %s clef sits %s", (name, clef, expected) => {
  expect(describeStaffPosition(name, clef)).toBe(expected);
});

test.each([
  ["trumpet", "C"],
  ["altoSaxophone", "G"],
  ["horn", "F"],
  ["trebleClefEuphonium", "C"],
])("concert B flat on %s is written %s", (transposition, expected) => {
  const question = createConcertPitchQuestion({
    transposition,
    level: "beginner",
    index: 0,
    random: () => 0,
  });

  expect(question.answer).toBe(expected);
});

test("a flute matches a clarinet's written C with B flat", () => {
  const question = createConcertPitchQuestion({
    transposition: "flute",
    level: "beginner",
    index: 0,
    random: () => 0,
  });

  expect(question).toMatchObject({ prompt: expect.stringContaining("written C"), answer: "B♭" });
});

test("two flats are explained as B flat major", () => {
  const question = createKeySignatureQuestion({
    transposition: "oboe",
    level: "beginner",
    index: 0,
    random: () => 0.99,
  });

  expect(question.explanation).toBe(
    "The signature has 2 flats: B♭, E♭. Take the last flat but one to get B♭ major.",
  );
});

test("a tuning question's answer matches its tones", () => {
  const tuningQuestions = listQuestions("ear").filter(({ choices }) => choices.length === 2);

  expect(tuningQuestions.map(({ answer }) => answer)).toEqual(
    tuningQuestions.map((question) => (getCents(question) > 0 ? "Sharp" : "Flat")),
  );
});

test("an advanced ear round ends on a difference of 5 cents", () => {
  const round = createRound(
    "ear",
    { transposition: "horn", level: "advanced" },
    createRoundRandom(1),
  );

  expect(Math.abs(getCents(round[9]))).toBe(5);
});

test("solfège phrases stay inside the instrument's standard range", () => {
  const outOfRange = listQuestions("solfege").filter(({ phrase, transposition }) =>
    phrase.notes.some(
      ({ name }) => !isInRange(getMidi(name), getTransposition(transposition).standardRange),
    ),
  );

  expect(outOfRange).toEqual([]);
});
