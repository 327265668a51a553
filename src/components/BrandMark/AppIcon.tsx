import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandGradient } from '../BrandGradient/BrandGradient';
import { BrandMark } from './BrandMark';
import { styles } from './styles';

export function AppIcon(): ReactNode {
  return (
    <View style={styles.appIcon}>
      <BrandGradient isAlwaysLight />
      <BrandMark size={46} color="ink" />
    </View>
  );
}
