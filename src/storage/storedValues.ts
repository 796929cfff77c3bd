import { and, eq } from "drizzle-orm";

import type { AccountScope, Database } from "./database";
import { storedValues } from "./schema/storedValues";

export type StoredValue<Value> = {
  key: string;
  read(scope: AccountScope): Promise<Value | null>;
  write(scope: AccountScope, value: Value | null): Promise<void>;
};

/** The scope of values that belong to the device rather than to an account. */
export function getDeviceScope(database: Database): AccountScope {
  return { database, accountId: "device" };
}

/** `key` and the shape of `Value` are part of the stored format: change them only by migration. */
export function defineStoredValue<Value>(key: string): StoredValue<Value> {
  return {
    key,
    async read({ database, accountId }) {
      const [row] = await database
        .select({ value: storedValues.value })
        .from(storedValues)
        .where(and(eq(storedValues.accountId, accountId), eq(storedValues.key, key)));
      return (row?.value ?? null) as Value | null;
    },
    async write({ database, accountId }, value) {
      await database
        .insert(storedValues)
        .values({ accountId, key, value })
        .onConflictDoUpdate({ target: [storedValues.accountId, storedValues.key], set: { value } });
    },
  };
}
