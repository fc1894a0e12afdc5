import { createId } from '@dayleaf/core';
import { createNodeSqliteDriver } from '@/dev/standIns/nodeSqlite';
import statementsByVersion from '../migrations/statements.json';
import { getDatabaseFileName, openDatabase } from '../openDatabase';
import { getPreference } from '../preferences';

it('migrates a file of the first version and keeps its data', async () => {
  const driver = createNodeSqliteDriver();
  const accountId = createId();
  const connection = await driver.openConnection(getDatabaseFileName(accountId));
  const statements = [
    ...statementsByVersion[0],
    'pragma user_version = 1',
    `insert into preferences values ('weekStartsOn', '6')`,
  ];
  for (const statement of statements) await connection.runStatement(statement, []);

  const database = await openDatabase(driver, accountId);

  expect(await database.runStatement('pragma user_version', [])).toEqual([
    [statementsByVersion.length],
  ]);
  expect(await getPreference(database, 'weekStartsOn')).toBe(6);
});
