import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';

interface BrandMarkProps {
  size: number;
  color?: ColorName;
}

export function BrandMark({
  size,
  color = 'textPrimary',
}: BrandMarkProps): ReactNode {
  const markColor = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d="M32 4.5A27.5 27.5 0 1 0 59.5 32"
          fill="none"
          stroke={markColor}
          strokeLinecap="round"
          strokeWidth={9}
        />
        <Circle cx={51.5} cy={12.5} r={6.5} fill={markColor} />
      </Svg>
    </View>
  );
}
