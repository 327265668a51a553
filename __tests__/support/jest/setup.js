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

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
