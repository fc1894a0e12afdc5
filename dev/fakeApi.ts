import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { attachmentRoutes } from './fakeRoutes/attachments';
import { authRoutes } from './fakeRoutes/auth';
import { companionRoutes } from './fakeRoutes/companion';
import {
  createFakeState,
  FakeHttpError,
  type FakeResponse,
  type FakeRoute,
  type FakeState,
} from './fakeRoutes/fakeState';
import { sharingRoutes } from './fakeRoutes/sharing';
import { syncRoutes } from './fakeRoutes/sync';
import { transferRoutes } from './fakeRoutes/transfers';

const ROUTES: FakeRoute[] = [
  ...authRoutes,
  ...syncRoutes,
  ...attachmentRoutes,
  ...companionRoutes,
  ...sharingRoutes,
  ...transferRoutes,
];

interface FakeSwitches {
  delayMs: number;
  /** Requests get no response, as without a network. */
  isFailing: boolean;
  /** Every request is answered with this status. */
  refusalStatus: number | null;
}

/** An in-memory server for the app's tests. One contract suite runs against it and the real server. */
export interface FakeApi {
  /** Set as an axios instance's `adapter`, in place of the network. */
  adapter: AxiosAdapter;
  switches: FakeSwitches;
  state: FakeState;
  getSignInCode(email: string): string | undefined;
}

function routeRequest(state: FakeState, config: InternalAxiosRequestConfig): FakeResponse {
  const { pathname, searchParams } = new URL(config.url ?? '', 'http://localhost');
  for (const { method, url, handleRequest } of ROUTES) {
    const match = new RegExp(`^${url.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    if (!match || method !== config.method) continue;
    return handleRequest({
      state,
      token: String(config.headers.get('Authorization')).replace('Bearer ', ''),
      contentType: String(config.headers.get('Content-Type')),
      path: match.groups ?? {},
      query: { ...Object.fromEntries(searchParams), ...config.params },
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
  }
  throw new FakeHttpError(404);
}

function createAxiosResponse(
  config: InternalAxiosRequestConfig,
  { status = 200, data, contentType }: FakeResponse,
): AxiosResponse {
  // JSON goes through text, so that the app and the fake never share an object.
  return {
    config,
    status,
    statusText: '',
    headers: { 'content-type': contentType ?? 'application/json' },
    data: contentType ? data : JSON.stringify(data),
  };
}

export function createFakeApi(): FakeApi {
  const state = createFakeState();
  const switches: FakeSwitches = { delayMs: 0, isFailing: false, refusalStatus: null };

  const adapter: AxiosAdapter = async (config) => {
    if (switches.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, switches.delayMs));
    if (switches.isFailing) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    try {
      if (switches.refusalStatus !== null) throw new FakeHttpError(switches.refusalStatus);
      return createAxiosResponse(config, routeRequest(state, config));
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      const response = createAxiosResponse(config, {
        status: error.status,
        data: { statusCode: error.status, error: 'Error', message: error.message },
      });
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  };

  return { adapter, switches, state, getSignInCode: (email) => state.codesByEmail.get(email) };
}
