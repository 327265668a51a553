import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { themedStyles } from './styles';

interface PillProps {
  label: string;
  /** Without it the pill is a label instead of a button. */
  onPress?(): void;
  variant?: 'fill' | 'onGradient' | 'primary';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function Pill({
  label,
  onPress,
  variant = 'fill',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isDisabled,
}: PillProps): ReactNode {
  const styles = useStyles(themedStyles);
  const isLargeText = useIsLargeText();
  const color = variant === 'primary' ? 'textInverse' : 'textPrimary';
  const content = (
    <View style={[styles.pill, styles[variant]]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={isLargeText ? 2 : 1}
        style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </View>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}>
      {content}
    </Touchable>
  );
}
