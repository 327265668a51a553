import { useAppSelector } from '../store/hooks';

/**
 * True while the lock covers the app. That includes all time in the background,
 * so that the first frame after it shows no data, whatever the elapsed time.
 */
export function useIsLocked(): boolean {
  return useAppSelector(
    ({ lock }) =>
      lock.isLocked || (lock.isEnabled && lock.backgroundedAtMs !== null),
  );
}
