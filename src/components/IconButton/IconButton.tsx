import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { themedStyles } from './styles';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'surface' | 'fill' | 'onGradient' | 'plain';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} size={variant === 'plain' ? 24 : 22} />
      </View>
    </Touchable>
  );
}
