import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../styles/theme';
import {
  fonts,
  type FontWeight,
  maxFontScales,
  type TextVariant,
  typography,
} from '../../styles/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
