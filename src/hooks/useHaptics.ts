import { useCallback } from 'react';

import type { HapticIntent } from '../services/haptics';
import { useServices } from './useServices';

export function useHaptics(): (intent: HapticIntent) => void {
  const { haptics } = useServices();
  return useCallback(intent => haptics.trigger(intent), [haptics]);
}
