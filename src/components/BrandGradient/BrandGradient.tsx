import { type ReactNode, useId, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import Svg, { Defs, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { lightTheme } from '../../styles/theme';
import { GradientDefinition } from './GradientDefinition';
import { styles } from './styles';

interface BrandGradientProps {
  /** Keeps the pastel colours in the dark theme, as the app icon does. */
  isAlwaysLight?: boolean;
}

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export function BrandGradient({
  isAlwaysLight = false,
}: BrandGradientProps): ReactNode {
  const theme = useTheme();
  const gradientId = useId();
  const { brandGradient } = isAlwaysLight ? lightTheme : theme;
  const [aspectRatio, setAspectRatio] = useState(1);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) {
      setAspectRatio(layout.width / layout.height);
    }
  }

  return (
    <View aria-hidden style={styles.fill} onLayout={handleLayout}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <GradientDefinition
            id={gradientId}
            colors={brandGradient}
            aspectRatio={aspectRatio}
          />
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
