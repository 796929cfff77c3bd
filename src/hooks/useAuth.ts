import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";

import { sendRequest, type ApiSchemas } from "@/src/services/api/client";
import type { Refusal } from "@/src/services/auth/authMiddleware";
import type { IdentityProvider } from "@/src/services/auth/identityProvider";

import { useServices } from "./useServices";

export type SentCode = ApiSchemas["EmailStartResult"];

/** Why the player was returned to Welcome, if the server ended the session. */
export function useRefusal(): Refusal | null {
  return useStore(useServices().auth.state, (state) => state.refusal);
}

/** The providers that both this build and the server support. Empty until the server answers. */
export function useIdentityProviders(): IdentityProvider[] {
  const { api, identityProviders } = useServices();
  const { data } = useQuery({
    queryKey: ["identityProviders"],
    queryFn: () => sendRequest((signal) => api.GET("/auth/providers", { signal })),
    retry: 2,
    refetchOnReconnect: true,
  });
  return identityProviders.filter(({ id }) => data?.providers.includes(id));
}

export function useGuestEntry(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useServices().auth.continueAsGuest });
}

export function useProviderSignIn(): UseMutationResult<void, Error, IdentityProvider> {
  const { auth } = useServices();
  return useMutation({
    mutationFn: async (provider: IdentityProvider) => {
      const credential = await provider.requestCredential();
      if (credential) await auth.signInWithProvider(credential);
    },
  });
}

export function useSendCode(): UseMutationResult<SentCode, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (email: string) =>
      sendRequest((signal) => api.POST("/auth/email/start", { body: { email }, signal })),
  });
}

export function useCodeSignIn(email: string): UseMutationResult<void, Error, string> {
  const { auth } = useServices();
  return useMutation({ mutationFn: (code: string) => auth.signInWithCode(email, code) });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useServices().auth.signOut });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: useServices().auth.deleteAccount });
}

/** Drops cached reads of rows that the auth service has moved, erased or cleared. Mounted once. */
export function useAccountCacheReset(): void {
  const { auth } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      auth.state.subscribe(({ account, token }, previous) => {
        const previousId = previous.account?.id;
        if (previousId && previousId !== account?.id) {
          queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(previousId) });
        } else if (previous.token && !token) {
          void queryClient.invalidateQueries();
        }
      }),
    [auth, queryClient],
  );
}
