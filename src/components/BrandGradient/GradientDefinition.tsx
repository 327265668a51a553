import type { ReactNode } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

interface GradientDefinitionProps {
  id: string;
  colors: readonly string[];
}

/** An SVG gradient at 30°, from the bottom left to the top right of a shape. */
export function GradientDefinition({
  id,
  colors,
}: GradientDefinitionProps): ReactNode {
  return (
    <LinearGradient id={id} x1="0.158" y1="1.092" x2="0.842" y2="-0.092">
      {colors.map((color, index) => (
        <Stop
          key={color}
          offset={index / (colors.length - 1)}
          stopColor={color}
        />
      ))}
    </LinearGradient>
  );
}
