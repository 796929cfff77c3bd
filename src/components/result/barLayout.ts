import { formatSignedCents } from "@/src/domain/feedback/intonation";
import type { NoteFeedback } from "@/src/domain/feedback/noteFeedback";

// Lengths are in dp. Bars grow from a baseline at y = 0, upwards (negative y) when sharp.
export const MAX_BAR_HEIGHT = 28;
export const LABEL_HEIGHT = 14;
export const LABEL_WIDTH = 26;
const MIN_BAR_HEIGHT = 3;
const LIMITS_CENTS = { min: 25, max: 50 };

export type NoteBar = {
  note: NoteFeedback;
  x: number;
  top: number;
  height: number;
  /** Only a note that is not in tune has one. */
  label: { text: string; top: number } | null;
};

/** The deviation that fills a bar: the largest among the detected notes, within limits. */
export function getLimitCents(notes: readonly NoteFeedback[]): number {
  const sizes = notes.map((note) =>
    note.status === "detected" ? Math.abs(note.centsAvg ?? 0) : 0,
  );
  return Math.min(LIMITS_CENTS.max, Math.max(LIMITS_CENTS.min, ...sizes));
}

function getLabelText({ verdict, centsAvg }: NoteFeedback): string | null {
  if (verdict === "inTune") return null;
  if (centsAvg === null) return "?";
  return verdict === "wrongPitch" ? "×" : formatSignedCents(centsAvg);
}

/** A label sits at its bar's tip, or across the baseline if it would touch its neighbour's. */
export function layoutNoteBars(
  columns: readonly { note: NoteFeedback; x: number }[],
  limitCents: number,
): NoteBar[] {
  const bars: NoteBar[] = [];
  for (const { note, x } of columns) {
    const cents = note.centsAvg;
    const height =
      cents === null
        ? 0
        : Math.max(MIN_BAR_HEIGHT, Math.min(1, Math.abs(cents) / limitCents) * MAX_BAR_HEIGHT);
    const isSharp = (cents ?? 0) >= 0;
    const top = height === MIN_BAR_HEIGHT ? -height / 2 : isSharp ? -height : 0;
    const tipTop = isSharp ? -height - LABEL_HEIGHT : height;
    const previous = bars.at(-1);
    const isCrowded =
      !!previous?.label &&
      x - previous.x < LABEL_WIDTH &&
      Math.abs(previous.label.top - tipTop) < LABEL_HEIGHT;
    const labelTop = isCrowded ? (isSharp ? 0 : -LABEL_HEIGHT) : tipTop;
    const text = getLabelText(note);
    bars.push({ note, x, top, height, label: text === null ? null : { text, top: labelTop } });
  }
  return bars;
}
