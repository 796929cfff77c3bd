import type {
  Attempt,
  LessonProgress,
  PracticeSession,
  Profile,
  Timestamp,
} from "@/src/domain/records";

import { attempts } from "../schema/attempts";
import { lessonProgress } from "../schema/lessonProgress";
import { profiles } from "../schema/profiles";
import { sessions } from "../schema/sessions";

export type Tombstone = { id: string; deletedAt: Timestamp };

/** Records as they travel in both directions. A live session or attempt has `deletedAt: null`. */
export type Changes = {
  profile: Profile | null;
  sessions: (PracticeSession | Tombstone)[];
  attempts: (Omit<Attempt, "audioPath"> | Tombstone)[];
  lessonProgress: LessonProgress[];
};

export type CollectionName = keyof Changes;

/** The table of each collection, and the column that identifies a row within one account. */
export const COLLECTIONS = {
  profile: { table: profiles, idColumn: profiles.accountId },
  sessions: { table: sessions, idColumn: sessions.id },
  attempts: { table: attempts, idColumn: attempts.id },
  lessonProgress: { table: lessonProgress, idColumn: lessonProgress.lessonId },
};

export type SyncedTable = (typeof COLLECTIONS)[CollectionName]["table"];

export function countChanges(changes: Changes): number {
  const { profile, sessions, attempts, lessonProgress } = changes;
  return (profile ? 1 : 0) + sessions.length + attempts.length + lessonProgress.length;
}
