import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { createRound, MAX_LOGGED_QUESTION_SEC, ROUND_LENGTH } from "@/src/domain/drills/round";
import type { Answer, DrillKind, Question } from "@/src/domain/drills/types";
import {
  findDrillBests,
  saveRound,
  type DrillBests,
  type FinishedRound,
} from "@/src/storage/drillRounds";

import { useProfile } from "./useProfile";
import { useRecordMutation, useRecordQuery } from "./useRecords";
import { useServices } from "./useServices";

export type DrillRound = {
  /** `ROUND_LENGTH` once the round is over. */
  index: number;
  question: Question | undefined;
  answers: Answer[];
  /** Its data is the best before this round. */
  save: UseMutationResult<number | null, Error, FinishedRound>;
  submitAnswer(answer: Answer): void;
  showNextQuestion(): void;
};

export function useDrillBests(): UseQueryResult<DrillBests> {
  const { level } = useProfile();
  return useRecordQuery(["drillBests", level], (scope) => findDrillBests(scope, level));
}

/** The round is saved with its last answer, so leaving before the summary loses nothing. */
export function useDrillRound(kind: DrillKind): DrillRound {
  const { clock } = useServices();
  const { transposition, level } = useProfile();
  const [questions] = useState(() => createRound(kind, { transposition, level }, Math.random));
  const [startedAt] = useState(() => clock.getNow());
  const [index, setIndex] = useState(0);
  const [progress, setProgress] = useState({
    answers: [] as Answer[],
    durationSec: 0,
    answeredAt: startedAt,
  });
  const save = useRecordMutation(saveRound);

  function submitAnswer(answer: Answer): void {
    if (progress.answers.length > index) return;
    const answeredAt = clock.getNow();
    const elapsedSec = (answeredAt.getTime() - progress.answeredAt.getTime()) / 1000;
    const durationSec = progress.durationSec + Math.min(elapsedSec, MAX_LOGGED_QUESTION_SEC);
    const answers = [...progress.answers, answer];
    setProgress({ answers, durationSec, answeredAt });
    if (answers.length < ROUND_LENGTH) return;
    const correctCount = answers.filter(({ isCorrect }) => isCorrect).length;
    save.mutate({ sessionId: randomUUID(), kind, level, startedAt, durationSec, correctCount });
  }

  return {
    index,
    question: questions[index],
    answers: progress.answers,
    save,
    submitAnswer,
    showNextQuestion: () => setIndex(progress.answers.length),
  };
}
