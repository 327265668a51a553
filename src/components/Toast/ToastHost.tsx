import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useStyles } from '../../hooks/useStyles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setToast, type Toast } from '../../store/slices/toastSlice';
import { spacing } from '../../styles/tokens';
import { Overlay } from '../Overlay/Overlay';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { themedStyles } from './styles';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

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
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs = toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => dispatch(setToast(null)), timeoutMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <Animated.View
      style={[
        styles.toast,
        { marginBottom: insets.bottom + bottomOffset + spacing.md },
        animatedStyle,
      ]}>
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
    </Animated.View>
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
