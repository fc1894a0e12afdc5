import { APP_ID } from '@dayleaf/core/app-identity';
import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { CrashReporter } from '../crashReporter';

const IDENTIFIER_PATTERN = /^[\w$.]{1,80}$/;
const BUNDLE_FILE_PATTERN = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

function scrubFrame(frame: Sentry.StackFrame, errorMessage: string): Sentry.StackFrame {
  const { filename, lineno, colno, in_app, function: functionName = '' } = frame;
  // Sentry parses a line of a multi-line message as a frame when it resembles one.
  const isCode = IDENTIFIER_PATTERN.test(functionName) && !errorMessage.includes(functionName);
  return { filename, lineno, colno, in_app, function: isCode ? functionName : undefined };
}

function scrubException(exception: Sentry.Exception): Sentry.Exception {
  const { type = '', value = '', mechanism, stacktrace } = exception;
  const frames = stacktrace?.frames
    ?.filter(({ filename = '', lineno }) => BUNDLE_FILE_PATTERN.test(filename) && lineno)
    .map((frame) => scrubFrame(frame, value));
  return {
    type: IDENTIFIER_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

/** Rebuilds `event` from an allowlist. Messages, SQL parameters, breadcrumbs and URLs can all hold user content. */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

export function createNativeCrashReporter(): CrashReporter {
  const { version, extra } = Constants.expoConfig ?? {};
  if (typeof extra?.sentryDsn !== 'string') {
    // A release build writes no error to the device's log, since it can hold user content.
    return { reportError: (error) => __DEV__ && console.error(error) };
  }

  Sentry.init({
    dsn: extra.sentryDsn,
    release: `${APP_ID}@${version}+${extra.buildNumber}`,
    dist: String(extra.buildNumber),
    // The native SDKs bypass beforeSend, and keep unsent events on disk instead of dropping them.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
