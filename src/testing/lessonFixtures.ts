import { CATEGORIES, type Lesson, type ProgressByLessonId } from "@/src/domain/lessons/lesson";
import { LEVELS } from "@/src/domain/music/instruments";
import type { LessonProgress } from "@/src/domain/records";

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    id: "trumpet-first-buzz",
    instrument: "trumpet",
    title: "Your first buzz",
    level: "beginner",
    category: "fundamentals",
    order: 1,
    durationSec: 300,
    free: true,
    thumbPath: "/media/thumbnails/first-buzz.jpg",
    description: "",
    practiceSteps: [],
    exercise: null,
    ...overrides,
  };
}

/** Three trumpet lessons per level, with ids such as "beginner-2". The first two are free. */
export function buildCourse(): Lesson[] {
  return LEVELS.flatMap((level) =>
    CATEGORIES.map((category, index) =>
      buildLesson({
        id: `${level}-${index + 1}`,
        level,
        category,
        order: index + 1,
        free: level === "beginner" && index < 2,
      }),
    ),
  );
}

export function buildProgress(overrides: Partial<LessonProgress> = {}): LessonProgress {
  return {
    lessonId: "trumpet-first-buzz",
    watchedSec: 0,
    positionSec: 0,
    completed: false,
    completedUpdatedAt: null,
    updatedAt: "2027-03-10T12:00:00.000Z",
    ...overrides,
  };
}

export function completeLessons(lessonIds: readonly string[]): ProgressByLessonId {
  return new Map(lessonIds.map((id) => [id, buildProgress({ lessonId: id, completed: true })]));
}
