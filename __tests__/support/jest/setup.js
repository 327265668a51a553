const { notifyManager } = require('@tanstack/react-query');
const { act, configure } = require('@testing-library/react-native');
const { setUpTests } = require('react-native-reanimated');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A query result can arrive between two awaits of a test, outside any `act`.
notifyManager.setNotifyFunction(notify => act(notify));

// So can a timer. The tab bar sets state 32 ms after a transition, and FlashList
// in an animation frame, which the React Native preset runs on `setTimeout`.
const { setTimeout: scheduleTimeout } = global;
global.setTimeout = (callback, delayMs, ...parameters) =>
  scheduleTimeout(() => {
    act(() => {
      callback(...parameters);
    });
  }, delayMs);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
