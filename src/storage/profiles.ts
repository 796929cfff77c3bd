import { eq } from "drizzle-orm";

import type { Profile, ProfileSettings } from "@/src/domain/records";
import { getEditTimestamp } from "@/src/domain/time";

import { runInTransaction, type AccountScope } from "./database";
import { profiles } from "./schema/profiles";

export async function findProfile({ database, accountId }: AccountScope): Promise<Profile | null> {
  const [row] = await database.select().from(profiles).where(eq(profiles.accountId, accountId));
  return row ?? null;
}

export function saveProfile(
  scope: AccountScope,
  { instrument, transposition, level, dailyTargetMin, a4Hz }: ProfileSettings,
  now: Date,
): Promise<void> {
  return runInTransaction(scope, async (transaction) => {
    const previous = await findProfile(transaction);
    const updatedAt = getEditTimestamp(now, previous?.updatedAt);
    const settings = { instrument, transposition, level, dailyTargetMin, a4Hz };
    const changes = { ...settings, updatedAt, isPending: true };
    await transaction.database
      .insert(profiles)
      .values({ ...changes, accountId: scope.accountId, createdAt: updatedAt })
      .onConflictDoUpdate({ target: profiles.accountId, set: changes });
  });
}
