import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { CoachMessage } from "@/src/domain/coach/messages";
import { listSuggestions } from "@/src/domain/coach/suggestions";
import { getErrorCode } from "@/src/services/api/apiError";
import { sendRequest } from "@/src/services/api/client";
import { askCoach, type CoachQuestion, type CoachQuota } from "@/src/services/coach/askCoach";
import { listMessages } from "@/src/storage/coachMessages";
import { listDailyMinutes } from "@/src/storage/sessionTotals";

import { useAccountScope } from "./useAccount";
import { useRecentAttempts } from "./useAttempts";
import { useLockPremium } from "./useEntitlement";
import { useProfile } from "./useProfile";
import { useRecordQuery } from "./useRecords";
import { useServices } from "./useServices";
import { useToday } from "./useToday";

const MESSAGES_KEY = "coachMessages";
const QUOTA_KEY = "coachQuota";
const USED_QUOTA_POLL_INTERVAL_MS = 60_000;

/** Returns the latest `limit` messages, oldest first. */
export function useCoachMessages(limit: number): UseQueryResult<CoachMessage[]> {
  const scope = useAccountScope();
  return useQuery({
    queryKey: [MESSAGES_KEY, scope.accountId, limit],
    queryFn: () => listMessages(scope, limit),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

/** Undefined until the server has answered. */
export function useCoachQuota(isEnabled: boolean): CoachQuota | undefined {
  const { api } = useServices();
  const { accountId } = useAccountScope();
  return useQuery({
    queryKey: [QUOTA_KEY, accountId],
    queryFn: () => sendRequest((signal) => api.GET("/coach/quota", { signal })),
    enabled: isEnabled,
    staleTime: 0,
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => state.data?.remainingCount === 0 && USED_QUOTA_POLL_INTERVAL_MS,
  }).data;
}

export function useAskCoach(): UseMutationResult<CoachQuota, Error, CoachQuestion> {
  const { api, clock } = useServices();
  const scope = useAccountScope();
  const profile = useProfile();
  const queryClient = useQueryClient();
  const lockPremium = useLockPremium();
  const refreshMessages = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: [MESSAGES_KEY] });
  return useMutation({
    mutationFn: (question: CoachQuestion) =>
      askCoach({ api, clock, scope, profile }, question, refreshMessages),
    onSuccess: (quota) => queryClient.setQueryData([QUOTA_KEY, scope.accountId], quota),
    onError: async (error) => {
      const code = getErrorCode(error);
      if (code === "quota_exceeded") void queryClient.invalidateQueries({ queryKey: [QUOTA_KEY] });
      if (code === "premium_required") await lockPremium();
    },
    onSettled: refreshMessages,
  });
}

export function useCoachSuggestions(messages: CoachMessage[]): string[] {
  const profile = useProfile();
  const today = useToday();
  const { data: attempts } = useRecentAttempts(1);
  const { data: days } = useRecordQuery(["minutesOnDate", today], (scope) =>
    listDailyMinutes(scope, today, today),
  );
  return listSuggestions({
    profile,
    todayMinutes: days?.[0]?.minutes ?? 0,
    lastAttempt: attempts?.[0],
    lastQuestion: messages.filter(({ role }) => role === "user").at(-1)?.text,
    endsWithReply: messages.at(-1)?.role === "coach",
  });
}
