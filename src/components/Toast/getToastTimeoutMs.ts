import { AccessibilityInfo, Platform } from 'react-native';

import type { Toast } from '../../store/slices/toastSlice';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
const VOICE_OVER_ACTION_TIMEOUT_MS = 30_000;

/** Allows for the time that assistive technology needs to reach the action. */
export async function getToastTimeoutMs({ action }: Toast): Promise<number> {
  const timeoutMs = action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
  if (Platform.OS === 'android') {
    return AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs);
  }
  const isVoiceOverOn =
    Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
  return action && isVoiceOverOn ? VOICE_OVER_ACTION_TIMEOUT_MS : timeoutMs;
}
