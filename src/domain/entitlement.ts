import type { Timestamp } from "./records";

const OFFLINE_VALIDITY_MS = 72 * 60 * 60 * 1000;
/** A clock that steps back by less than this is being corrected, not set back. */
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

export type Entitlement = {
  active: boolean;
  productId: string | null;
  expiresAt: Timestamp | null;
  /** The server's time when it answered. */
  checkedAt: Timestamp;
};

export type CachedEntitlement = Entitlement & {
  /** Time that has passed on this device since the server answered. */
  ageMs: number;
  /** The device's time when `ageMs` was last updated. */
  observedAtMs: number;
};

/** "unverified" is a subscription that the server has not confirmed for 72 hours. */
export type PremiumStatus = "free" | "active" | "expired" | "unverified";

export function createCachedEntitlement(entitlement: Entitlement, now: Date): CachedEntitlement {
  return { ...entitlement, ageMs: 0, observedAtMs: now.getTime() };
}

/** Adds the time since the last observation. A clock that was set back voids the cache. */
export function advanceCacheAge(cache: CachedEntitlement, now: Date): CachedEntitlement {
  const elapsedMs = now.getTime() - cache.observedAtMs;
  const addedMs = elapsedMs < -CLOCK_TOLERANCE_MS ? OFFLINE_VALIDITY_MS : Math.max(0, elapsedMs);
  return { ...cache, ageMs: cache.ageMs + addedMs, observedAtMs: now.getTime() };
}

/** Expiry is judged on the server's time plus the cache's age, so a wrong device date is harmless. */
export function getPremiumStatus(cache: CachedEntitlement | null): PremiumStatus {
  if (!cache) return "free";
  if (!cache.active) return cache.expiresAt ? "expired" : "free";
  if (cache.ageMs >= OFFLINE_VALIDITY_MS) return "unverified";
  const serverNowMs = Date.parse(cache.checkedAt) + cache.ageMs;
  return cache.expiresAt && Date.parse(cache.expiresAt) <= serverNowMs ? "expired" : "active";
}
