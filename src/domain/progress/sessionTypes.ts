import { SESSION_TYPES, type PracticeSession, type SessionType } from "@/src/domain/records";

export const SESSION_TYPE_LABELS: Record<SessionType, string> = {
  lesson: "Lessons",
  scale: "Scales",
  longTone: "Long tones",
  etudes: "Etudes",
  repertoire: "Repertoire",
  ensemble: "Ensemble",
  other: "Other",
};

/** Only the lesson player logs lessons, so that type is offered only to a session that has it. */
export function listSelectableTypes(currentType: SessionType | null): SessionType[] {
  return SESSION_TYPES.filter((type) => type !== "lesson" || currentType === "lesson");
}

/** An automatic session's note names its exercise or lesson, so it serves as the title. */
export function getSessionTitle({ source, note, type }: PracticeSession): string {
  return source === "auto" && note ? note : SESSION_TYPE_LABELS[type];
}
