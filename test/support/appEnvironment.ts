// Importing this module gives each test fake timers, and fails it on console output.
import { cleanupAsync } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

export const START_EPOCH_MS = Date.UTC(2027, 2, 15, 12);

// React captures a stack per element in development, and Jest's limit of 100 frames slows that.
Error.stackTraceLimit = 10;

const navigatorBackListeners = new Set<() => unknown>();
let consoleCalls: unknown[][] = [];

/** Passes an Android Back press to the listeners that React Navigation registered. */
export function emitNavigatorBackPress() {
  [...navigatorBackListeners].reverse().some((listener) => listener());
}

/** Everything the screen reader was asked to speak, oldest first. */
export function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.map(([text]) => text);
}

/** Returns the console output so far, which then no longer fails the test. */
export function takeConsoleCalls() {
  return consoleCalls.splice(0);
}

beforeEach(() => {
  jest.useFakeTimers({
    now: START_EPOCH_MS,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      navigatorBackListeners.add(listener);
      return { remove: () => navigatorBackListeners.delete(listener) };
    });

  consoleCalls = [];
  for (const method of ['log', 'info', 'warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation((...parameters) => {
      consoleCalls.push(parameters);
    });
  }
});

afterEach(async () => {
  await cleanupAsync();
  // Reanimated schedules no new frame until its pending one has run.
  await jest.runOnlyPendingTimersAsync();
  jest.useRealTimers();
  expect(takeConsoleCalls()).toEqual([]);
});
