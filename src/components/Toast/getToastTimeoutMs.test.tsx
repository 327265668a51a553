import { AccessibilityInfo, Platform } from 'react-native';

import { getToastTimeoutMs } from './getToastTimeoutMs';

const UNDO_TOAST = {
  message: 'Entry deleted',
  action: { label: 'Undo', onPress: jest.fn() },
};

afterEach(() => {
  Platform.OS = 'ios';
});

test('a toast with an action lasts 8 seconds', async () => {
  expect(await getToastTimeoutMs(UNDO_TOAST)).toBe(8_000);
});

test('a toast with an action lasts 30 seconds with VoiceOver', async () => {
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockResolvedValueOnce(true);

  expect(await getToastTimeoutMs(UNDO_TOAST)).toBe(30_000);
});

test('a toast follows the accessibility timeout on Android', async () => {
  Platform.OS = 'android';
  jest
    .mocked(AccessibilityInfo.getRecommendedTimeoutMillis)
    .mockResolvedValueOnce(60_000);

  expect(await getToastTimeoutMs(UNDO_TOAST)).toBe(60_000);
});
