require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageTag: 'en-US', decimalSeparator: '.', digitGroupingSeparator: ',' },
  ]),
  getCalendars: jest.fn(() => [
    { timeZone: 'America/New_York', firstWeekday: 1, uses24hourClock: false },
  ]),
}));

// Jest has no layout, so FlashList is told that it fills a phone with 60-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The fake API has no socket. A test delivers an event with `session.socket.emit`.
jest.mock('socket.io-client', () => {
  const { EventEmitter } = require('node:events');
  return { io: () => Object.assign(new EventEmitter(), { active: true, disconnect: jest.fn() }) };
});

// Timers that only free a cache must not keep Jest alive.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// Sync and queries update screens in the background, outside act(), as they do on a phone.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};

require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
