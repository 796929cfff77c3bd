import { buildSession, createTestScope, NOW } from "@/src/testing/fixtures";
import { openSqlJsConnection } from "@/src/testing/sqlJsConnection";

import { openDatabase, runInTransaction } from "../database";
import { findSession, insertSession } from "../sessions";

test("opening a migrated database again keeps its rows", async () => {
  const connection = await openSqlJsConnection();
  await insertSession(
    { database: await openDatabase(connection), accountId: "guest" },
    buildSession(),
    NOW,
  );

  const scope = { database: await openDatabase(connection), accountId: "guest" };

  expect(await findSession(scope, "session-1")).toMatchObject({ minutes: 25 });
});

test("a database from a newer release is refused", async () => {
  const connection = await openSqlJsConnection();
  await connection.execute("PRAGMA user_version = 999", []);

  await expect(openDatabase(connection)).rejects.toThrow("Database version 999 is newer");
});

test("a write during another caller's transaction survives its rollback", async () => {
  const scope = await createTestScope();
  const failingTransaction = runInTransaction(scope, async (transaction) => {
    await insertSession(transaction, buildSession({ id: "rolled-back" }), NOW);
    throw new Error("Simulated failure");
  });

  await Promise.allSettled([failingTransaction, insertSession(scope, buildSession(), NOW)]);

  expect(await findSession(scope, "rolled-back")).toBeNull();
  expect(await findSession(scope, "session-1")).not.toBeNull();
});
