import { and, desc, eq, or, sql } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { accounts } from '../../db/tables/accounts';
import { projects } from '../../db/tables/entities';
import { transfers } from '../../db/tables/transfers';
import type { Account } from '../account/schemas';
import type { IncomingTransfer } from './schemas';

export type Transfer = typeof transfers.$inferSelect;

const IS_TRANSFER_PROJECT = and(
  eq(projects.ownerId, transfers.ownerId),
  eq(projects.id, transfers.projectId),
);

const IS_LIVE_PROJECT_SHEET = sql`
  sheets.owner_id = projects.owner_id and sheets.project_id = projects.id and sheets.deleted_at is null`;

const SHEET_COUNT = sql<number>`(select count(*)::int from sheets where ${IS_LIVE_PROJECT_SHEET})`;

const ITEM_COUNT = sql<number>`(
  select count(*)::int from items
  where items.owner_id = projects.owner_id and items.deleted_at is null and items.id = any(array(
    select cards.item_id from sheets
    join board_elements as cards on cards.owner_id = sheets.owner_id and cards.sheet_id = sheets.id
    where ${IS_LIVE_PROJECT_SHEET} and cards.deleted_at is null)))`;

export async function insertTransfer(executor: Executor, transfer: Transfer): Promise<void> {
  await executor.insert(transfers).values(transfer);
}

export async function findTransfer(
  executor: Executor,
  transferId: string,
): Promise<Transfer | undefined> {
  const [transfer] = await executor.select().from(transfers).where(eq(transfers.id, transferId));
  return transfer;
}

/** Returns the offers that `account` sent or received. */
export function listAccountTransfers(
  executor: Executor,
  account: Pick<Account, 'id' | 'email'>,
): Promise<Transfer[]> {
  return executor
    .select()
    .from(transfers)
    .where(or(eq(transfers.ownerId, account.id), eq(transfers.recipientEmail, account.email)));
}

export function listOutgoingTransfers(executor: Executor, ownerId: string): Promise<Transfer[]> {
  return executor.select().from(transfers).where(eq(transfers.ownerId, ownerId));
}

/** Returns the offers to `recipientEmail`, the newest first. */
export function listIncomingTransfers(
  executor: Executor,
  recipientEmail: string,
): Promise<IncomingTransfer[]> {
  return executor
    .select({
      id: transfers.id,
      createdAt: transfers.createdAt,
      sender: { displayName: accounts.displayName, email: accounts.email },
      project: {
        title: projects.title,
        color: projects.color,
        sheetCount: SHEET_COUNT,
        itemCount: ITEM_COUNT,
      },
    })
    .from(transfers)
    .innerJoin(accounts, eq(accounts.id, transfers.ownerId))
    .innerJoin(projects, IS_TRANSFER_PROJECT)
    .where(eq(transfers.recipientEmail, recipientEmail))
    .orderBy(desc(transfers.createdAt));
}

export function deleteTransfer(executor: Executor, transferId: string): Promise<Transfer[]> {
  return executor.delete(transfers).where(eq(transfers.id, transferId)).returning();
}

export function deleteProjectTransfers(
  executor: Executor,
  ownerId: string,
  projectId: string,
): Promise<Transfer[]> {
  return executor
    .delete(transfers)
    .where(and(eq(transfers.ownerId, ownerId), eq(transfers.projectId, projectId)))
    .returning();
}

/** Deletes the offers of `ownerId` whose project was purged or has no `pendingTransferTo`. */
export function deleteRevokedTransfers(executor: Executor, ownerId: string): Promise<Transfer[]> {
  const isRevoked = sql`not exists (
    select from ${projects} where ${IS_TRANSFER_PROJECT} and ${projects.pendingTransferTo} is not null)`;
  return executor
    .delete(transfers)
    .where(and(eq(transfers.ownerId, ownerId), isRevoked))
    .returning();
}

/** Returns the sender of `transfer`, and its recipient if the address has an account. */
export async function listParticipantIds(
  executor: Executor,
  transfer: Transfer,
): Promise<string[]> {
  const participants = await executor
    .select({ id: accounts.id })
    .from(accounts)
    .where(or(eq(accounts.id, transfer.ownerId), eq(accounts.email, transfer.recipientEmail)));
  return participants.map((account) => account.id);
}
