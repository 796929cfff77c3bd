import type { UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import type { Lesson, ProgressByLessonId } from "@/src/domain/lessons/lesson";
import type { LessonProgress } from "@/src/domain/records";
import type { SaveWatchReport } from "@/src/services/lessons/watchReporter";
import {
  readLessonProgress,
  saveWatchReport,
  setLessonCompleted,
} from "@/src/storage/lessonProgress";

import { useAccountScope } from "./useAccount";
import { useRecordMutation, useRecordQuery } from "./useRecords";
import { useServices } from "./useServices";

/** Undefined while it loads. */
export function useLessonProgress(): ProgressByLessonId | undefined {
  return useRecordQuery(["lessonProgress"], readLessonProgress, { throwOnError: true }).data;
}

export function useSetLessonCompleted(): UseMutationResult<
  void,
  Error,
  Pick<LessonProgress, "lessonId" | "completed">
> {
  return useRecordMutation(setLessonCompleted);
}

/** Only a final report refreshes the other screens and starts a sync. The rest go to SQLite alone. */
export function useSaveWatchReport(lesson: Lesson): SaveWatchReport {
  const scope = useAccountScope();
  const { clock } = useServices();
  const { mutateAsync } = useRecordMutation(saveWatchReport);
  return (report, isFinal) => {
    const variables = { ...report, lesson, newSessionId: randomUUID() };
    return isFinal ? mutateAsync(variables) : saveWatchReport(scope, variables, clock.getNow());
  };
}
