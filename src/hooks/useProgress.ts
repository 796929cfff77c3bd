import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";

import type { IntonationMap } from "@/src/domain/progress/intonationMap";
import type { PeriodReport } from "@/src/domain/progress/periodReport";
import { readIntonationMap, readPeriodReport } from "@/src/storage/progressReport";

import { useProfile } from "./useProfile";
import { useRecordQuery } from "./useRecords";
import { useToday } from "./useToday";

/** The previous period's data stays until the next has loaded. */
export function usePeriodReport(dayCount: number): UseQueryResult<PeriodReport> {
  const today = useToday();
  return useRecordQuery(
    ["periodReport", today, dayCount],
    (scope) => readPeriodReport(scope, today, dayCount),
    { placeholderData: keepPreviousData },
  );
}

export function useIntonationMap(): UseQueryResult<IntonationMap> {
  const today = useToday();
  const { transposition } = useProfile();
  return useRecordQuery(["intonationMap", today, transposition], (scope) =>
    readIntonationMap(scope, today, transposition),
  );
}
