import type { Account } from "@/src/domain/account";

import { runInTransaction, type AccountScope, type Database } from "./database";
import { defineStoredValue, getDeviceScope } from "./storedValues";

const storedAccount = defineStoredValue<Account>("activeAccount");

export function findActiveAccount(database: Database): Promise<Account | null> {
  return storedAccount.read(getDeviceScope(database));
}

export function saveActiveAccount(database: Database, account: Account | null): Promise<void> {
  return storedAccount.write(getDeviceScope(database), account);
}

/** Runs a transaction, unless the scope's account has been signed out or deleted in the meantime. */
export function runForActiveAccount<Result>(
  scope: AccountScope,
  operation: (transactionScope: AccountScope) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(scope, async (transaction) => {
    const account = await findActiveAccount(transaction.database);
    if (account?.id !== scope.accountId) {
      throw new Error(`accountId "${scope.accountId}" is no longer the active account`);
    }
    return operation(transaction);
  });
}
