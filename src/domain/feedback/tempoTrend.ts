import { getMean } from "@/src/domain/statistics";

import { ON_TIME_MS, type NoteFeedback } from "./noteFeedback";

export type TempoTrend = "rushing" | "dragging" | "uneven" | "steady";

const MIN_DRIFT_MS = 60;
const MAX_STEADY_OFF_BEAT_FRACTION = 0.2;

export const TEMPO_TREND_LABELS: Record<TempoTrend, string> = {
  rushing: "You rushed as you went",
  dragging: "You dragged as you went",
  uneven: "Your timing was uneven",
  steady: "You kept a steady beat",
};

/** Compares the last third of the onsets with the first, since a constant offset is latency. */
export function getTempoTrend(notes: readonly NoteFeedback[]): TempoTrend {
  const errorsMs = notes.flatMap((note) => note.onsetErrMs ?? []);
  const thirdCount = Math.ceil(errorsMs.length / 3);
  const driftMs = getMean(errorsMs.slice(-thirdCount)) - getMean(errorsMs.slice(0, thirdCount));
  if (driftMs <= -MIN_DRIFT_MS) return "rushing";
  if (driftMs >= MIN_DRIFT_MS) return "dragging";
  const offBeatCount = errorsMs.filter((errorMs) => Math.abs(errorMs) > ON_TIME_MS).length;
  return offBeatCount > errorsMs.length * MAX_STEADY_OFF_BEAT_FRACTION ? "uneven" : "steady";
}
