import { eq } from 'drizzle-orm';
import type { ChangeTopic, Database } from './database';
import { preferences } from './schema/local';

/** Returns the value that `savePreference` stored under `key`, or null. */
export async function getPreference<Value>({ orm }: Database, key: string): Promise<Value | null> {
  const [row] = await orm
    .select({ value: preferences.value })
    .from(preferences)
    .where(eq(preferences.key, key));
  return (row?.value ?? null) as Value | null;
}

/** Stores `value` on this device only; null removes `key`. A value that changes often names its own `topic`. */
export function savePreference(
  database: Database,
  key: string,
  value: unknown,
  topic: ChangeTopic = 'preference',
): Promise<void> {
  return database.runTransaction(async ({ orm, changedTopics }) => {
    if (value === null) await orm.delete(preferences).where(eq(preferences.key, key));
    else
      await orm
        .insert(preferences)
        .values({ key, value })
        .onConflictDoUpdate({ target: preferences.key, set: { value } });
    changedTopics.add(topic);
  });
}
