import * as fc from "fast-check";

import { LEVELS } from "@/src/domain/music/instruments";
import { buildCourse, completeLessons } from "@/src/testing/lessonFixtures";

import { isLessonLocked } from "../access";
import {
  findFollowingLesson,
  findNextLesson,
  listUpcomingLessons,
  recommendLesson,
} from "../nextLesson";

const COURSE = buildCourse();
const IDS = COURSE.map(({ id }) => id);
const FREE_VIEWER = { instrument: "trumpet", isPremium: false, level: "beginner" } as const;

const anyLevel = fc.constantFrom(...LEVELS);
const anyOrder = fc.shuffledSubarray(COURSE, { minLength: COURSE.length });

describe("findNextLesson", () => {
  test.each([
    ["starts at the first lesson", "beginner", [], "beginner-1"],
    ["starts at the player's level", "intermediate", [], "intermediate-1"],
    ["returns to a skipped lesson", "beginner", ["beginner-1", "beginner-3"], "beginner-2"],
    ["goes on to the next level", "beginner", IDS.slice(0, 3), "intermediate-1"],
    ["skips complete lessons of the next level", "beginner", IDS.slice(0, 4), "intermediate-2"],
    ["skips a complete level", "beginner", IDS.slice(0, 6), "advanced-1"],
    ["never goes down a level", "advanced", IDS.slice(6), undefined],
    ["ignores progress on a withdrawn lesson", "beginner", ["withdrawn"], "beginner-1"],
  ] as const)("%s", (_, level, completeIds, expectedId) => {
    expect(findNextLesson(COURSE, level, completeLessons(completeIds))?.id).toBe(expectedId);
  });

  test("completing each next lesson visits the rest of the course in order, whatever the input order", () => {
    fc.assert(
      fc.property(anyOrder, anyLevel, fc.subarray(IDS), (lessons, level, completeIds) => {
        const visitedIds: string[] = [];
        const findNext = () =>
          findNextLesson(lessons, level, completeLessons([...completeIds, ...visitedIds]));
        for (let next = findNext(); next; next = findNext()) visitedIds.push(next.id);

        const idsFromLevel = IDS.slice(IDS.indexOf(`${level}-1`));
        expect(visitedIds).toEqual(idsFromLevel.filter((id) => !completeIds.includes(id)));
      }),
    );
  });
});

test("upcoming lessons leave out the next one and the complete ones", () => {
  const lessons = listUpcomingLessons(COURSE, "intermediate", completeLessons(IDS.slice(5, 8)));
  expect(lessons.map(({ id }) => id)).toEqual(["intermediate-2", "advanced-3"]);
});

describe("findFollowingLesson", () => {
  test("returns the successor across levels and gaps, and null after the last", () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(COURSE, { minLength: 1 }), (lessons) => {
        const ordered = COURSE.filter((lesson) => lessons.includes(lesson));
        const successors = ordered.map((lesson) => findFollowingLesson(lessons, lesson));
        expect(successors).toEqual([...ordered.slice(1), null]);
      }),
    );
  });
});

describe("recommendLesson", () => {
  test("a locked next lesson comes with a free lesson from a lower level", () => {
    const viewer = { ...FREE_VIEWER, level: "advanced" } as const;
    expect(recommendLesson(COURSE, viewer, completeLessons(["beginner-1"]))).toMatchObject({
      kind: "locked",
      lesson: { id: "advanced-1" },
      freeLesson: { id: "beginner-2" },
    });
  });

  test("there is no free lesson once all of them are complete", () => {
    expect(recommendLesson(COURSE, FREE_VIEWER, completeLessons(IDS.slice(0, 2)))).toMatchObject({
      kind: "locked",
      freeLesson: null,
    });
  });

  test("a complete level offers the earliest lesson left below it", () => {
    const viewer = { ...FREE_VIEWER, level: "intermediate" } as const;
    expect(recommendLesson(COURSE, viewer, completeLessons(IDS.slice(3)))).toMatchObject({
      kind: "complete",
      earlierLesson: { id: "beginner-1" },
    });
  });

  test("a complete course offers nothing", () => {
    expect(recommendLesson(COURSE, FREE_VIEWER, completeLessons(IDS))).toEqual({
      kind: "complete",
      earlierLesson: null,
    });
  });

  test("a lesson that is offered for playing is never locked or complete", () => {
    fc.assert(
      fc.property(anyLevel, fc.boolean(), fc.subarray(IDS), (level, isPremium, completeIds) => {
        const viewer = { ...FREE_VIEWER, level, isPremium };
        const result = recommendLesson(COURSE, viewer, completeLessons(completeIds));
        fc.pre(result.kind !== "complete");
        const lesson = result.kind === "open" ? result.lesson : result.freeLesson;
        fc.pre(lesson !== null);
        expect(isLessonLocked(lesson, viewer) || completeIds.includes(lesson.id)).toBe(false);
      }),
    );
  });
});
