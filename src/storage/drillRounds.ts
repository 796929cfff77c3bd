import { DRILL_TITLES } from "@/src/domain/drills/round";
import type { DrillKind } from "@/src/domain/drills/types";
import type { Level } from "@/src/domain/music/instruments";
import { getLocalDate, getLoggedMinutes } from "@/src/domain/time";

import { runInTransaction, type AccountScope } from "./database";
import { insertSession } from "./sessions";
import { defineStoredValue, type StoredValue } from "./storedValues";

/** The most correct answers in one round of each drill. */
export type DrillBests = Partial<Record<DrillKind, number>>;

export type FinishedRound = {
  sessionId: string;
  kind: DrillKind;
  level: Level;
  startedAt: Date;
  durationSec: number;
  correctCount: number;
};

const getStoredBests = (level: Level): StoredValue<DrillBests> =>
  defineStoredValue(`drillBests:${level}`);

export async function findDrillBests(scope: AccountScope, level: Level): Promise<DrillBests> {
  return (await getStoredBests(level).read(scope)) ?? {};
}

/** Logs the round's minutes and updates the best. Returns the best before it, if there was one. */
export function saveRound(
  scope: AccountScope,
  round: FinishedRound,
  now: Date,
): Promise<number | null> {
  const { sessionId, kind, level, startedAt, durationSec, correctCount } = round;
  return runInTransaction(scope, async (transaction) => {
    const bests = await findDrillBests(transaction, level);
    const previousBest = bests[kind] ?? null;
    await getStoredBests(level).write(transaction, {
      ...bests,
      [kind]: Math.max(correctCount, previousBest ?? 0),
    });
    await insertSession(
      transaction,
      {
        id: sessionId,
        date: getLocalDate(startedAt),
        startedAt: startedAt.toISOString(),
        minutes: getLoggedMinutes(durationSec),
        type: "other",
        note: `Theory & Ear: ${DRILL_TITLES[kind]}`,
        source: "auto",
      },
      now,
    );
    return previousBest;
  });
}
