import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { AccountScope } from "@/src/storage/database";

import { useAccountScope } from "./useAccount";
import { useServices } from "./useServices";

/** Prefix of every query over synced rows. */
export const RECORDS_KEY = "records";

export function invalidateRecords(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] });
}

/** Reads the current account's rows, and reads again after each local or synced change. */
export function useRecordQuery<Data>(
  key: readonly unknown[],
  read: (scope: AccountScope) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, "enabled" | "placeholderData" | "throwOnError">,
): UseQueryResult<Data> {
  const scope = useAccountScope();
  return useQuery({
    ...options,
    queryKey: [RECORDS_KEY, scope.accountId, ...key],
    queryFn: () => read(scope),
  });
}

/** Writes the current account's rows. It settles when the screens show the change. */
export function useRecordMutation<Variables, Result = void>(
  write: (scope: AccountScope, variables: Variables, now: Date) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const scope = useAccountScope();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => write(scope, variables, clock.getNow()),
    onSuccess: () => invalidateRecords(queryClient),
  });
}
