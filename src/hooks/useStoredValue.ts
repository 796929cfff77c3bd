import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import type { StoredValue } from "@/src/storage/storedValues";

import { useAccountScope } from "./useAccount";

type StoredValueState<Value> = {
  /** Undefined while it loads, and null when nothing is stored. */
  value: Value | null | undefined;
  setValue(value: Value | null): void;
};

/** Reads and writes one of the current account's values that stay on this device. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): StoredValueState<Value> {
  const scope = useAccountScope();
  const queryClient = useQueryClient();
  const queryKey = ["storedValue", scope.accountId, storedValue.key];
  const query = useQuery({ queryKey, queryFn: () => storedValue.read(scope), throwOnError: true });
  const mutation = useMutation({
    mutationFn: (value: Value | null) => storedValue.write(scope, value),
    onMutate: (value) => queryClient.setQueryData(queryKey, value),
  });
  return { value: query.data, setValue: mutation.mutate };
}
