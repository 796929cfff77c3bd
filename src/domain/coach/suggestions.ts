import { findWeakestSubScore } from "@/src/domain/feedback/goal";
import { classifyCents } from "@/src/domain/feedback/intonation";
import { findWorstNote, listNoteFeedback } from "@/src/domain/feedback/noteFeedback";
import { formatNoteName } from "@/src/domain/music/notes";
import type { Attempt, ProfileSettings } from "@/src/domain/records";

const SHORT_PLAN_MIN = 10;
const PLAN_STEP_MIN = 5;
const GOOD_SCORE = 90;
const FOLLOW_UPS = ["Tell me more", "Why?"];
const SUB_SCORE_QUESTIONS = {
  pitch: "How do I play better in tune?",
  rhythm: "How can I improve my rhythm?",
  sustain: "How can I hold a note for longer?",
  tone: "How do I get a steadier tone?",
};

export type SuggestionContext = {
  profile: ProfileSettings;
  todayMinutes: number;
  lastAttempt: Attempt | undefined;
  lastQuestion: string | undefined;
  endsWithReply: boolean;
};

function findNoteQuestion(attempt: Attempt): string | null {
  const note = findWorstNote(
    listNoteFeedback(attempt).filter(({ status }) => status === "detected"),
  );
  const direction = classifyCents(note?.centsAvg ?? 0);
  return note && direction !== "inTune"
    ? `Why is my ${formatNoteName(note.name)} ${direction}?`
    : null;
}

function findSubScoreQuestion(attempt: Attempt): string | null {
  const weakest = findWeakestSubScore(attempt);
  if (attempt[weakest] >= GOOD_SCORE) return null;
  const isSustain = weakest === "rhythm" && attempt.exercise.kind === "longTone";
  return SUB_SCORE_QUESTIONS[isSustain ? "sustain" : weakest];
}

/** Plans the minutes that are left of today's target. */
function getPlanQuestion({ profile, todayMinutes }: SuggestionContext): string {
  const remainingMin =
    Math.ceil((profile.dailyTargetMin - todayMinutes) / PLAN_STEP_MIN) * PLAN_STEP_MIN;
  return `Plan ${remainingMin > 0 ? remainingMin : SHORT_PLAN_MIN} minutes for me`;
}

/** Returns questions drawn from the player's data, without the one that was just asked. */
export function listSuggestions(context: SuggestionContext): string[] {
  const { profile, lastAttempt, lastQuestion, endsWithReply } = context;
  const attempt =
    lastAttempt?.exercise.transposition === profile.transposition ? lastAttempt : null;
  const suggestions = [
    ...(endsWithReply ? FOLLOW_UPS : []),
    "What should I practise?",
    attempt && findNoteQuestion(attempt),
    getPlanQuestion(context),
    attempt && findSubScoreQuestion(attempt),
    `How do I look after my ${profile.instrument}?`,
  ];
  return suggestions.filter((text): text is string => !!text && text !== lastQuestion);
}
