import { createTestScope, NOW } from "@/src/testing/fixtures";

import { findDrillBests, saveRound } from "../drillRounds";
import { findSession } from "../sessions";

const ROUND = {
  sessionId: "first",
  kind: "ear",
  level: "beginner",
  startedAt: NOW,
  durationSec: 130,
  correctCount: 8,
};

test("a finished round logs its minutes", async () => {
  const scope = await createTestScope();

  await saveRound(scope, ROUND, NOW);

  expect(await findSession(scope, "first")).toMatchObject({ minutes: 3, source: "auto" });
});

test("a worse round keeps the best", async () => {
  const scope = await createTestScope();

  await saveRound(scope, ROUND, NOW);
  await saveRound(scope, { ...ROUND, sessionId: "second", correctCount: 5 }, NOW);

  expect(await findDrillBests(scope, "beginner")).toEqual({ ear: 8 });
});

test("each level has its own best", async () => {
  const scope = await createTestScope();

  await saveRound(scope, ROUND, NOW);

  expect(await findDrillBests(scope, "advanced")).toEqual({});
});
