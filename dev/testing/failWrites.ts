import type { Database } from '@/repositories/database';
import type { PlatformAdapters } from '@/services/platform/PlatformAdapters';

/**
 * Makes every edit fail at its last statement, the outbox write, as a full disk would. Returns the
 * function that ends the fault.
 */
export async function failWrites({
  database,
  platform,
}: {
  database: Database;
  platform: PlatformAdapters;
}) {
  jest.spyOn(platform.crashReporter, 'reportError').mockImplementation(() => {});
  await database.runStatement(
    "create trigger fail_write before insert on outbox begin select raise(abort, 'disk full'); end",
    [],
  );
  return () => database.runStatement('drop trigger fail_write', []);
}
