import {
  advanceCacheAge,
  createCachedEntitlement,
  type CachedEntitlement,
  type Entitlement,
} from "@/src/domain/entitlement";
import { runInTransaction, type AccountScope } from "@/src/storage/database";
import { defineStoredValue } from "@/src/storage/storedValues";

const storedEntitlement = defineStoredValue<CachedEntitlement>("entitlement");

/** Stores the cache's new age with each read, so that a restart cannot make it younger. */
export function readEntitlement(scope: AccountScope, now: Date): Promise<CachedEntitlement | null> {
  return runInTransaction(scope, async (transaction) => {
    const stored = await storedEntitlement.read(transaction);
    if (!stored) return null;
    const cache = advanceCacheAge(stored, now);
    await storedEntitlement.write(transaction, cache);
    return cache;
  });
}

/** Null clears the cache, which locks premium until the server confirms it again. */
export function writeEntitlement(
  scope: AccountScope,
  entitlement: Entitlement | null,
  now: Date,
): Promise<void> {
  return storedEntitlement.write(scope, entitlement && createCachedEntitlement(entitlement, now));
}

export function clearEntitlement(scope: AccountScope): Promise<void> {
  return storedEntitlement.write(scope, null);
}
