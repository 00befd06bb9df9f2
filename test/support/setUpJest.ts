import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Tests use real timers, so whether a debounce or an animation ends inside act() depends on load.
const ACT_WARNING = /not wrapped in act\(|not configured to support act\(/;
// The test renderer has no native views, so bottom-sheet and Reanimated find no scroll view.
const SCROLL_VIEW_WARNING = /scrollable node handle|not initialized in useScrollOffset/;

const originalConsoleWarn = console.warn;
const consoleErrors: string[] = [];

// Both filters stay installed between tests, because Testing Library unmounts in a later hook.
console.warn = (...values: unknown[]) => {
  if (!SCROLL_VIEW_WARNING.test(format(...values))) {
    originalConsoleWarn(...values);
  }
};

function recordConsoleError(...values: unknown[]): void {
  const message = format(...values);
  if (!ACT_WARNING.test(message)) {
    consoleErrors.push(message);
  }
}

function assertNoConsoleErrors(): void {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error:\n${messages.join('\n\n')}`);
  }
}

// A test that expects an error calls `jest.spyOn(console, 'error').mockImplementation()`.
beforeEach(() => {
  console.error = recordConsoleError;
});

afterEach(assertNoConsoleErrors);
afterAll(assertNoConsoleErrors);
