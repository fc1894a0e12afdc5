import { createId, type EntityType } from '@dayleaf/core';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { afterAll } from 'vitest';
import { createTemporaryApp, type TemporaryAppOptions } from '../../dev/temporary-app';
import { createSession } from '../../src/modules/auth/service';
import type { EntityByType } from '../../src/modules/sync/entities';

/** Builds the app on its own database for one test file. Call it at the file's top level. */
export async function createTestApp(options?: TemporaryAppOptions) {
  const temporaryApp = await createTemporaryApp(options);
  afterAll(temporaryApp.destroyApp);
  return temporaryApp;
}

export function createEmail() {
  return `${createId()}@example.com`;
}

export function createMutation(entityType: string, changedFields: object, overrides: object = {}) {
  return {
    id: createId(),
    entityType,
    entityId: createId(),
    updatedAt: new Date().toISOString(),
    changedFields,
    ...overrides,
  };
}

/** Returns a signed-in account with shortcuts for its requests. */
export async function createTestAccount(app: FastifyInstance, email = createEmail()) {
  const { token, account } = await createSession(app.appContext.database, email);

  function sendRequest(
    method: InjectOptions['method'],
    url: string,
    payload?: InjectOptions['payload'],
    headers = {},
  ) {
    return app.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${token}`, ...headers },
    });
  }

  async function pushMutations(mutations: object[], overrides: object = {}) {
    const response = await sendRequest('POST', '/sync/push', {
      deviceId: 'phone',
      clientTimestamp: new Date().toISOString(),
      mutations,
      ...overrides,
    });
    if (response.statusCode !== 200) throw new Error(`POST /sync/push returned ${response.body}`);
    return response.json().results;
  }

  /** Creates or updates an entity and returns its id. */
  async function saveEntity<Type extends EntityType>(
    entityType: Type,
    { id = createId(), ...fields }: Partial<EntityByType[Type]>,
  ) {
    const [result] = await pushMutations([createMutation(entityType, fields, { entityId: id })]);
    if (result.status !== 'applied')
      throw new Error(`Mutation was ${result.status}: ${result.message}`);
    return id;
  }

  async function pullChanges(cursor = 0) {
    const page = (await sendRequest('GET', `/sync/pull?cursor=${cursor}`)).json();
    return page.hasMore ? [...page.changes, ...(await pullChanges(page.cursor))] : page.changes;
  }

  /** Returns the entities of `entityType`, those in Trash included. */
  async function pullEntities<Type extends EntityType>(
    entityType: Type,
  ): Promise<EntityByType[Type][]> {
    const changes = await pullChanges();
    return changes
      .filter((change) => change.entityType === entityType && change.entity)
      .map((change) => change.entity);
  }

  return { ...account, token, sendRequest, pushMutations, saveEntity, pullChanges, pullEntities };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;
