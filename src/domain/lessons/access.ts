import type { Instrument } from "@/src/domain/music/instruments";

import type { Lesson } from "./lesson";

/** `instrument` is the one in the player's profile, not the one being browsed. */
export type Viewer = { instrument: Instrument; isPremium: boolean };

export type LessonAccess = "premium" | "free" | "locked";

export function getLessonAccess(lesson: Lesson, viewer: Viewer): LessonAccess {
  if (viewer.isPremium) return "premium";
  return lesson.free && lesson.instrument === viewer.instrument ? "free" : "locked";
}

export function isLessonLocked(lesson: Lesson, viewer: Viewer): boolean {
  return getLessonAccess(lesson, viewer) === "locked";
}
