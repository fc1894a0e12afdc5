import { createClient, type Client } from '@/shared/api/generated/client';
import { getResponseStatus } from './apiErrors';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client;

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Aborts every request of the client. */
  signal?: AbortSignal;
  onUnauthorized?: () => void;
}

/** Returns a client to pass as `client` to the generated functions. They throw on a status outside 2xx. */
export function createApiClient({
  apiUrl,
  token,
  signal,
  onUnauthorized,
}: ApiClientOptions): ApiClient {
  const client = createClient({
    baseURL: apiUrl,
    auth: token,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
  });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (getResponseStatus(error) === 401) onUnauthorized?.();
    throw error;
  });
  return client;
}
