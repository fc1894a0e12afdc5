import { createId, type StoredEntity } from '@dayleaf/core';
import type { Account, MutationResult } from '@/shared/api/generated';

export interface FakeAccount {
  profile: Account;
  revision: number;
  /** By `entityType:entityId`. */
  entities: Map<string, StoredEntity>;
  resultsByMutationId: Map<string, MutationResult>;
  attachments: Map<string, { contentType: string; data: unknown }>;
}

export interface FakeState {
  syncEpoch: string;
  codesByEmail: Map<string, string>;
  accountsByEmail: Map<string, FakeAccount>;
  accountsByToken: Map<string, FakeAccount>;
}

export interface FakeRequest<Body = unknown> {
  state: FakeState;
  token: string;
  contentType: string;
  path: Record<string, string>;
  query: Record<string, string>;
  body: Body;
}

export interface FakeResponse<Data = unknown> {
  status?: number;
  data?: Data;
  /** Set for a body that is not JSON. */
  contentType?: string;
}

/** `Operation` and `Data` are an operation's generated `…Data` and `…Response` types. */
export interface FakeRoute<
  Operation extends { url: string; body?: unknown } = { url: string; body?: unknown },
  Data = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  url: Operation['url'];
  handleRequest(request: FakeRequest<Operation['body']>): FakeResponse<Data>;
}

export class FakeHttpError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`Request failed with status ${status}`);
    this.status = status;
  }
}

export function createFakeState(): FakeState {
  return {
    syncEpoch: createId(),
    codesByEmail: new Map(),
    accountsByEmail: new Map(),
    accountsByToken: new Map(),
  };
}

export function authenticateRequest({ state, token }: FakeRequest): FakeAccount {
  const account = state.accountsByToken.get(token);
  if (!account) throw new FakeHttpError(401);
  return account;
}
