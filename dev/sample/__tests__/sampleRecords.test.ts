import { TRANSPOSITIONS } from "@/src/domain/music/instruments";
import { getMean } from "@/src/domain/statistics";
import { NOW, TRUMPET_PROFILE } from "@/src/testing/fixtures";

import { buildSampleRecords } from "../sampleRecords";

test.each(TRANSPOSITIONS)("the sample scores of $id improve", ({ id, instrument }) => {
  const profile = { ...TRUMPET_PROFILE, instrument, transposition: id };

  const scores = buildSampleRecords(profile, [], NOW).attempts.map((attempt) => attempt.overall);

  expect(getMean(scores.slice(-20))).toBeGreaterThan(getMean(scores.slice(0, 20)) + 8);
});

test("no sample session starts in the future", () => {
  const { sessions } = buildSampleRecords(TRUMPET_PROFILE, [], NOW);

  expect(sessions.filter((session) => session.startedAt > NOW.toISOString())).toEqual([]);
});
