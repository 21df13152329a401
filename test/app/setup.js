import { format } from 'node:util';
import { MISSING_STATIC_MEMBERS } from '../../scripts/phoneLintRules.js';
import { runCleanups } from './cleanups.js';

// Libraries, which ESLint does not check, must also run without the built-ins that Hermes lacks.
for (const [objectName, memberNames] of Object.entries(MISSING_STATIC_MEMBERS)) {
  for (const memberName of memberNames) delete globalThis[objectName][memberName];
}
delete Array.prototype.toSorted;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
// The Android picker requires its native module at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// A console error fails the test. A test that expects one calls `console.error.mockClear()` after asserting on it.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(async () => {
  await runCleanups();
  const messages = console.error.mock.calls.map((parameters) => format(...parameters));
  console.error.mockRestore();
  expect(messages).toEqual([]);
});
