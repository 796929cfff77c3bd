import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { getResumePositionSec, type Lesson } from "@/src/domain/lessons/lesson";
import { getErrorCode } from "@/src/services/api/apiError";
import { requestStreamUrl } from "@/src/services/lessons/catalogue";
import { findLessonProgress } from "@/src/storage/lessonProgress";

import { useAccountScope } from "./useAccount";
import { recheckCatalogue } from "./useCatalogue";
import { useLockPremium } from "./useEntitlement";
import { useServices } from "./useServices";

export type LessonStream = { url: string; startPositionSec: number };
export type StreamFailure = "locked" | "withdrawn" | "failed";

export function getStreamFailure(error: Error): StreamFailure {
  const code = getErrorCode(error);
  if (code === "premium_required") return "locked";
  return code === "not_found" ? "withdrawn" : "failed";
}

/** A mutation rather than a query: a signed URL is never cached or refetched unasked. */
export function useLessonStream(lesson: Lesson): UseMutationResult<LessonStream, Error, void> {
  const services = useServices();
  const scope = useAccountScope();
  const queryClient = useQueryClient();
  const lockPremium = useLockPremium();
  return useMutation({
    mutationFn: async () => {
      const url = await requestStreamUrl(services, lesson.id);
      const progress = await findLessonProgress(scope, lesson.id);
      return { url, startPositionSec: getResumePositionSec(lesson, progress) };
    },
    onError: async (error) => {
      const failure = getStreamFailure(error);
      if (failure === "failed") return;
      void recheckCatalogue(queryClient);
      if (failure === "locked") await lockPremium();
    },
  });
}
