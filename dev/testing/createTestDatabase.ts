import { createId } from '@dayleaf/core';
import { openDatabase } from '@/repositories/openDatabase';
import { createNodeSqliteDriver } from '../standIns/nodeSqlite';

export function createTestDatabase(accountId = createId()) {
  return openDatabase(createNodeSqliteDriver(), accountId);
}
