import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` if a screen reader is running. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Unless it is queued, a message interrupts the previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
