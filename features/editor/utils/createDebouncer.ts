const DELAY_MS = 300;
const MAX_DELAY_MS = 2000;

export interface Debouncer {
  scheduleCall(): void;
  /** Makes the scheduled call now, if there is one. */
  flushCall(): void;
  isScheduled(): boolean;
}

/** Calls `callback` after a pause in typing, and at least every MAX_DELAY_MS without one. */
export function createDebouncer(callback: () => void): Debouncer {
  let scheduledCall: { timer: ReturnType<typeof setTimeout>; deadline: number } | null = null;

  function flushCall(): void {
    if (!scheduledCall) return;
    clearTimeout(scheduledCall.timer);
    scheduledCall = null;
    callback();
  }

  function scheduleCall(): void {
    const deadline = scheduledCall?.deadline ?? Date.now() + MAX_DELAY_MS;
    clearTimeout(scheduledCall?.timer);
    scheduledCall = {
      deadline,
      timer: setTimeout(flushCall, Math.min(DELAY_MS, deadline - Date.now())),
    };
  }

  return { scheduleCall, flushCall, isScheduled: () => scheduledCall !== null };
}
