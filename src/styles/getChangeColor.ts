import type { ColorName } from './theme';

/** The text colour of a signed amount. Its sign is the signal that is not colour. */
export function getChangeColor(change: number): ColorName {
  if (change === 0) {
    return 'textPrimary';
  }
  return change > 0 ? 'positive' : 'negative';
}
