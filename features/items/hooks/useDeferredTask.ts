import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface DeferredTask {
  /** Replaces the pending task and keeps its deadline. */
  scheduleTask(task: () => unknown): void;
  cancelTask(): void;
  flushTask(): void;
}

function createDeferredTask(delayMs: number): DeferredTask {
  let pendingTask: (() => unknown) | undefined;
  let stopWaiting: (() => void) | undefined;

  function cancelTask(): void {
    stopWaiting?.();
    stopWaiting = undefined;
    pendingTask = undefined;
  }

  function flushTask(): void {
    const task = pendingTask;
    cancelTask();
    task?.();
  }

  function startWaiting(): () => void {
    const timer = setTimeout(flushTask, delayMs);
    const subscription = AppState.addEventListener('change', flushTask);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }

  function scheduleTask(task: () => unknown): void {
    pendingTask = task;
    if (AppState.currentState === 'background') flushTask();
    else stopWaiting ??= startWaiting();
  }

  return { scheduleTask, cancelTask, flushTask };
}

/**
 * Runs a task after `delayMs`. It runs at once on unmount, and when the app leaves the foreground,
 * where timers stop and the system may end the app.
 */
export function useDeferredTask(delayMs: number): DeferredTask {
  const [deferredTask] = useState(() => createDeferredTask(delayMs));
  useEffect(() => deferredTask.flushTask, [deferredTask]);
  return deferredTask;
}
