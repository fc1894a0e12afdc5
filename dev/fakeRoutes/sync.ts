import {
  mergeMutation,
  resolveMutation,
  type MutationOutcome,
  type ResolvedMutation,
} from '@dayleaf/core';
import type {
  EntityChange,
  Mutation,
  PullChangesData,
  PullResponse,
  PushMutationsData,
  PushResponse,
} from '@/shared/api/generated';
import { authenticateRequest, type FakeAccount, type FakeRoute } from './fakeState';

/** Merges with the server's own rules. Unlike the server, it does not validate field values. */
export function applyFakeMutation(
  account: FakeAccount,
  mutation: ResolvedMutation,
): MutationOutcome {
  const key = `${mutation.entityType}:${mutation.entityId}`;
  const outcome = mergeMutation(account.entities.get(key), mutation, account.revision + 1);
  if (outcome.nextEntity) {
    account.entities.set(key, outcome.nextEntity);
    account.revision += 1;
  }
  if (outcome.copyMutation) applyFakeMutation(account, outcome.copyMutation);
  return outcome;
}

const pushMutations: FakeRoute<PushMutationsData, PushResponse> = {
  method: 'post',
  url: '/sync/push',
  handleRequest: (request) => {
    const account = authenticateRequest(request);
    const origin = { ...request.body, serverTimestamp: new Date().toISOString() };
    const results = request.body.mutations.map((mutation) => {
      const { status, message } =
        account.resultsByMutationId.get(mutation.id) ??
        applyFakeMutation(account, resolveMutation(mutation as Mutation, origin));
      const result = { id: mutation.id, status, message };
      if (status !== 'rejected') account.resultsByMutationId.set(mutation.id, result);
      return result;
    });
    return { data: { results } };
  },
};

const pullChanges: FakeRoute<PullChangesData, PullResponse> = {
  method: 'get',
  url: '/sync/pull',
  handleRequest: (request) => {
    const account = authenticateRequest(request);
    const changes = [...account.entities.values()]
      .filter(({ revision }) => revision > Number(request.query.cursor))
      .map(
        ({ entityType, entityId, revision, fields }) =>
          ({
            entityType,
            entityId,
            entity: fields && { ...fields, id: entityId, ownerId: account.profile.id, revision },
          }) as EntityChange,
      );
    return {
      data: {
        changes,
        cursor: account.revision,
        latestRevision: account.revision,
        hasMore: false,
        syncEpoch: request.state.syncEpoch,
        serverTimestamp: new Date().toISOString(),
      },
    };
  },
};

export const syncRoutes: FakeRoute[] = [pushMutations, pullChanges];
