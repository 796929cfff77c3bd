import { addHours, addMinutes } from "date-fns";

import { advanceCacheAge, createCachedEntitlement, getPremiumStatus } from "../entitlement";

const CHECKED_AT = new Date("2027-03-10T12:00:00.000Z");

function createCache({ expiresInHours = 720, deviceTime = CHECKED_AT, active = true } = {}) {
  const expiresAt = addHours(CHECKED_AT, expiresInHours).toISOString();
  const entitlement = {
    active,
    productId: "premium_monthly",
    expiresAt,
    checkedAt: CHECKED_AT.toISOString(),
  };
  return createCachedEntitlement(entitlement, deviceTime);
}

const getStatusAfter = (cache, ...hourOffsets) =>
  getPremiumStatus(
    hourOffsets.reduce((aged, hours) => advanceCacheAge(aged, addHours(CHECKED_AT, hours)), cache),
  );

test("a player with no cache is free", () => {
  expect(getPremiumStatus(null)).toBe("free");
});

test("premium holds for 71 hours offline", () => {
  expect(getStatusAfter(createCache(), 71)).toBe("active");
});

test("premium is unverified after 72 hours offline", () => {
  expect(getStatusAfter(createCache(), 72)).toBe("unverified");
});

test("premium ends at expiresAt when that comes before the 72 hours", () => {
  expect(getStatusAfter(createCache({ expiresInHours: 10 }), 10)).toBe("expired");
});

test("a lapsed subscription is expired", () => {
  expect(getPremiumStatus(createCache({ expiresInHours: -1, active: false }))).toBe("expired");
});

test("setting the clock back does not restore a cache that has run out", () => {
  expect(getStatusAfter(createCache(), 80, 1)).toBe("unverified");
});

test("setting the clock back before the cache runs out does not extend it", () => {
  expect(getStatusAfter(createCache(), 70, 1, 10)).toBe("unverified");
});

test("a clock correction of one minute keeps premium", () => {
  expect(getPremiumStatus(advanceCacheAge(createCache(), addMinutes(CHECKED_AT, -1)))).toBe(
    "active",
  );
});

test("a device whose date is a year ahead keeps premium", () => {
  const deviceTime = addHours(CHECKED_AT, 8760);
  expect(getStatusAfter(createCache({ deviceTime }), 8761)).toBe("active");
});
