import { APP_SCHEME } from '@dayleaf/core/app-identity';
import type { Item } from '@/shared/api/generated';

export const APP_URL_PREFIX = `${APP_SCHEME}://`;

/** The links that widgets open. */
export const AppUrls = {
  home: APP_URL_PREFIX,
  calendar: `${APP_URL_PREFIX}plan/calendar`,
  quickAdd: `${APP_URL_PREFIX}quick-add`,
} as const;

export function getItemUrl({ id, type }: Pick<Item, 'id' | 'type'>): string {
  return `${APP_URL_PREFIX}${type === 'routine' ? 'routines' : 'items'}/${id}`;
}
