import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { getGreeting } from "@/src/domain/home/phrases";
import type { LocalDate } from "@/src/domain/records";
import {
  findLastScore,
  readPracticeWeek,
  type LastScore,
  type PracticeWeek,
} from "@/src/storage/homeSummary";

import { useRecordQuery } from "./useRecords";
import { useServices } from "./useServices";
import { subscribeToTime } from "./useToday";

export function usePracticeWeek(today: LocalDate): UseQueryResult<PracticeWeek> {
  return useRecordQuery(["practiceWeek", today], (scope) => readPracticeWeek(scope, today), {
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
}

/** The data is null until the player has a scored attempt. */
export function useLastScore(): UseQueryResult<LastScore | null> {
  return useRecordQuery(["lastScore"], findLastScore, { throwOnError: true });
}

export function useGreeting(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTime, () => getGreeting(clock.getNow()));
}
