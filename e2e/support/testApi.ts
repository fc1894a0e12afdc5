// Talks to the test server directly, to arrange an account and to check what reached the server.
import { randomUUID } from 'node:crypto';
import { createApiClient } from '@/services/api/createApiClient';
import type { Entity, EntityType } from '@/shared/api/entities';
import { pullChanges, pushMutations, type Session } from '@/shared/api/generated';
import { API_URL } from './environment';

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in without a code. `hasDemoContent` fills the account as `npm run dev` fills Mina's. */
export async function createTestSession({
  email = createEmail(),
  displayName = 'Mina',
  hasDemoContent = false,
} = {}): Promise<Session> {
  const response = await fetch(`${API_URL}/test/sessions`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      email,
      displayName,
      demoTimeZone: hasDemoContent ? 'America/New_York' : undefined,
    }),
  });
  if (!response.ok) throw new Error(`POST /test/sessions returned ${response.status}`);
  return response.json();
}

export async function getSignInCode(email: string): Promise<string> {
  const response = await fetch(`${API_URL}/test/codes/${email}`);
  return (await response.json()).code;
}

export function createSessionClient({ token }: Session) {
  return createApiClient({ apiUrl: API_URL, token });
}

/** Creates or updates entities as another device would, and returns their ids. */
export async function pushEntities<Type extends EntityType>(
  session: Session,
  entityType: Type,
  entities: Partial<Entity<Type>>[],
) {
  const now = new Date().toISOString();
  const mutations = entities.map(({ id = randomUUID(), ...changedFields }) => ({
    id: randomUUID(),
    entityType,
    entityId: id,
    updatedAt: now,
    changedFields,
  }));
  const { data } = await pushMutations({
    client: createSessionClient(session),
    body: { deviceId: 'test-api', clientTimestamp: now, mutations },
  });
  const failure = data.results.find((result) => result.status !== 'applied');
  if (failure) throw new Error(`Mutation was ${failure.status}: ${failure.message}`);
  return mutations.map((mutation) => mutation.entityId);
}

/** Returns the entities of `entityType` that the server holds, those in Trash included. */
export async function pullEntities<Type extends EntityType>(
  session: Session,
  entityType: Type,
  cursor = 0,
): Promise<Entity<Type>[]> {
  const { data } = await pullChanges({ client: createSessionClient(session), query: { cursor } });
  const entities = data.changes.flatMap((change) =>
    change.entityType === entityType && change.entity ? [change.entity as Entity<Type>] : [],
  );
  return data.hasMore
    ? [...entities, ...(await pullEntities(session, entityType, data.cursor))]
    : entities;
}
