import { FRAME_SEC } from "../pitchTracker";
import type { AnalysisPlan } from "../types";
import { getPlayedMidi, type PlayedNote } from "./playedNotes";

export const MAXIMUM_LATENCY_SEC = 0.35;
/** A note with an earlier onset was already sounding when the stream started. */
export const STREAM_START_SEC = 0.025;

/** For each expected note, the index of the played note that it matches, or null. */
export type Alignment = { playedIndexes: (number | null)[]; score: number };

/** The last match of a partial alignment, linked to the matches before it. */
type Path = {
  previous: Path | null;
  expectedIndex: number;
  playedIndex: number;
  /** How far behind the grid the player is. */
  offsetSec: number;
  score: number;
};

/** Paths that end on one played note differ in their offset, so more than the best is kept. */
const PATHS_PER_PLAYED_NOTE = 3;
/** A path this far behind the best cannot recover. */
const BEAM_SCORE_RANGE = 8;
/** How far a note can be from where the note before it predicts, as after a long hesitation. */
const MAXIMUM_JUMP_SEC = 2.5;
/** A match scores this for its timing alone, and up to 1 more for its pitch. */
const MATCH_SCORE = 0.6;
const PITCH_TOLERANCE_SEMITONES = 0.9;
/** Slightly less for a less likely reading, which decides the octave of a whole scale. */
const OTHER_READING_SCORE = 0.9;
/** A note shorter than this fraction of the grid spacing, such as a crack, scores in proportion. */
const FULL_LENGTH_FRACTION = 0.4;
const MAXIMUM_FULL_LENGTH_SEC = 0.25;
/** Cost of a change in offset by one grid step. Longer jumps cost only a little more. */
const JUMP_COST = 1;
const LONG_JUMP_COST = 0.1;
/** Cost per second of an offset that latency cannot explain. It only breaks ties. */
const OFFSET_COST_PER_SEC = 0.05;

export function getBeatSec(plan: AnalysisPlan, index: number): number {
  return plan.firstBeatSec + index * plan.noteDurationSec;
}

function getMatchScore(note: PlayedNote, expectedMidi: number, noteDurationSec: number): number {
  const playedMidi = getPlayedMidi(note, expectedMidi);
  const pitchError = (playedMidi - expectedMidi) / PITCH_TOLERANCE_SEMITONES;
  const pitchScore = playedMidi === note.readingsMidi[0] ? 1 : OTHER_READING_SCORE;
  const fullLengthSec = Math.min(MAXIMUM_FULL_LENGTH_SEC, FULL_LENGTH_FRACTION * noteDurationSec);
  const lengthFraction = Math.min(1, (note.frames.length * FRAME_SEC) / fullLengthSec);
  return lengthFraction * (MATCH_SCORE + pitchScore * Math.max(0, 1 - pitchError * pitchError));
}

function getJumpCost(path: Path, offsetSec: number, noteDurationSec: number): number {
  const slackSec = path.previous ? 0 : MAXIMUM_LATENCY_SEC / 2;
  const stepCount = (Math.abs(offsetSec - path.offsetSec) - slackSec) / noteDurationSec;
  if (stepCount < 0) return 0;
  return stepCount < 1
    ? JUMP_COST * stepCount * stepCount
    : JUMP_COST + LONG_JUMP_COST * (stepCount - 1);
}

/** Returns the best way to extend one of `paths` with each played note that is near in time. */
function extendPaths(
  paths: Path[],
  notes: PlayedNote[],
  plan: AnalysisPlan,
  expectedIndex: number,
): Path[] {
  const beatSec = getBeatSec(plan, expectedIndex);
  const latestSec = beatSec + Math.max(...paths.map((path) => path.offsetSec)) + MAXIMUM_JUMP_SEC;
  const firstIndex = Math.min(...paths.map((path) => path.playedIndex)) + 1;
  const extensions: Path[] = [];
  for (let playedIndex = firstIndex; playedIndex < notes.length; playedIndex++) {
    const note = notes[playedIndex];
    if (note.onsetSec > latestSec) break;
    const offsetSec = note.onsetSec - beatSec;
    let previous = paths[0];
    let score = -Infinity;
    for (let pathIndex = 0; pathIndex < paths.length; pathIndex++) {
      const path = paths[pathIndex];
      if (path.playedIndex >= playedIndex || path.score <= score) continue;
      const pathScore = path.score - getJumpCost(path, offsetSec, plan.noteDurationSec);
      if (pathScore > score) {
        previous = path;
        score = pathScore;
      }
    }
    score += getMatchScore(note, plan.expectedMidi[expectedIndex], plan.noteDurationSec);
    score -= OFFSET_COST_PER_SEC * Math.max(0, Math.abs(offsetSec) - MAXIMUM_LATENCY_SEC);
    extensions.push({ previous, expectedIndex, playedIndex, offsetSec, score });
  }
  return extensions;
}

/**
 * Returns the paths worth extending, best first. A path that has used up later notes is ahead only
 * for now, so paths compete mainly with those that end on the same played note.
 */
function prunePaths(paths: Path[]): Path[] {
  paths.sort((first, second) => second.score - first.score);
  const counts = new Map<number, number>();
  return paths.filter(({ playedIndex, score }) => {
    const count = (counts.get(playedIndex) ?? 0) + 1;
    counts.set(playedIndex, count);
    return count <= PATHS_PER_PLAYED_NOTE && score >= paths[0].score - BEAM_SCORE_RANGE;
  });
}

/**
 * Matches played notes to expected notes in order, by beam search. The cost is on changes in the
 * offset from the grid and not on the offset itself, so a player who drifts or hesitates keeps
 * the right notes, while one wrong or missing note does not move the notes after it.
 */
export function alignNotes(notes: PlayedNote[], plan: AnalysisPlan): Alignment {
  const offsetSec = MAXIMUM_LATENCY_SEC / 4;
  let paths: Path[] = [{ previous: null, expectedIndex: -1, playedIndex: -1, offsetSec, score: 0 }];
  plan.expectedMidi.forEach((_, expectedIndex) => {
    paths = prunePaths(paths.concat(extendPaths(paths, notes, plan, expectedIndex)));
  });
  const playedIndexes = plan.expectedMidi.map((): number | null => null);
  for (let path = paths[0]; path.previous; path = path.previous) {
    playedIndexes[path.expectedIndex] = path.playedIndex;
  }
  return { playedIndexes, score: paths[0].score };
}
