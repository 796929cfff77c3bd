import type { Middleware } from "openapi-fetch";

import { getAuthHeaders } from "@/src/services/api/client";

const HTTP_UNAUTHORIZED = 401;

/** The error codes with which the server refuses a token. */
export type Refusal = "invalid_token" | "account_deleted";

export function isRefusal(code: unknown): code is Refusal {
  return code === "invalid_token" || code === "account_deleted";
}

/**
 * Adds the current token to requests that carry none, and reports its refusal before the caller
 * sees the response. The refusal of any other token is left to the caller.
 */
export function createAuthMiddleware(
  getToken: () => string | null,
  onRefusal: (token: string, refusal: Refusal) => Promise<void>,
): Middleware {
  return {
    onRequest({ request }) {
      const token = getToken();
      if (!token || request.headers.has("Authorization")) return;
      request.headers.set("Authorization", getAuthHeaders(token).Authorization);
    },
    async onResponse({ request, response }) {
      const token = getToken();
      if (response.status !== HTTP_UNAUTHORIZED || !token) return;
      if (request.headers.get("Authorization") !== getAuthHeaders(token).Authorization) return;
      // A proxy's 401 has another body, and says nothing about the token.
      const body = await response
        .clone()
        .json()
        .catch(() => null);
      if (isRefusal(body?.code)) await onRefusal(token, body.code);
    },
  };
}
