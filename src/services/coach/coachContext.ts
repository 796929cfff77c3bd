import { getPeriodStart } from "@/src/domain/progress/dates";
import type { ProfileSettings } from "@/src/domain/records";
import { getLocalDate } from "@/src/domain/time";
import type { ApiSchemas } from "@/src/services/api/client";
import { listRecentAttempts } from "@/src/storage/attempts";
import { listMessages } from "@/src/storage/coachMessages";
import type { AccountScope } from "@/src/storage/database";
import { listSessionsBetween } from "@/src/storage/sessions";

const DAY_COUNT = 14;
const MAX_SESSION_COUNT = 1000;
const MAX_ATTEMPT_COUNT = 5;
const MAX_MESSAGE_COUNT = 20;

/** The notes that a player writes in the log are not part of it. */
export async function buildCoachContext(
  scope: AccountScope,
  { instrument, transposition, level, dailyTargetMin }: ProfileSettings,
  now: Date,
): Promise<ApiSchemas["CoachContext"]> {
  const today = getLocalDate(now);
  const firstDate = getPeriodStart(today, DAY_COUNT);
  const sessions = await listSessionsBetween(scope, firstDate, today, MAX_SESSION_COUNT);
  const attempts = await listRecentAttempts(scope, MAX_ATTEMPT_COUNT);
  const messages = await listMessages(scope, MAX_MESSAGE_COUNT, "sent");
  return {
    instrument,
    transposition,
    level,
    dailyTargetMin,
    today,
    sessions: sessions.map(({ date, minutes, type }) => ({ date, minutes, type })),
    attempts: attempts.map(
      ({ exercise, recordedAt, pitch, rhythm, tone, overall, noteResults, pitchTrace }) => ({
        exercise: exercise as ApiSchemas["CoachAttempt"]["exercise"],
        recordedAt,
        pitch,
        rhythm,
        tone,
        overall,
        noteResults: noteResults.map(({ expectedMidi, status, centsAvg }) => ({
          expectedMidi,
          status,
          centsAvg,
        })),
        pitchTrace,
      }),
    ),
    messages: messages.map(({ role, text }) => ({ role, text })),
  };
}
