import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import type { Toast } from '../../store/slices/toastSlice';
import { themedStyles } from './styles';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Absorbs touches just after `toast` appears. A toast often appears where Save
 * was, and the second tap of a double tap must not press Undo.
 */
export function DoubleTapGuard({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles(themedStyles);
  const [unguardedToast, setUnguardedToast] = useState<Toast | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setUnguardedToast(toast),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast !== unguardedToast && (
      <View collapsable={false} style={styles.doubleTapGuard} />
    )
  );
}
