import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import type { ColorName } from '../../styles/theme';
import { maxFontScales, typography } from '../../styles/typography';
import { Text } from '../Text/Text';
import { styles } from './styles';

// Upper bounds of Commissioner Bold's advance widths, as fractions of the size.
const CHARACTER_WIDTH_EM = 0.62;
const PUNCTUATION_WIDTH_EM = 0.28;

interface FigureProps {
  text: string;
  variant?: 'display' | 'title' | 'section' | 'subheading';
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Smaller text on the same baseline, such as "a month". It may wrap. */
  suffix?: string;
  suffixColor?: ColorName;
  testID?: string;
}

function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (widthEm, character) =>
      widthEm +
      (',. '.includes(character) ? PUNCTUATION_WIDTH_EM : CHARACTER_WIDTH_EM),
    0,
  );
}

/**
 * A large number that shrinks to the width of its parent and never wraps. The
 * line height stays fixed, so that the layout is still while it changes.
 */
export function Figure({
  text,
  variant = 'display',
  color,
  align = 'left',
  suffix,
  suffixColor,
  testID,
}: FigureProps): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const scale = Math.min(
    useWindowDimensions().fontScale,
    maxFontScales[variant],
  );
  const { fontSize } = typography[variant];
  const fittedSize =
    width > 0 ? width / estimateWidthEm(text) / scale : fontSize;

  return (
    <View style={[styles.container, styles[align]]} onLayout={onLayout}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        testID={testID}
        style={{ fontSize: Math.min(fontSize, fittedSize) }}>
        {text}
      </Text>
      {suffix !== undefined && (
        <Text weight="medium" color={suffixColor}>
          {suffix}
        </Text>
      )}
    </View>
  );
}
