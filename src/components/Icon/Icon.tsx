import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';
import { getToneColors, type Tone } from '../../styles/tones';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the tone's foreground. */
  tone?: Tone;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({
  name,
  size = 22,
  color = 'textPrimary',
  tone,
}: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      allowFontScaling={false}
      name={name}
      size={size}
      color={tone ? getToneColors(tone, theme).foreground : theme.colors[color]}
    />
  );
}
