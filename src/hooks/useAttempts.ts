import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { buildGoal, formatGoalText } from "@/src/domain/feedback/goal";
import { getExerciseId, type Exercise } from "@/src/domain/music/exercise";
import type { Attempt } from "@/src/domain/records";
import type { ScoredAnalysis } from "@/src/domain/scoring/types";
import { getClipDurationSec, type AudioClip } from "@/src/domain/synthesis/audioClip";
import {
  deleteAttempt,
  findAttempt,
  findBestScore,
  findPreviousAttempt,
  listRecentAttempts,
  saveAttempt,
} from "@/src/storage/attempts";

import { useRecordMutation, useRecordQuery } from "./useRecords";
import { useServices } from "./useServices";

export type AttemptResult = {
  attempt: Attempt;
  /** Overall scores of earlier attempts at the same exercise. Null for a first attempt. */
  previousScore: number | null;
  previousBestScore: number | null;
};

export type ScoredRecording = {
  exercise: Exercise;
  a4Hz: number;
  analysis: ScoredAnalysis;
  clip: AudioClip;
};

/** The data is null when the attempt has been deleted. */
export function useAttemptResult(attemptId: string): UseQueryResult<AttemptResult | null> {
  return useRecordQuery(["attemptResult", attemptId], async (scope) => {
    const attempt = await findAttempt(scope, attemptId);
    if (!attempt) return null;
    const previous = await findPreviousAttempt(scope, attempt);
    const previousBestScore = await findBestScore(scope, attempt.exerciseId, attempt.recordedAt);
    return { attempt, previousScore: previous?.overall ?? null, previousBestScore };
  });
}

export function useBestScore(exercise: Exercise): number | null {
  const exerciseId = getExerciseId(exercise);
  return (
    useRecordQuery(["bestScore", exerciseId], (scope) => findBestScore(scope, exerciseId)).data ??
    null
  );
}

export function useRecentAttempts(limit: number): UseQueryResult<Attempt[]> {
  return useRecordQuery(["recentAttempts", limit], (scope) => listRecentAttempts(scope, limit), {
    placeholderData: keepPreviousData,
  });
}

/** Saves the attempt with its session and audio, and returns the attempt's id. */
export function useSaveRecording(): UseMutationResult<string, Error, ScoredRecording> {
  const { recordingFiles } = useServices();
  return useRecordMutation(
    async (scope, { exercise, a4Hz, analysis, clip }: ScoredRecording, now) => {
      const id = randomUUID();
      const durationSec = getClipDurationSec(clip);
      const { status, ...measurements } = analysis;
      const performance = { ...measurements, exercise, a4Hz };
      // A disk too full for the audio must not cost the player the score.
      const audioPath = await recordingFiles.save(id, clip).catch(() => null);
      const attempt = {
        ...performance,
        id,
        sessionId: randomUUID(),
        exerciseId: getExerciseId(exercise),
        recordedAt: new Date(now.getTime() - durationSec * 1000).toISOString(),
        durationSec,
        goal: formatGoalText(buildGoal(performance)),
        audioPath,
      };
      try {
        await saveAttempt(scope, attempt, now);
      } catch (error) {
        if (audioPath) await recordingFiles.delete([audioPath]);
        throw error;
      }
      return id;
    },
  );
}

export function useDeleteAttempt(): UseMutationResult<void, Error, Attempt> {
  const { recordingFiles } = useServices();
  return useRecordMutation(async (scope, attempt: Attempt, now) => {
    await deleteAttempt(scope, attempt, now);
    if (attempt.audioPath) await recordingFiles.delete([attempt.audioPath]);
  });
}
