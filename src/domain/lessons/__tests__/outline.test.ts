import {
  buildCourse,
  buildLesson,
  buildProgress,
  completeLessons,
} from "@/src/testing/lessonFixtures";

import { formatLessonPosition, getLessonStatus, getResumePositionSec } from "../lesson";
import { buildLevelOutline } from "../outline";

test("a level's sections are in category order, each in lesson order, without empty ones", () => {
  const lessons = [
    buildLesson({ id: "piece", category: "repertoire", order: 1 }),
    buildLesson({ id: "first", order: 2 }),
    buildLesson({ id: "second", order: 10 }),
    buildLesson({ id: "other-level", level: "advanced" }),
  ];
  const { sections } = buildLevelOutline(lessons, "beginner", new Map());
  expect(sections.map((section) => section.lessons.map(({ id }) => id))).toEqual([
    ["first", "second"],
    ["piece"],
  ]);
});

test("the time left excludes complete lessons and the part already watched", () => {
  const progress = new Map(completeLessons(["beginner-1"]));
  progress.set("beginner-2", buildProgress({ positionSec: 100 }));
  expect(buildLevelOutline(buildCourse(), "beginner", progress)).toMatchObject({
    lessonCount: 3,
    completeCount: 1,
    remainingSec: 500,
  });
});

test("a lesson's number skips the gaps in `order`", () => {
  const lessons = [10, 20, 30].map((order) => buildLesson({ order }));
  expect(formatLessonPosition(lessons, lessons[1])).toBe("Fundamentals · 2 of 3");
});

test.each([
  [0, "new", 0],
  [120, "started", 120],
  [299, "watched", 0],
  [900, "watched", 0],
])("position %i of 300 s is %s and resumes at %i", (positionSec, status, resumeSec) => {
  const progress = buildProgress({ positionSec });
  expect(getLessonStatus(buildLesson(), progress)).toBe(status);
  expect(getResumePositionSec(buildLesson(), progress)).toBe(resumeSec);
});
