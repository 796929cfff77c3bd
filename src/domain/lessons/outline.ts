import type { Level } from "@/src/domain/music/instruments";

import {
  CATEGORIES,
  getResumePositionSec,
  isComplete,
  type Category,
  type Lesson,
  type ProgressByLessonId,
} from "./lesson";

export type CategorySection = { category: Category; lessons: Lesson[]; completeCount: number };

export type LevelOutline = {
  /** Only the categories that have lessons. */
  sections: CategorySection[];
  lessonCount: number;
  completeCount: number;
  /** Video time left in the lessons that are not complete. */
  remainingSec: number;
};

/** `lessons` is in curriculum order, as the server sends it. */
export function buildLevelOutline(
  lessons: readonly Lesson[],
  level: Level,
  progress: ProgressByLessonId,
): LevelOutline {
  const levelLessons = lessons.filter((lesson) => lesson.level === level);
  const unfinished = levelLessons.filter((lesson) => !isComplete(lesson, progress));
  const sections = CATEGORIES.map((category) => {
    const sectionLessons = levelLessons.filter((lesson) => lesson.category === category);
    const completeCount = sectionLessons.filter((lesson) => isComplete(lesson, progress)).length;
    return { category, lessons: sectionLessons, completeCount };
  });
  return {
    sections: sections.filter((section) => section.lessons.length > 0),
    lessonCount: levelLessons.length,
    completeCount: levelLessons.length - unfinished.length,
    remainingSec: unfinished.reduce(
      (totalSec, lesson) =>
        totalSec + lesson.durationSec - getResumePositionSec(lesson, progress.get(lesson.id)),
      0,
    ),
  };
}
