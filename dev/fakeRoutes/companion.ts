import { createId, type FieldValues } from '@dayleaf/core';
import { getRetrospectivePeriodError } from '@dayleaf/core/companion';
import type { Entity, EntityType } from '@/shared/api/entities';
import type {
  CompanionRequest,
  CreateItemCard,
  CreateRetrospectiveData,
  GetCompanionRequestData,
  ItemDraft,
  Retrospective,
  SubmitCompanionRequestData,
} from '@/shared/api/generated';
import { authenticateRequest, FakeHttpError, type FakeAccount, type FakeRoute } from './fakeState';
import { applyFakeMutation } from './sync';

function findFakeEntity<Type extends EntityType>(
  account: FakeAccount,
  entityType: Type,
  id: string,
): Entity<Type> | undefined {
  const { fields, revision } = account.entities.get(`${entityType}:${id}`) ?? {};
  if (!fields) return undefined;
  return { ...fields, id, ownerId: account.profile.id, revision } as Entity<Type>;
}

/** Writes `changedFields` on the server's authority. A test uses it to set a request's state. */
export function saveFakeEntity<Type extends EntityType>(
  account: FakeAccount,
  entityType: Type,
  entityId: string,
  changedFields: FieldValues,
): Entity<Type> | undefined {
  applyFakeMutation(account, {
    entityType,
    entityId,
    changedFields,
    operation: 'upsert',
    deviceId: 'server',
    baseRevision: Infinity,
    updatedAt: new Date().toISOString(),
  });
  return findFakeEntity(account, entityType, entityId);
}

export function createFakeItemCard(fields: Partial<ItemDraft>): CreateItemCard {
  const item: ItemDraft = {
    type: 'todo',
    title: 'Call landlord',
    body: null,
    priority: 'none',
    tags: [],
    routineRule: null,
    dueDate: null,
    dueTime: null,
    hasUnresolvedDate: false,
    hasAlarm: false,
    ...fields,
  };
  return { id: createId(), kind: 'createItem', item };
}

const submitCompanionRequest: FakeRoute<SubmitCompanionRequestData, CompanionRequest> = {
  method: 'post',
  url: '/companion/requests',
  handleRequest: (request) => {
    const account = authenticateRequest(request);
    const { id, input, attachments = [] } = request.body;
    if (input.trim() === '' && attachments.length === 0) throw new FakeHttpError(400);
    const storedRequest = findFakeEntity(account, 'companionRequest', id);
    if (storedRequest?.state === 'done') return { data: storedRequest };
    const fields = { input, attachments, state: 'sent' };
    return { data: saveFakeEntity(account, 'companionRequest', id, fields) };
  },
};

/** The first poll answers a sent request with one to-do, titled with its input. */
const getCompanionRequest: FakeRoute<GetCompanionRequestData, CompanionRequest> = {
  method: 'get',
  url: '/companion/requests/{id}',
  handleRequest: (request) => {
    const account = authenticateRequest(request);
    const storedRequest = findFakeEntity(account, 'companionRequest', String(request.path.id));
    if (!storedRequest) throw new FakeHttpError(404);
    if (storedRequest.state !== 'sent') return { data: storedRequest };
    const answer = {
      state: 'done',
      replyText: 'One change, ready when you are.',
      resultCards: [createFakeItemCard({ title: storedRequest.input })],
    };
    return { data: saveFakeEntity(account, 'companionRequest', storedRequest.id, answer) };
  },
};

const createRetrospective: FakeRoute<CreateRetrospectiveData, Retrospective> = {
  method: 'post',
  url: '/retrospectives',
  handleRequest: (request) => {
    const account = authenticateRequest(request);
    const { id, from, to } = request.body;
    if (getRetrospectivePeriodError({ from, to })) throw new FakeHttpError(400);
    const fields = { from, to, status: 'ready', text: 'Nothing was recorded in these days.' };
    return { data: saveFakeEntity(account, 'retrospective', id, fields) };
  },
};

export const companionRoutes: FakeRoute[] = [
  submitCompanionRequest,
  getCompanionRequest,
  createRetrospective,
];
