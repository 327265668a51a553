import type { ReactNode } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

const STOP_OFFSETS = [0, 0.3, 0.62, 1];

interface GradientDefinitionProps {
  id: string;
  colors: readonly string[];
}

/** An SVG gradient from the bottom left to the top right of a shape. */
export function GradientDefinition({
  id,
  colors,
}: GradientDefinitionProps): ReactNode {
  return (
    <LinearGradient id={id} x1="0" y1="1" x2="1" y2="0">
      {colors.map((color, index) => (
        <Stop key={color} offset={STOP_OFFSETS[index]} stopColor={color} />
      ))}
    </LinearGradient>
  );
}
