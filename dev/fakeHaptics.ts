import type { HapticIntent, Haptics } from '../src/services/haptics';

export interface FakeHaptics extends Haptics {
  readonly triggeredIntents: HapticIntent[];
}

export function createFakeHaptics(): FakeHaptics {
  const triggeredIntents: HapticIntent[] = [];
  return {
    triggeredIntents,
    trigger(intent) {
      triggeredIntents.push(intent);
    },
  };
}
