import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticIntent, Haptics } from '../haptics';

const FEEDBACK_TYPES: Record<HapticIntent, HapticFeedbackTypes> = {
  tick: HapticFeedbackTypes.clockTick,
  selection: HapticFeedbackTypes.selection,
  toggle: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  trigger: intent => trigger(FEEDBACK_TYPES[intent]),
};
