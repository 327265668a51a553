import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `onBack` is not null. */
export function useHardwareBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (onBack === null || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
