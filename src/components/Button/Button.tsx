import { type ReactNode, useRef, useState } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import type { ColorName } from '../../styles/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Spinner } from '../Spinner/Spinner';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { themedStyles } from './styles';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'textInverse',
  secondary: 'textPrimary',
  destructive: 'textInverse',
  text: 'textSecondary',
};

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles(themedStyles);
  const [isPending, setIsPending] = useState(false);
  // State is too late for a second press that arrives before the next render.
  const isPendingRef = useRef(false);
  const labelColor = LABEL_COLORS[variant];

  function setPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isBusy || isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      setPending(true);
      result.finally(() => setPending(false));
    }
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy || isPending}
      disabled={isDisabled}
      haptic="selection"
      onPress={handlePress}
      style={[styles.button, styles[variant], style]}>
      {isBusy || isPending ? (
        <Spinner color={labelColor} />
      ) : (
        icon && <Icon name={icon} size={20} color={labelColor} />
      )}
      <Text
        weight={variant === 'text' ? 'medium' : 'semiBold'}
        color={labelColor}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
