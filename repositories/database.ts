import type { FieldValues } from '@dayleaf/core';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import type { EntityType } from '@/shared/api/entities';
import type { SqliteConnection } from './sqliteDriver';

/** What a write changed. Queries name the topics that they read, and reload when one changes. */
export type ChangeTopic =
  EntityType | 'outbox' | 'preference' | 'attachment' | 'syncState' | 'draft';

/** One local write of an entity. `previousFields` is null when the write created it. */
export interface EntityEdit {
  entityType: EntityType;
  entityId: string;
  previousFields: FieldValues | null;
  changedFields: FieldValues;
}

/** One account's local store, or an open transaction on it. */
export interface Database {
  accountId: string;
  orm: SqliteRemoteDatabase;
  runStatement: SqliteConnection['runStatement'];
  /**
   * Commits everything that `operation` writes, or nothing. On a transaction it joins that
   * transaction, so commands compose. Inside `operation`, use only its argument: the outer
   * database waits for the transaction to end.
   */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

export interface Transaction extends Database {
  changedTopics: Set<ChangeTopic>;
  edits: EntityEdit[];
}

type ChangeListener = (changedTopics: ReadonlySet<ChangeTopic>) => void;

export interface AccountDatabase extends Database {
  /** Calls `listener` after each commit that changed something. Returns the unsubscribe function. */
  subscribe(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

function createOrm(runStatement: SqliteConnection['runStatement']): SqliteRemoteDatabase {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await runStatement(sql, parameters);
      // sqlite-proxy expects a single row from `get`, and undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // drizzle reads `casing` only from its third argument; the second is the batch callback.
    undefined,
    { casing: 'snake_case' },
  );
}

export function createDatabase(accountId: string, connection: SqliteConnection): AccountDatabase {
  // One queue keeps other callers' statements out of an open transaction.
  const enqueue = pLimit(1);
  const listeners = new Set<ChangeListener>();
  const transactionOrm = createOrm(connection.runStatement);
  const runQueuedStatement: Database['runStatement'] = (sql, parameters) =>
    enqueue(() => connection.runStatement(sql, parameters));

  async function runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const transaction: Transaction = {
      accountId,
      orm: transactionOrm,
      runStatement: connection.runStatement,
      runTransaction: (nestedOperation) => nestedOperation(transaction),
      changedTopics: new Set(),
      edits: [],
    };
    const result = await enqueue(async () => {
      await connection.runStatement('begin immediate', []);
      try {
        const operationResult = await operation(transaction);
        await connection.runStatement('commit', []);
        return operationResult;
      } catch (error) {
        // After some errors SQLite has rolled back by itself, and `rollback` would mask the cause.
        await Promise.allSettled([connection.runStatement('rollback', [])]);
        throw error;
      }
    });
    if (transaction.changedTopics.size > 0)
      listeners.forEach((listener) => listener(transaction.changedTopics));
    return result;
  }

  return {
    accountId,
    orm: createOrm(runQueuedStatement),
    runStatement: runQueuedStatement,
    runTransaction,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => connection.close()),
  };
}
