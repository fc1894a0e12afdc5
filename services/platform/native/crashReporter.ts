import type { CrashReporter } from '../crashReporter';

export function createNativeCrashReporter(): CrashReporter {
  return { reportError: console.error };
}
