import { create } from 'zustand';
import type { Alarm } from '@/services/platform/alarms';

type LaunchRequest = { type: 'quickAdd' } | { type: 'alarm'; alarm: Alarm };

/** Holds a tap on a widget or an alarm until `ExternalLaunchHandler` can act on it. It outlives an account switch. */
export const useLaunchRequestStore = create<{ request: LaunchRequest | null }>(() => ({
  request: null,
}));

export function setLaunchRequest(request: LaunchRequest | null): void {
  useLaunchRequestStore.setState({ request });
}
