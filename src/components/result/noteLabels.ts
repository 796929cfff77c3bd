import { formatDeviation } from "@/src/domain/feedback/intonation";
import {
  describePitch,
  formatPlayedNote,
  type NoteFeedback,
  type NoteVerdict,
} from "@/src/domain/feedback/noteFeedback";
import { formatSpokenNoteName } from "@/src/domain/music/notes";
import type { ColorName } from "@/src/theme/palette";

export const VERDICT_COLORS: Record<NoteVerdict, ColorName> = {
  inTune: "inTune",
  sharp: "sharp",
  flat: "flat",
  wrongPitch: "danger",
  undetected: "textMuted",
};

export function formatPitchResult({ name, status, centsAvg }: NoteFeedback): string {
  if (centsAvg === null) return "Not heard";
  if (status === "wrongPitch") return `Played ${formatPlayedNote(name, centsAvg)}`;
  return Math.round(centsAvg) === 0 ? "Spot on" : formatDeviation(centsAvg);
}

export function formatTimingResult({ timing, onsetErrMs }: NoteFeedback): string {
  if (timing === null || onsetErrMs === null) return "–";
  return timing === "onTime" ? "On time" : `${Math.abs(onsetErrMs)} ms ${timing}`;
}

export function formatSteadiness({ stability }: NoteFeedback): string {
  return stability === null ? "–" : `${stability} of 100`;
}

export function formatSpokenResult(note: NoteFeedback): string {
  const pitch = `Note ${note.index + 1}, ${formatSpokenNoteName(note.name)}, ${describePitch(note)}`;
  return note.timing === null ? pitch : `${pitch}, ${formatTimingResult(note).toLowerCase()}`;
}
