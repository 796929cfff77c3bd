import type { ExercisePreset } from "@/src/domain/music/exercise";
import type { Transposition } from "@/src/domain/music/instruments";
import type { Timestamp } from "@/src/domain/records";

export const MAX_QUESTION_LENGTH = 1000;

/** `transposition` is the player's when the reply came, since they may change instrument later. */
export type CoachLink = { label: string; transposition: Transposition } & (
  { kind: "lesson"; lessonId: string } | { kind: "exercise"; exercise: ExercisePreset }
);

export type CoachMessage = {
  id: string;
  role: "user" | "coach";
  text: string;
  links: CoachLink[];
  status: "sending" | "sent" | "failed";
  createdAt: Timestamp;
};
