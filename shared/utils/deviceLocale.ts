import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

// Each read is a native call, and the settings can change only while the app is in the background.
let [locale] = getLocales();
let [calendar] = getCalendars();
AppState.addEventListener('change', () => {
  [locale] = getLocales();
  [calendar] = getCalendars();
});

export function getDeviceLocale(): string {
  return locale.languageTag;
}

let registeredTimeZone: string | null = null;

/** Read afresh, because travel changes it with the app open. Components take it from `useToday`. */
export function getDeviceTimeZone(): string {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  // Hermes on iOS can reject an alias such as Asia/Kolkata until a formatter has defaulted to it.
  if (timeZone !== registeredTimeZone) Intl.DateTimeFormat().resolvedOptions();
  registeredTimeZone = timeZone;
  return timeZone;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getDeviceWeekStart(): number {
  return (calendar.firstWeekday ?? 1) - 1;
}

/** Returns null when the device leaves the choice to the locale. */
export function is24HourClock(): boolean | null {
  return calendar.uses24hourClock;
}
