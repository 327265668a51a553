import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { Touchable } from '../Touchable/Touchable';
import { themedStyles } from './styles';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactNode {
  const styles = useStyles(themedStyles);
  const cardStyle = [styles.card, styles.padded, style];

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      haptic="selection"
      onPress={onPress}
      style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}
