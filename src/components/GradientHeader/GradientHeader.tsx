import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/tokens';
import { BrandGradient } from '../BrandGradient/BrandGradient';
import { styles } from './styles';

interface GradientHeaderProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Extends under the status bar and pads its content by the screen margin. */
export function GradientHeader({
  children,
  style,
}: GradientHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.header, { paddingTop: insets.top + spacing.sm }, style]}>
      <BrandGradient />
      {children}
    </View>
  );
}
