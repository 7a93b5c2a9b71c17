import 'react-native-gesture-handler/jestSetup';

import {cleanupAsync} from '@testing-library/react-native/pure';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Testing Library's own hook yields to the event loop before it unmounts. A timer
// that is due then updates the finished test's components outside act().
afterEach(cleanupAsync);

// React Native's Jest environment leaves timers running after a test file. The
// timer of a closing sheet would then import a module and crash the process.
const startedTimers: ReturnType<typeof setTimeout>[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(startTimer, _thisValue, timerArguments) {
    const timer = Reflect.apply(startTimer, undefined, timerArguments);
    startedTimers.push(timer);
    return timer;
  },
});

afterAll(() => {
  jest.useRealTimers();
  startedTimers.forEach(timer => clearTimeout(timer));
});
