import { QueryClient } from "@tanstack/react-query";

/** Most queries read SQLite, so they run offline and stay fresh until a write invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}
