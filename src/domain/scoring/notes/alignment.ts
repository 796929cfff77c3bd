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

const BEAM_WIDTH = 6;
/** How far a note can be from where the note before it predicts, as after a long hesitation. */
const MAXIMUM_JUMP_SEC = 2.5;
/** A match scores this for its timing alone, and up to 1 more for its pitch. */
const MATCH_SCORE = 0.6;
const PITCH_TOLERANCE_SEMITONES = 0.9;
/** A note shorter than this share of the grid spacing, such as a crack, scores in proportion. */
const FULL_LENGTH_SHARE = 0.4;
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
  const pitchError = (getPlayedMidi(note, expectedMidi) - expectedMidi) / PITCH_TOLERANCE_SEMITONES;
  const fullLengthSec = Math.min(MAXIMUM_FULL_LENGTH_SEC, FULL_LENGTH_SHARE * noteDurationSec);
  const lengthShare = Math.min(1, (note.frames.length * FRAME_SEC) / fullLengthSec);
  return lengthShare * (MATCH_SCORE + Math.max(0, 1 - pitchError * pitchError));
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
 * Matches played notes to expected notes in order, by beam search. The cost is on changes in the
 * offset from the grid and not on the offset itself, so a player who drifts or hesitates keeps
 * the right notes, while one wrong or missing note does not move the notes after it.
 */
export function alignNotes(notes: PlayedNote[], plan: AnalysisPlan): Alignment {
  const offsetSec = MAXIMUM_LATENCY_SEC / 4;
  let paths: Path[] = [{ previous: null, expectedIndex: -1, playedIndex: -1, offsetSec, score: 0 }];
  plan.expectedMidi.forEach((_, expectedIndex) => {
    paths = paths
      .concat(extendPaths(paths, notes, plan, expectedIndex))
      .sort((first, second) => second.score - first.score)
      .slice(0, BEAM_WIDTH);
  });
  const playedIndexes = plan.expectedMidi.map((): number | null => null);
  for (let path = paths[0]; path.previous; path = path.previous) {
    playedIndexes[path.expectedIndex] = path.playedIndex;
  }
  return { playedIndexes, score: paths[0].score };
}
