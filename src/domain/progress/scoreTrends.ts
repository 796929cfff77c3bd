import {
  formatExerciseSettings,
  formatExerciseTitle,
  type Exercise,
} from "@/src/domain/music/exercise";
import { formatTransposition, type Transposition } from "@/src/domain/music/instruments";
import { formatNoteName } from "@/src/domain/music/notes";
import type { Attempt } from "@/src/domain/records";
import { formatCount } from "@/src/domain/text";

export type ScorePoint = Pick<Attempt, "id" | "exerciseId" | "exercise" | "recordedAt" | "overall">;

/** `points` is oldest first, and never empty. */
export type ScoreTrend = { exerciseId: string; exercise: Exercise; points: ScorePoint[] };

/** `points` must be oldest first. Returns one trend per exercise, the latest played first. */
export function buildScoreTrends(points: ScorePoint[]): ScoreTrend[] {
  const trends = new Map<string, ScoreTrend>();
  for (const point of points) {
    const { exerciseId, exercise } = point;
    const trend = trends.get(exerciseId) ?? { exerciseId, exercise, points: [] };
    trend.points.push(point);
    // Reinsertion keeps the map ordered by each exercise's latest point.
    trends.delete(exerciseId);
    trends.set(exerciseId, trend);
  }
  return Array.from(trends.values()).reverse();
}

export function getLatestPoint({ points }: ScoreTrend): ScorePoint {
  return points[points.length - 1];
}

/** Returns the latest score minus the first. */
export function getScoreChange(trend: ScoreTrend): number {
  return getLatestPoint(trend).overall - trend.points[0].overall;
}

/** "Up 15 points", "Down 1 point" or "No change". */
export function describeScoreChange(change: number): string {
  if (change === 0) return "No change";
  return `${change > 0 ? "Up" : "Down"} ${formatCount(Math.abs(change), "point")}`;
}

/** Names whatever tells apart two exercises with one title, including another instrument. */
export function formatTrendSettings(exercise: Exercise, ownTransposition: Transposition): string {
  return [
    exercise.transposition !== ownTransposition && formatTransposition(exercise.transposition),
    formatExerciseSettings(exercise),
    exercise.kind === "scale" && `from ${formatNoteName(exercise.startNote)}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

/** The spoken summary of the chart of scores. */
export function describeScoreTrend(trend: ScoreTrend): string {
  const title = `Scores for ${formatExerciseTitle(trend.exercise)}.`;
  const latestScore = getLatestPoint(trend).overall;
  if (trend.points.length === 1) return `${title} One take, which scored ${latestScore}.`;
  return `${title} ${trend.points.length} takes, from ${trend.points[0].overall} to ${latestScore}.`;
}
