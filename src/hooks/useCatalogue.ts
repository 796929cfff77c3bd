import { useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";

import type { Lesson } from "@/src/domain/lessons/lesson";
import type { Instrument } from "@/src/domain/music/instruments";
import { revalidateCatalogue } from "@/src/services/lessons/catalogue";
import { readCachedCatalogue } from "@/src/storage/catalogueCache";

import { useIsOnline } from "./useConnectivity";
import { useServices } from "./useServices";

const CACHE_KEY = "catalogue";
const CHECK_KEY = "catalogueCheck";
const FRESH_DURATION_MS = 5 * 60_000;
const RETRY_INTERVAL_MS = 30_000;
const NO_LESSONS: Lesson[] = [];

/** Why there are no lessons to show. "unreachable" is a failing server on an online device. */
export type EmptyReason = "loading" | "offline" | "unreachable" | "empty";

export type Catalogue = {
  lessons: Lesson[];
  /** Null when there are lessons. */
  emptyReason: EmptyReason | null;
  hasCheckFailed: boolean;
  refresh(): Promise<unknown>;
};

export function recheckCatalogue(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [CHECK_KEY] });
}

/** Answers from the cache at once, and revalidates it with the server in the background. */
export function useCatalogue(instrument: Instrument): Catalogue {
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const cacheKey = [CACHE_KEY, instrument];
  const cache = useQuery({
    queryKey: cacheKey,
    queryFn: () => readCachedCatalogue(services.database, instrument),
    throwOnError: true,
  });
  const check = useQuery({
    queryKey: [CHECK_KEY, instrument],
    queryFn: async () => {
      const hasChanged = await revalidateCatalogue(services, instrument);
      if (hasChanged) await queryClient.invalidateQueries({ queryKey: cacheKey });
      return hasChanged;
    },
    enabled: isOnline && cache.isSuccess,
    staleTime: FRESH_DURATION_MS,
    refetchInterval: ({ state }) => state.status === "error" && RETRY_INTERVAL_MS,
  });
  const lessons = cache.data?.lessons ?? NO_LESSONS;

  function getEmptyReason(): EmptyReason | null {
    if (lessons.length > 0) return null;
    if (cache.isPending) return "loading";
    if (!isOnline) return "offline";
    if (check.isPending || check.isFetching) return "loading";
    return check.isError ? "unreachable" : "empty";
  }

  return {
    lessons,
    emptyReason: getEmptyReason(),
    hasCheckFailed: check.isError,
    refresh: () => check.refetch(),
  };
}
