import { buildSession, NOW } from "@/src/testing/fixtures";

import { groupSessions } from "../sessionDays";

const AUTO_SCALE = { source: "auto", type: "scale" } as const;

function groupEntries(entries: Parameters<typeof buildSession>[0][]) {
  return groupSessions(
    entries.map((entry) => ({
      ...buildSession(entry),
      updatedAt: NOW.toISOString(),
      attempt: null,
    })),
  );
}

test.each([
  ["consecutive automatic sessions of one type", [AUTO_SCALE, AUTO_SCALE], [[2]]],
  ["two types", [AUTO_SCALE, { source: "auto", type: "longTone" }], [[1, 1]]],
  ["manual sessions", [{}, {}], [[1, 1]]],
  ["a manual session in between", [AUTO_SCALE, { type: "scale" }, AUTO_SCALE], [[1, 1, 1]]],
  ["two days", [AUTO_SCALE, { ...AUTO_SCALE, date: "2027-03-09" }], [[1], [1]]],
] as const)("group sizes for %s", (_, entries, expectedSizes) => {
  const days = groupEntries([...entries]);

  expect(days.map((day) => day.groups.map((group) => group.length))).toEqual(expectedSizes);
});

test("each day has its total", () => {
  const days = groupEntries([{ minutes: 10 }, { minutes: 5 }, { minutes: 7, date: "2027-03-09" }]);

  expect(days.map((day) => day.minutes)).toEqual([15, 7]);
});
