import { createId } from '@dayleaf/core';
import type {
  Account,
  CreateSessionData,
  DeleteAccountData,
  DeleteSessionData,
  GetAccountData,
  RequestSignInCodeData,
  Session,
  UpdateAccountData,
} from '@/shared/api/generated';
import { authenticateRequest, FakeHttpError, type FakeRoute, type FakeState } from './fakeState';

export function createFakeSession(state: FakeState, email: string, displayName = ''): Session {
  const account = state.accountsByEmail.get(email) ?? {
    profile: { id: createId(), email, displayName, createdAt: new Date().toISOString() },
    revision: 0,
    entities: new Map(),
    resultsByMutationId: new Map(),
    attachments: new Map(),
  };
  const token = createId();
  state.accountsByEmail.set(email, account);
  state.accountsByToken.set(token, account);
  return { token, account: account.profile };
}

const requestSignInCode: FakeRoute<RequestSignInCodeData> = {
  method: 'post',
  url: '/auth/codes',
  handleRequest: ({ state, body }) => {
    state.codesByEmail.set(body.email, String(100_000 + Math.floor(Math.random() * 900_000)));
    return { status: 204 };
  },
};

const createSession: FakeRoute<CreateSessionData, Session> = {
  method: 'post',
  url: '/auth/sessions',
  handleRequest: ({ state, body: { email, code } }) => {
    if (state.codesByEmail.get(email) !== code) throw new FakeHttpError(401);
    state.codesByEmail.delete(email);
    return { data: createFakeSession(state, email) };
  },
};

const deleteSession: FakeRoute<DeleteSessionData> = {
  method: 'delete',
  url: '/auth/sessions/current',
  handleRequest: (request) => {
    authenticateRequest(request);
    request.state.accountsByToken.delete(request.token);
    return { status: 204 };
  },
};

const getAccount: FakeRoute<GetAccountData, Account> = {
  method: 'get',
  url: '/account',
  handleRequest: (request) => ({ data: authenticateRequest(request).profile }),
};

const updateAccount: FakeRoute<UpdateAccountData, Account> = {
  method: 'patch',
  url: '/account',
  handleRequest: (request) => {
    const account = authenticateRequest(request);
    account.profile = { ...account.profile, ...request.body };
    return { data: account.profile };
  },
};

const deleteAccount: FakeRoute<DeleteAccountData> = {
  method: 'delete',
  url: '/account',
  handleRequest: (request) => {
    const account = authenticateRequest(request);
    const { accountsByEmail, accountsByToken, codesByEmail } = request.state;
    accountsByEmail.delete(account.profile.email);
    codesByEmail.delete(account.profile.email);
    for (const [token, tokenAccount] of accountsByToken)
      if (tokenAccount === account) accountsByToken.delete(token);
    return { status: 204 };
  },
};

export const authRoutes: FakeRoute[] = [
  requestSignInCode,
  createSession,
  deleteSession,
  getAccount,
  updateAccount,
  deleteAccount,
];
