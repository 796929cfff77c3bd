import { buildAttempt, TRUMPET_PROFILE } from "@/src/testing/fixtures";

import { listSuggestions } from "../suggestions";

const getSuggestions = (overrides) =>
  listSuggestions({
    profile: TRUMPET_PROFILE,
    todayMinutes: 0,
    endsWithReply: false,
    ...overrides,
  });

function buildSharpAttempt() {
  const attempt = buildAttempt();
  attempt.noteResults[1].centsAvg = 30;
  return attempt;
}

test("asks about the last attempt's worst note, in written pitch", () => {
  expect(getSuggestions({ lastAttempt: buildSharpAttempt() })).toContain("Why is my D4 sharp?");
});

test("ignores an attempt on another instrument", () => {
  const profile = { ...TRUMPET_PROFILE, instrument: "flute", transposition: "flute" };

  expect(getSuggestions({ profile, lastAttempt: buildSharpAttempt() })).not.toContain(
    "Why is my D4 sharp?",
  );
});

test("asks about the weakest sub-score", () => {
  expect(getSuggestions({ lastAttempt: buildAttempt({ rhythm: 60 }) })).toContain(
    "How can I improve my rhythm?",
  );
});

test("plans the rest of today's target", () => {
  expect(getSuggestions({ todayMinutes: 18 })).toContain("Plan 15 minutes for me");
});

test("offers a follow-up first after a reply", () => {
  expect(getSuggestions({ endsWithReply: true })[0]).toBe("Tell me more");
});

test("leaves out the question that was just asked", () => {
  expect(getSuggestions({ lastQuestion: "What should I practise?" })).not.toContain(
    "What should I practise?",
  );
});
