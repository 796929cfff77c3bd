import { and, count, eq, inArray, isNotNull, not, sql, type SQL } from "drizzle-orm";

import type { Timestamp } from "@/src/domain/records";

import type { AccountScope } from "../database";
import { attempts } from "../schema/attempts";
import { lessonProgress } from "../schema/lessonProgress";
import { profiles } from "../schema/profiles";
import { sessions } from "../schema/sessions";
import {
  COLLECTIONS,
  type Changes,
  type CollectionName,
  type SyncedTable,
  type Tombstone,
} from "./collections";

/** One version of a row. `index` is its position in the pushed list. */
export type RowVersion = { index: number; id: string; updatedAt: Timestamp };
export type PushBatch = { changes: Changes; versions: Record<CollectionName, RowVersion[]> };
export type Rejection = { collection: CollectionName; index: number };
export type UnsyncedCounts = { pendingCount: number; rejectedCount: number };

type LocalColumn = "accountId" | "isPending" | "rejectedUpdatedAt" | "audioPath";

const matchPending = (table: SyncedTable, accountId: string): SQL | undefined =>
  and(eq(table.accountId, accountId), eq(table.isPending, true));

const matchRejected = (table: SyncedTable): SQL =>
  sql`(${table.rejectedUpdatedAt} IS ${table.updatedAt})`;

function omitLocalColumns<Row extends Partial<Record<LocalColumn, unknown>>>(
  row: Row,
): Omit<Row, LocalColumn> {
  const { accountId, isPending, rejectedUpdatedAt, audioPath, ...record } = row;
  return record;
}

function toRecordOrTombstone<Row extends { accountId: string; id: string }>(
  row: Row & { deletedAt: Timestamp | null },
): (Omit<Row, LocalColumn> & { deletedAt: null }) | Tombstone {
  const { id, deletedAt } = row;
  return deletedAt === null ? { ...omitLocalColumns<Row>(row), deletedAt } : { id, deletedAt };
}

function listVersions<Row extends { updatedAt: Timestamp }>(
  rows: Row[],
  getId: (row: Row) => string,
): RowVersion[] {
  return rows.map((row, index) => ({ index, id: getId(row), updatedAt: row.updatedAt }));
}

/** Reads up to `limit` pending rows of each collection, other than rejected versions. */
export async function readPushBatch(
  { database, accountId }: AccountScope,
  limit: number,
): Promise<PushBatch> {
  const listRows = <Table extends SyncedTable>(table: Table): Promise<Table["$inferSelect"][]> =>
    database
      .select()
      .from(table as SyncedTable)
      .where(and(matchPending(table, accountId), not(matchRejected(table))))
      .limit(limit);
  const profileRows = await listRows(profiles);
  const sessionRows = await listRows(sessions);
  const attemptRows = await listRows(attempts);
  const progressRows = await listRows(lessonProgress);
  return {
    changes: {
      profile: profileRows.map(omitLocalColumns)[0] ?? null,
      sessions: sessionRows.map(toRecordOrTombstone),
      attempts: attemptRows.map(toRecordOrTombstone),
      lessonProgress: progressRows.map(omitLocalColumns),
    },
    versions: {
      profile: listVersions(profileRows, (row) => row.accountId),
      sessions: listVersions(sessionRows, (row) => row.id),
      attempts: listVersions(attemptRows, (row) => row.id),
      lessonProgress: listVersions(progressRows, (row) => row.lessonId),
    },
  };
}

/** Updates the rows that still hold `versions`. A row that was edited since is left alone. */
async function updateVersions(
  { database, accountId }: AccountScope,
  collection: CollectionName,
  versions: RowVersion[],
  values: { isPending: false } | { rejectedUpdatedAt: SQL },
): Promise<void> {
  if (versions.length === 0) return;
  const { table, idColumn } = COLLECTIONS[collection];
  const ids = versions.map(({ id }) => id);
  const pairs = versions.map(({ id, updatedAt }) => sql`(${id}, ${updatedAt})`);
  const isUnchanged = sql`(${idColumn}, ${table.updatedAt}) IN (VALUES ${sql.join(pairs, sql`, `)})`;
  await database
    .update(table)
    .set(values)
    .where(and(eq(table.accountId, accountId), inArray(idColumn, ids), isUnchanged));
}

/** Records the server's answer to `batch`, and removes the tombstones that it acknowledged. */
export async function acknowledgePush(
  scope: AccountScope,
  batch: PushBatch,
  rejections: Rejection[],
): Promise<void> {
  for (const collection of Object.keys(COLLECTIONS) as CollectionName[]) {
    const { table, idColumn } = COLLECTIONS[collection];
    const isRejected = ({ index }: RowVersion): boolean =>
      rejections.some((item) => item.collection === collection && item.index === index);
    const rejected = batch.versions[collection].filter(isRejected);
    const accepted = batch.versions[collection].filter((version) => !isRejected(version));
    await updateVersions(scope, collection, rejected, {
      rejectedUpdatedAt: sql`${table.updatedAt}`,
    });
    await updateVersions(scope, collection, accepted, { isPending: false });

    if (accepted.length === 0 || !("deletedAt" in table)) continue;
    const ids = accepted.map(({ id }) => id);
    const isAcknowledged = and(inArray(idColumn, ids), sql`NOT ${table.isPending}`);
    await scope.database
      .delete(table)
      .where(and(eq(table.accountId, scope.accountId), isAcknowledged, isNotNull(table.deletedAt)));
  }
}

/** `pendingCount` is the rows that wait for a push, and excludes `rejectedCount`. */
export async function countUnsyncedRows(scope: AccountScope): Promise<UnsyncedCounts> {
  const counts = { pendingCount: 0, rejectedCount: 0 };
  for (const { table } of Object.values(COLLECTIONS)) {
    const [row] = await scope.database
      .select({ rowCount: count(), rejectedCount: sql<number>`total(${matchRejected(table)})` })
      .from(table)
      .where(matchPending(table, scope.accountId));
    counts.pendingCount += row.rowCount - row.rejectedCount;
    counts.rejectedCount += row.rejectedCount;
  }
  return counts;
}

/** Lets the next push send the rejected versions again. */
export async function clearRejections({ database, accountId }: AccountScope): Promise<void> {
  for (const { table } of Object.values(COLLECTIONS)) {
    await database
      .update(table)
      .set({ rejectedUpdatedAt: null })
      .where(matchPending(table, accountId));
  }
}
