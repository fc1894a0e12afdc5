import { hideAsync } from 'expo-splash-screen';
import { Component, type ReactElement, type ReactNode } from 'react';
import type { CrashReporter } from '@/services/platform/crashReporter';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { RecoveryScreen } from './RecoveryScreen';

/** An error this soon after Retry counts as the same failure. */
const RETRY_WINDOW_MS = 10_000;

interface BoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface BoundaryState {
  failedAtMs: number | null;
  retriedAtMs: number;
}

class ReportingBoundary extends Component<BoundaryProps, BoundaryState> {
  state: BoundaryState = { failedAtMs: null, retriedAtMs: 0 };

  static getDerivedStateFromError(): Partial<BoundaryState> {
    return { failedAtMs: Date.now() };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
    // After a failure at start-up, the splash screen would cover the recovery screen.
    void hideAsync();
  }

  render(): ReactNode {
    const { failedAtMs, retriedAtMs } = this.state;
    if (failedAtMs === null) return this.props.children;
    return (
      <RecoveryScreen
        hasRetryFailed={failedAtMs - retriedAtMs < RETRY_WINDOW_MS}
        onRetry={() => this.setState({ failedAtMs: null, retriedAtMs: Date.now() })}
      />
    );
  }
}

/** Reports a render or start-up error and shows the recovery screen. Retry mounts `children` afresh. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ReportingBoundary crashReporter={usePlatform().crashReporter}>{children}</ReportingBoundary>
  );
}
