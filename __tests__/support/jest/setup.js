const { configure } = require('@testing-library/react-native');
const { setUpTests } = require('react-native-reanimated');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// SQLite, React Query, the tab bar and FlashList set state from promises and
// timers that no test awaits. With this flag off, as it is inside `waitFor`,
// React schedules those updates normally. Testing Library sets it for each `act`.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
