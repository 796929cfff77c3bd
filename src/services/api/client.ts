import createClient, { type Client } from "openapi-fetch";

import { ApiError, NETWORK_ERROR_CODE } from "./apiError";
import type { components, paths } from "./schema";

const DEFAULT_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;
export type ApiSchemas = components["schemas"];

type ErrorBody = { code?: string; message?: string };
type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

export function createApiClient(baseUrl: string): ApiClient {
  return createClient<paths>({ baseUrl });
}

export function getAuthHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/**
 * Runs a call with a timeout, and returns its body or throws an `ApiError`:
 * `sendRequest((signal) => api.GET("/entitlement", { signal }))`.
 */
export async function sendRequest<Data>(
  call: (signal: AbortSignal) => Promise<ApiResult<Data>>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Data> {
  const { data, error, response } = await call(AbortSignal.timeout(timeoutMs)).catch(
    (cause: unknown) => {
      throw new ApiError(NETWORK_ERROR_CODE, String(cause));
    },
  );
  if (response.ok) return data as Data;
  // A proxy in front of the server may answer with a body of another shape.
  const { code = "http_error", message = `HTTP ${response.status}` } = (error ?? {}) as ErrorBody;
  throw new ApiError(code, message, response.status);
}
