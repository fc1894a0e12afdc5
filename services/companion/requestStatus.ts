import type { ChatRequest } from '@/repositories/companion';

export type RequestStatus = 'queued' | 'waiting' | 'done' | 'failed';

/** Combines the server's `state` with this device's `delivery`. An answer counts however late it is. */
export function getRequestStatus({ state, delivery }: ChatRequest): RequestStatus {
  if (state === 'done') return 'done';
  if (delivery) return delivery.status;
  return state === 'failed' ? 'failed' : 'waiting';
}
