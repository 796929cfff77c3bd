import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { moveToDate } from "@/src/domain/progress/dates";
import { groupSessions, type SessionDay } from "@/src/domain/progress/sessionDays";
import type { SessionValues } from "@/src/domain/progress/sessionForm";
import type { LocalDate, PracticeSession } from "@/src/domain/records";
import {
  listSessionPage,
  restoreSession,
  saveEditedSession,
  type SessionPage,
} from "@/src/storage/sessionLog";
import { deleteSession, findSession, insertSession } from "@/src/storage/sessions";

import { useAccountScope } from "./useAccount";
import { RECORDS_KEY, useRecordMutation, useRecordQuery } from "./useRecords";

function selectDays({ pages }: InfiniteData<SessionPage>): SessionDay[] {
  return groupSessions(pages.flatMap((page) => page.sessions));
}

/** The practice days that are loaded so far, newest first. */
export function useSessionDays(): UseInfiniteQueryResult<SessionDay[]> {
  const scope = useAccountScope();
  return useInfiniteQuery({
    queryKey: [RECORDS_KEY, scope.accountId, "sessionDays"],
    queryFn: ({ pageParam }) => listSessionPage(scope, pageParam),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectDays,
  });
}

/** The data is null when the session has been deleted. */
export function useSession(id: string): UseQueryResult<PracticeSession | null> {
  return useRecordQuery(["session", id], (scope) => findSession(scope, id));
}

/** Edits `session`, or adds a manual session when it is null. */
export function useSaveSession(
  session: PracticeSession | null,
): UseMutationResult<void, Error, SessionValues> {
  return useRecordMutation((scope, values: SessionValues, now) => {
    const id = randomUUID();
    if (!session) {
      const startedAt = moveToDate(now, values.date);
      return insertSession(scope, { ...values, id, startedAt, source: "manual" }, now);
    }
    const startedAt =
      values.date === session.date
        ? session.startedAt
        : moveToDate(new Date(session.startedAt), values.date);
    return saveEditedSession(scope, { ...session, ...values, startedAt }, id, now);
  });
}

export function useDeleteSession(): UseMutationResult<void, Error, string> {
  return useRecordMutation(deleteSession);
}

export function useRestoreSession(): UseMutationResult<void, Error, PracticeSession> {
  return useRecordMutation((scope, session: PracticeSession, now) =>
    restoreSession(scope, session, randomUUID(), now),
  );
}
