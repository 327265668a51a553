import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../styles/tokens';
import { getToneColors, type Tone } from '../../styles/tones';
import { Icon, type IconName } from '../Icon/Icon';
import { styles } from './styles';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconBadge({
  icon,
  tone,
  size = sizes.badge,
}: IconBadgeProps): ReactNode {
  const { background } = getToneColors(tone, useTheme());
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: background },
      ]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}
