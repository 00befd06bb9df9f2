import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Tests use real timers, so whether a debounce or an animation ends inside act() depends on load.
const ACT_WARNING = /not wrapped in act\(|not configured to support act\(/;

const originalConsoleError = console.error;
let consoleErrors: string[] = [];

// A test that expects an error calls `jest.spyOn(console, 'error').mockImplementation()`.
beforeEach(() => {
  consoleErrors = [];
  console.error = (...values: unknown[]) => {
    const message = format(...values);
    if (!ACT_WARNING.test(message)) {
      consoleErrors.push(message);
    }
  };
});

afterEach(() => {
  console.error = originalConsoleError;
  if (consoleErrors.length > 0) {
    throw new Error(`Unexpected console.error:\n${consoleErrors.join('\n\n')}`);
  }
});
