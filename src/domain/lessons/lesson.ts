import type { ExercisePreset } from "@/src/domain/music/exercise";
import { LEVELS, type Instrument, type Level } from "@/src/domain/music/instruments";
import type { LessonProgress } from "@/src/domain/records";
import { capitalize } from "@/src/domain/text";

export const CATEGORIES = ["fundamentals", "technique", "repertoire"] as const;
export type Category = (typeof CATEGORIES)[number];

/** A position this close to the end counts as the end, so playback starts over. */
const END_MARGIN_SEC = 2;

export type Lesson = {
  id: string;
  instrument: Instrument;
  title: string;
  level: Level;
  category: Category;
  /** Position within the instrument and level. It need not be contiguous. */
  order: number;
  durationSec: number;
  free: boolean;
  /** Relative to the server's address. */
  thumbPath: string;
  description: string;
  practiceSteps: string[];
  exercise: ExercisePreset | null;
};

export type ProgressByLessonId = ReadonlyMap<string, LessonProgress>;

/** "watched" is played to the end but not marked complete. */
export type LessonStatus = "new" | "started" | "watched" | "complete";

/** Curriculum order: by level, then by `order`. */
export function compareLessons(a: Lesson, b: Lesson): number {
  return LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) || a.order - b.order;
}

export function isComplete(lesson: Lesson, progress: ProgressByLessonId): boolean {
  return progress.get(lesson.id)?.completed ?? false;
}

export function getResumePositionSec(lesson: Lesson, progress?: LessonProgress | null): number {
  const positionSec = progress?.positionSec ?? 0;
  return positionSec < lesson.durationSec - END_MARGIN_SEC ? positionSec : 0;
}

export function getLessonStatus(lesson: Lesson, progress?: LessonProgress): LessonStatus {
  if (progress?.completed) return "complete";
  if (!progress?.positionSec) return "new";
  return getResumePositionSec(lesson, progress) > 0 ? "started" : "watched";
}

/** "Technique · 5 of 21", counted within the level. With `hasLevel`, "Advanced technique · 5 of 21". */
export function formatLessonPosition(
  lessons: readonly Lesson[],
  lesson: Lesson,
  { hasLevel = false } = {},
): string {
  const levelLessons = lessons.filter(({ level }) => level === lesson.level);
  const lessonNumber = levelLessons.filter(({ order }) => order <= lesson.order).length;
  const group = hasLevel ? `${lesson.level} ${lesson.category}` : lesson.category;
  return `${capitalize(group)} · ${lessonNumber} of ${levelLessons.length}`;
}
