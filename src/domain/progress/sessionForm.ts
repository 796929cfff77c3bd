// Metro does not tree-shake, and the version 4 entry brings every locale into the bundle.
import { z } from "zod/v3";

import {
  SESSION_TYPES,
  type LocalDate,
  type PracticeSession,
  type SessionType,
} from "@/src/domain/records";
import { getTrimmedLength } from "@/src/domain/text";

export const SESSION_LIMITS_MIN = { min: 1, max: 600 } as const;
export const MAX_NOTE_LENGTH = 500;
export const EARLIEST_DATE: LocalDate = "2000-01-01";

/** The form's fields as typed. */
export type SessionDraft = {
  date: string;
  minutes: string;
  type: SessionType | null;
  note: string;
};
export type SessionValues = Pick<PracticeSession, keyof SessionDraft>;
export type SessionErrors = Partial<Record<keyof SessionDraft, string>>;

type FieldErrors = Partial<Record<keyof SessionDraft, string[]>>;

const MINUTES_ERROR = `Enter whole minutes from ${SESSION_LIMITS_MIN.min} to ${SESSION_LIMITS_MIN.max}.`;
/** With the `u` flag this matches only unpaired surrogates, which UTF-8 cannot encode. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

const minutesSchema = z
  .string()
  .transform((text) => text.normalize("NFKC").trim())
  .pipe(z.string().regex(/^\d+$/, MINUTES_ERROR))
  .transform(Number)
  .pipe(
    z
      .number({ message: MINUTES_ERROR })
      .min(SESSION_LIMITS_MIN.min, MINUTES_ERROR)
      .max(SESSION_LIMITS_MIN.max, MINUTES_ERROR),
  );

const noteSchema = z
  .string()
  .refine(
    (note) => getTrimmedLength(note) <= MAX_NOTE_LENGTH,
    `Shorten your note to ${MAX_NOTE_LENGTH} characters.`,
  )
  .transform((note) => note.trim().replace(LONE_SURROGATES, "\uFFFD"));

function createSchema(latestDate: LocalDate): z.ZodType<SessionValues, z.ZodTypeDef, unknown> {
  return z.object({
    date: z
      .string()
      .date("Choose a date.")
      .refine((date) => date <= latestDate, "Choose today or an earlier day.")
      .refine((date) => date >= EARLIEST_DATE, "Choose a more recent day."),
    minutes: minutesSchema,
    type: z.enum(SESSION_TYPES, { message: "Choose what you practised." }),
    note: noteSchema,
  });
}

/** A session that was logged further east can be dated after `today`, and may keep its date. */
export function getLatestDate(today: LocalDate, session: PracticeSession | null): LocalDate {
  return session && session.date > today ? session.date : today;
}

export function createDraft(today: LocalDate, session: PracticeSession | null): SessionDraft {
  if (!session) return { date: today, minutes: "", type: null, note: "" };
  const { date, minutes, type, note } = session;
  return { date, minutes: String(minutes), type, note };
}

/** `values` is null exactly when a field has an error. */
export function parseDraft(
  draft: SessionDraft,
  latestDate: LocalDate,
): { values: SessionValues | null; errors: SessionErrors } {
  const result = createSchema(latestDate).safeParse(draft);
  if (result.success) return { values: result.data, errors: {} };
  const { date, minutes, type, note } = result.error.formErrors.fieldErrors as FieldErrors;
  return {
    values: null,
    errors: { date: date?.[0], minutes: minutes?.[0], type: type?.[0], note: note?.[0] },
  };
}
