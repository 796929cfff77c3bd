import { getErrorCode, NETWORK_ERROR_CODE } from "@/src/services/api/apiError";

const MESSAGES: Record<string, string> = {
  [NETWORK_ERROR_CODE]: "Couldn't reach Windway. Check your connection and try again.",
  rate_limited: "That's too many tries for now. Please wait a while and try again.",
  invalid_code: "That code isn't right. Check it and try again.",
  code_expired: "That code no longer works. Ask for a new one.",
  provider_disabled: "That way of signing in isn't available. Please use your email.",
};

export function getSignInErrorMessage(error: Error): string {
  return MESSAGES[getErrorCode(error) ?? ""] ?? "Couldn't sign you in. Please try again.";
}
