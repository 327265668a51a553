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
      <Svg width={size} height={size} viewBox="1.5 1.5 21 21">
        <Path
          d="M12 3a9 9 0 1 0 9 9"
          fill="none"
          stroke={markColor}
          strokeLinecap="round"
          strokeWidth={3}
        />
        <Circle cx={18.4} cy={5.6} r={2.2} fill={markColor} />
      </Svg>
    </View>
  );
}
