/** @jest-environment ./src/testing/timeZoneEnvironment.js */
import { moveToDate } from "@/src/domain/progress/dates";
import { buildAttempt, createTestScope } from "@/src/testing/fixtures";

import { saveAttempt } from "../attempts";
import { readPeriodReport } from "../progressReport";

declare function setTimeZone(name: string): void;

const LOS_ANGELES = "America/Los_Angeles";

async function saveAttemptsAt(...instants: string[]) {
  const scope = await createTestScope();
  for (const instant of instants) {
    const time = new Date(instant);
    await saveAttempt(scope, buildAttempt({ id: instant, recordedAt: time.toISOString() }), time);
  }
  return scope;
}

async function listPracticeDates(scope, today: string) {
  const { days } = await readPeriodReport(scope, today, 7);
  return days.filter((day) => day.minutes > 0).map((day) => day.date);
}

test.each([
  [LOS_ANGELES, "2027-03-10T23:30:00-08:00", "2027-03-10", "2027-03-12"],
  ["Asia/Tokyo", "2027-03-10T00:30:00+09:00", "2027-03-10", "2027-03-12"],
  [LOS_ANGELES, "2027-03-14T23:30:00-07:00", "2027-03-14", "2027-03-16"],
  [LOS_ANGELES, "2027-03-15T00:30:00-07:00", "2027-03-15", "2027-03-16"],
  [LOS_ANGELES, "2026-11-01T23:30:00-08:00", "2026-11-01", "2026-11-03"],
])("in %s, practice at %s charts on %s", async (timeZone, instant, expectedDate, today) => {
  setTimeZone(timeZone);

  expect(await listPracticeDates(await saveAttemptsAt(instant), today)).toEqual([expectedDate]);
});

test.each([
  [LOS_ANGELES, "2027-03-17", ["11", "12", "13", "14", "15", "16", "17"]],
  [LOS_ANGELES, "2026-11-04", ["29", "30", "31", "01", "02", "03", "04"]],
  // Chile's clocks skip midnight on 6 September 2026.
  ["America/Santiago", "2026-09-06", ["31", "01", "02", "03", "04", "05", "06"]],
])("in %s, the week to %s has each date once", async (timeZone, today, expectedDays) => {
  setTimeZone(timeZone);

  const { days } = await readPeriodReport(await createTestScope(), today, 7);

  expect(days.map((day) => day.date.slice(-2))).toEqual(expectedDays);
});

test("a session keeps its date when the player changes time zone", async () => {
  setTimeZone("Asia/Tokyo");
  const scope = await saveAttemptsAt("2027-03-10T00:30:00+09:00");

  setTimeZone(LOS_ANGELES);

  expect(await listPracticeDates(scope, "2027-03-12")).toEqual(["2027-03-10"]);
});

test("a period's scores start at local midnight", async () => {
  setTimeZone("Asia/Tokyo");
  const scope = await saveAttemptsAt("2027-03-03T23:30:00+09:00", "2027-03-04T00:30:00+09:00");

  const { trends } = await readPeriodReport(scope, "2027-03-10", 7);

  expect(trends[0].points.map((point) => point.id)).toEqual(["2027-03-04T00:30:00+09:00"]);
});

test("moving a session across a clock change keeps its local time of day", () => {
  setTimeZone(LOS_ANGELES);

  const moved = moveToDate(new Date("2027-03-15T00:30:00-07:00"), "2027-03-13");

  expect(moved).toBe("2027-03-13T08:30:00.000Z");
});
