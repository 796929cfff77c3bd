// Every `lessons` parameter holds one instrument's lessons, in any order.
import { LEVELS, type Level } from "@/src/domain/music/instruments";

import { isLessonLocked, type Viewer } from "./access";
import { compareLessons, isComplete, type Lesson, type ProgressByLessonId } from "./lesson";

export type Recommendation =
  | { kind: "open"; lesson: Lesson }
  | { kind: "locked"; lesson: Lesson; freeLesson: Lesson | null }
  /** The player's level and all above it are complete. */
  | { kind: "complete"; earlierLesson: Lesson | null };

function findEarliest(lessons: readonly Lesson[]): Lesson | null {
  return lessons.reduce<Lesson | null>(
    (earliest, lesson) => (earliest && compareLessons(earliest, lesson) <= 0 ? earliest : lesson),
    null,
  );
}

function listUnfinished(
  lessons: readonly Lesson[],
  level: Level,
  progress: ProgressByLessonId,
): Lesson[] {
  const levels = LEVELS.slice(LEVELS.indexOf(level));
  return lessons.filter((lesson) => levels.includes(lesson.level) && !isComplete(lesson, progress));
}

/** Returns the first unfinished lesson of `level`, or else of the levels above it. */
export function findNextLesson(
  lessons: readonly Lesson[],
  level: Level,
  progress: ProgressByLessonId,
): Lesson | null {
  return findEarliest(listUnfinished(lessons, level, progress));
}

/** Returns the unfinished lessons that come after the next one, in order. */
export function listUpcomingLessons(
  lessons: readonly Lesson[],
  level: Level,
  progress: ProgressByLessonId,
): Lesson[] {
  return listUnfinished(lessons, level, progress).sort(compareLessons).slice(1);
}

/** Returns the lesson after `current`, complete or not. The next level follows a level's last. */
export function findFollowingLesson(lessons: readonly Lesson[], current: Lesson): Lesson | null {
  return findEarliest(lessons.filter((lesson) => compareLessons(lesson, current) > 0));
}

export function recommendLesson(
  lessons: readonly Lesson[],
  viewer: Viewer & { level: Level },
  progress: ProgressByLessonId,
): Recommendation {
  const lesson = findNextLesson(lessons, viewer.level, progress);
  if (!lesson) {
    return { kind: "complete", earlierLesson: findNextLesson(lessons, LEVELS[0], progress) };
  }
  if (!isLessonLocked(lesson, viewer)) return { kind: "open", lesson };

  const freeLessons = lessons.filter((candidate) => !isLessonLocked(candidate, viewer));
  const freeLesson =
    findNextLesson(freeLessons, viewer.level, progress) ??
    findNextLesson(freeLessons, LEVELS[0], progress);
  return { kind: "locked", lesson, freeLesson };
}
