import { type ReactNode, useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useStyles } from '../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setToast, type Toast } from '../../store/slices/toastSlice';
import { spacing } from '../../styles/tokens';
import { announceMessage } from '../../utils/announceMessage';
import { Overlay } from '../Overlay/Overlay';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { DoubleTapGuard } from './DoubleTapGuard';
import { getToastTimeoutMs } from './getToastTimeoutMs';
import { themedStyles } from './styles';

interface ToastHostProps {
  /** The height of any bar or button above the home bar that must stay visible. */
  bottomOffset: number;
}

function ToastView({
  toast,
  bottomOffset,
}: ToastHostProps & { toast: Toast }): ReactNode {
  const { message, action } = toast;
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const entrance = useAnimatedFraction(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ translateY: (1 - entrance.get()) * spacing.lg }],
  }));

  useEffect(() => {
    announceMessage(toast.message);
    const timer = getToastTimeoutMs(toast).then(timeoutMs =>
      setTimeout(() => dispatch(setToast(null)), timeoutMs),
    );
    return () => {
      timer.then(clearTimeout);
    };
  }, [dispatch, toast]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        { marginBottom: insets.bottom + bottomOffset + spacing.md },
      ]}>
      <Animated.View style={[styles.toast, animatedStyle]}>
        <Text color="tileText" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            haptic="selection"
            onPress={() => {
              dispatch(setToast(null));
              action.onPress();
            }}
            style={styles.action}>
            <Text weight="bold" color="tileAccent">
              {action.label}
            </Text>
          </Touchable>
        )}
        <DoubleTapGuard toast={toast} />
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function ToastHost({ bottomOffset }: ToastHostProps): ReactNode {
  const toast = useAppSelector(state => state.toast.current);
  const isLocked = useIsLocked();

  if (toast === null || isLocked) {
    return null;
  }
  return (
    <Overlay>
      <ToastView toast={toast} bottomOffset={bottomOffset} />
    </Overlay>
  );
}
