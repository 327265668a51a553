/**
 * Angles are in turns (1 is 360°), clockwise from twelve o'clock. Coordinates
 * are relative to the top left corner of a square with side `size`.
 */
export const MONTHS_PER_TURN = 180;
export const TRACK_WIDTH = 22;
export const KNOB_SIZE = 34;

const TRACK_TOUCH_SLOP = 30;

interface Point {
  x: number;
  y: number;
}

export function getTrackRadius(size: number): number {
  'worklet';
  return (size - KNOB_SIZE) / 2;
}

export function getPointAtAngle(
  angle: number,
  radius: number,
  size: number,
): Point {
  'worklet';
  return {
    x: size / 2 + radius * Math.sin(angle * 2 * Math.PI),
    y: size / 2 - radius * Math.cos(angle * 2 * Math.PI),
  };
}

export function getAngleOfPoint({ x, y }: Point, size: number): number {
  'worklet';
  return Math.atan2(x - size / 2, size / 2 - y) / (2 * Math.PI);
}

export function isPointOnTrack({ x, y }: Point, size: number): boolean {
  'worklet';
  const radius = Math.hypot(x - size / 2, y - size / 2);
  return Math.abs(radius - getTrackRadius(size)) <= TRACK_TOUCH_SLOP;
}

/** Returns the shorter rotation between two angles, within ±0.5. */
export function getAngleDelta(startAngle: number, endAngle: number): number {
  'worklet';
  const delta = endAngle - startAngle;
  return delta - Math.round(delta);
}

/** Returns a value in (0, 1], so that a completed turn draws a full ring. */
export function getCurrentTurnFraction(monthCount: number): number {
  'worklet';
  const turnCount = monthCount / MONTHS_PER_TURN;
  return turnCount - Math.ceil(turnCount) + 1;
}

/** Returns an SVG path that starts at twelve o'clock and runs clockwise. */
export function buildTrackPath(size: number): string {
  const radius = getTrackRadius(size);
  const arc = `a ${radius} ${radius} 0 0 1 0`;
  return `M ${size / 2} ${size / 2 - radius} ${arc} ${2 * radius} ${arc} ${-2 * radius}`;
}

/** Returns an SVG path of evenly spaced radial ticks inside the track. */
export function buildTickPath(
  size: number,
  tickCount: number,
  tickLength: number,
): string {
  const outerRadius = getTrackRadius(size) - TRACK_WIDTH / 2 - 8;
  return Array.from({ length: tickCount }, (_, index) => {
    const angle = index / tickCount;
    const start = getPointAtAngle(angle, outerRadius, size);
    const end = getPointAtAngle(angle, outerRadius - tickLength, size);
    return `M ${start.x} ${start.y} L ${end.x} ${end.y}`;
  }).join(' ');
}
