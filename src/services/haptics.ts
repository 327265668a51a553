export type HapticIntent =
  'tick' | 'selection' | 'toggle' | 'success' | 'error';

export interface Haptics {
  trigger(intent: HapticIntent): void;
}
