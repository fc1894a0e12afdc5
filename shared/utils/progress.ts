/** Receives a `fraction` from 0 to 1. A long task awaits it between steps, and stops when it rejects. */
export type ReportProgress = (fraction: number) => Promise<void> | void;

/** Returns the reporter of step `stepIndex` in a task of `stepCount` equal steps. */
export function createStepReporter(
  reportProgress: ReportProgress | undefined,
  stepIndex: number,
  stepCount: number,
): ReportProgress {
  return (fraction) => reportProgress?.((stepIndex + fraction) / stepCount);
}
