import * as fc from "fast-check";

import { INSTRUMENTS } from "@/src/domain/music/instruments";
import { buildLesson } from "@/src/testing/lessonFixtures";

import { getLessonAccess, isLessonLocked } from "../access";

test.each([
  [true, "trumpet", false, "free"],
  [false, "trumpet", false, "locked"],
  [true, "flute", false, "locked"],
  [false, "flute", false, "locked"],
  [false, "trumpet", true, "premium"],
] as const)(
  "a trumpet lesson with free=%s, for a %s player with isPremium=%s, is %s",
  (free, instrument, isPremium, expected) => {
    expect(getLessonAccess(buildLesson({ free }), { instrument, isPremium })).toBe(expected);
  },
);

test("premium unlocks every lesson of every instrument", () => {
  const anyInstrument = fc.constantFrom(...INSTRUMENTS.map(({ id }) => id));
  const anyLesson = fc.record({ instrument: anyInstrument, free: fc.boolean() }).map(buildLesson);
  fc.assert(
    fc.property(anyLesson, anyInstrument, (lesson, instrument) => {
      expect(isLessonLocked(lesson, { instrument, isPremium: true })).toBe(false);
    }),
  );
});
