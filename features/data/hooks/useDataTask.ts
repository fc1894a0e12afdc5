import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import type { ReportProgress } from '@/shared/utils/progress';
import { showToast } from '@/shared/utils/toast';
import { UserFacingError } from '@/shared/utils/UserFacingError';

const RENDER_INTERVAL_MS = 100;

interface TaskMessages {
  /** Shown above the progress bar. Without it, the screen stays as it is while the task runs. */
  label?: string;
  /** For a failure that has no message of its own. */
  failureMessage: string;
  stopMessage?: string;
}

export interface DataTask {
  progress: { label: string; fraction: number } | null;
  errorMessage: string | null;
  /** Rejects once the user has stopped the task or left the screen. */
  reportProgress: ReportProgress;
  /** Resolves to null when `operation` fails or is stopped, and while another task runs. */
  runTask<Result>(messages: TaskMessages, operation: () => Promise<Result>): Promise<Result | null>;
  stopTask(): void;
}

function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => setTimeout(resolve, 20));
}

/** Runs the long steps of an import, backup or restore, one at a time. */
export function useDataTask(): DataTask {
  const { crashReporter } = usePlatform();
  const [progress, setProgress] = useState<DataTask['progress']>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const runRef = useRef<{ isStopped: boolean; renderedAt: number } | null>(null);

  function stopTask(): void {
    if (runRef.current) runRef.current.isStopped = true;
  }

  useEffect(() => stopTask, []);

  async function reportProgress(fraction: number): Promise<void> {
    const run = runRef.current;
    if (run && Date.now() - run.renderedAt >= RENDER_INTERVAL_MS) {
      setProgress((current) => current && { ...current, fraction });
      // The task shares the JavaScript thread with rendering and touches.
      await waitForNextFrame();
      run.renderedAt = Date.now();
    }
    if (run?.isStopped) throw new Error('The task was stopped');
  }

  async function runTask<Result>(
    { label, failureMessage, stopMessage }: TaskMessages,
    operation: () => Promise<Result>,
  ): Promise<Result | null> {
    if (runRef.current) return null;
    const run = { isStopped: false, renderedAt: 0 };
    runRef.current = run;
    setErrorMessage(null);
    setProgress(label ? { label, fraction: 0 } : null);

    const result = await operation().catch((error: unknown) => {
      if (run.isStopped) {
        if (stopMessage) showToast(stopMessage);
      } else if (error instanceof UserFacingError) {
        setErrorMessage(error.message);
      } else {
        crashReporter.reportError(error);
        setErrorMessage(failureMessage);
      }
      return null;
    });
    runRef.current = null;
    setProgress(null);
    return result;
  }

  return { progress, errorMessage, reportProgress, runTask, stopTask };
}
