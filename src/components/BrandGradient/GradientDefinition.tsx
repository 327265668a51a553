import type { ReactNode } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

const ANGLE_RADIANS = Math.PI / 6;

interface GradientDefinitionProps {
  id: string;
  colors: readonly string[];
  /** The shape's width ÷ height. */
  aspectRatio?: number;
}

/** An SVG gradient at 30°, from the bottom left to the top right of a shape. */
export function GradientDefinition({
  id,
  colors,
  aspectRatio = 1,
}: GradientDefinitionProps): ReactNode {
  // SVG stretches a gradient with its shape, so the direction compensates. The
  // length puts the first and last colours exactly in the corners.
  const directionX = aspectRatio * Math.sin(ANGLE_RADIANS);
  const directionY = Math.cos(ANGLE_RADIANS);
  const scale =
    (directionX + directionY) / (directionX ** 2 + directionY ** 2) / 2;

  return (
    <LinearGradient
      id={id}
      x1={0.5 - directionX * scale}
      y1={0.5 + directionY * scale}
      x2={0.5 + directionX * scale}
      y2={0.5 - directionY * scale}>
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
