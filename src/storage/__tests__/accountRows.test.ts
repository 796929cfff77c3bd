import { sql } from "drizzle-orm";

import {
  buildAttempt,
  buildSession,
  createTestScope,
  NOW,
  TRUMPET_PROFILE,
} from "@/src/testing/fixtures";

import { eraseAccountRows, transferAccountRows } from "../accountRows";
import { saveAttempt } from "../attempts";
import { findProfile, saveProfile } from "../profiles";
import { lessonProgress } from "../schema/lessonProgress";
import { sessions } from "../schema/sessions";
import { insertSession } from "../sessions";
import { defineStoredValue } from "../storedValues";

const EARLIER = "2027-03-01T12:00:00.000Z";
const LATER = "2027-03-02T12:00:00.000Z";
const TABLE_NAMES = ["profiles", "sessions", "attempts", "stored_values", "later_table"];
const storedTempo = defineStoredValue("tempo");

async function createScopes() {
  const guest = await createTestScope();
  await guest.database.run(sql`CREATE TABLE later_table (accountId text)`);
  return { guest, account: { ...guest, accountId: "account-1" } };
}

async function fillTables(scope) {
  await saveProfile(scope, TRUMPET_PROFILE, NOW);
  await saveAttempt(scope, buildAttempt(), NOW);
  await storedTempo.write(scope, 80);
  await scope.database.run(sql`INSERT INTO later_table VALUES (${scope.accountId})`);
}

async function listOwners({ database }) {
  const query = TABLE_NAMES.map((name) => `SELECT accountId FROM ${name}`).join(" UNION ALL ");
  return (await database.values(sql.raw(query))).flat();
}

test("erasing removes one account's rows from every table", async () => {
  const { guest, account } = await createScopes();
  await fillTables(guest);
  await fillTables(account);

  await eraseAccountRows(account);

  expect(await listOwners(guest)).toEqual(TABLE_NAMES.map(() => "guest"));
});

test("a transfer moves the rows of every table", async () => {
  const { guest, account } = await createScopes();
  await fillTables(guest);

  await transferAccountRows(guest, account.accountId);

  expect(await listOwners(guest)).toEqual(TABLE_NAMES.map(() => "account-1"));
});

test("a transfer keeps the target's profile", async () => {
  const { guest, account } = await createScopes();
  await saveProfile(account, { ...TRUMPET_PROFILE, a4Hz: 440 }, new Date(EARLIER));
  await saveProfile(guest, TRUMPET_PROFILE, NOW);

  await transferAccountRows(guest, account.accountId);

  expect(await findProfile(account)).toMatchObject({ a4Hz: 440 });
  expect(await findProfile(guest)).toBeNull();
});

test("a transfer replaces a stored value that the target has cleared", async () => {
  const { guest, account } = await createScopes();
  await storedTempo.write(account, null);
  await storedTempo.write(guest, 80);

  await transferAccountRows(guest, account.accountId);

  expect(await storedTempo.read(account)).toBe(80);
});

test("a transfer keeps both sessions when their ids collide", async () => {
  const { guest, account } = await createScopes();
  await insertSession(account, buildSession({ minutes: 10 }), NOW);
  await insertSession(guest, buildSession({ minutes: 20 }), NOW);

  await transferAccountRows(guest, account.accountId);

  expect(await guest.database.select().from(sessions).orderBy(sessions.minutes)).toMatchObject([
    { accountId: "account-1", minutes: 10 },
    { accountId: "account-1", minutes: 20 },
  ]);
});

test("a transfer merges lesson progress without undoing a completion", async () => {
  const { guest, account } = await createScopes();
  const completion = { completed: true, completedUpdatedAt: EARLIER };
  const lesson = { lessonId: "lesson-1", completed: false, isPending: false };
  await guest.database.insert(lessonProgress).values([
    {
      ...lesson,
      ...completion,
      accountId: "account-1",
      watchedSec: 300,
      positionSec: 0,
      updatedAt: EARLIER,
    },
    { ...lesson, accountId: "guest", watchedSec: 40, positionSec: 40, updatedAt: LATER },
  ]);

  await transferAccountRows(guest, account.accountId);

  expect(await guest.database.select().from(lessonProgress)).toMatchObject([
    { ...completion, accountId: "account-1", watchedSec: 300, positionSec: 40, isPending: true },
  ]);
});
