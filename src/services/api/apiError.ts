/** `code` for a request that got no answer: no connection, or a timeout. */
export const NETWORK_ERROR_CODE = "network_error";

export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The HTTP status, or null when there was no response. */
    readonly status: number | null = null,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}
