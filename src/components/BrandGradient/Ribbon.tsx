import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { lightTheme } from '../../styles/theme';
import { GradientDefinition } from './GradientDefinition';
import { styles } from './styles';

/** The faint curve behind a full-screen message. Fills its parent. */
export function Ribbon(): ReactNode {
  const { colorScheme } = useTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="xMidYMid slice">
        <Defs>
          <GradientDefinition
            id={gradientId}
            colors={lightTheme.brandGradient}
          />
        </Defs>
        <Path
          d="M-40 725C130 735 300 610 262 500C228 402 150 190 440 95"
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeOpacity={colorScheme === 'dark' ? 0.09 : 0.2}
          strokeWidth={130}
        />
      </Svg>
    </View>
  );
}
