import {
  getAngleDelta,
  getAngleOfPoint,
  getCurrentTurnFraction,
  isPointOnTrack,
} from './dialGeometry';

const SIZE = 200;

test('getAngleOfPoint returns a quarter turn at three o’clock', () => {
  expect(getAngleOfPoint({ x: 200, y: 100 }, SIZE)).toBeCloseTo(0.25);
});

test('getAngleDelta is continuous across six o’clock', () => {
  expect(getAngleDelta(0.49, -0.49)).toBeCloseTo(0.02);
});

test('getAngleDelta is negative for an anticlockwise rotation', () => {
  expect(getAngleDelta(0.05, -0.05)).toBeCloseTo(-0.1);
});

test.each([
  [90, 0.5],
  [180, 1],
  [225, 0.25],
])('getCurrentTurnFraction of %i months is %d', (monthCount, expected) => {
  expect(getCurrentTurnFraction(monthCount)).toBe(expected);
});

test('isPointOnTrack accepts a point on the track', () => {
  expect(isPointOnTrack({ x: 100, y: 17 }, SIZE)).toBe(true);
});

test.each([
  ['centre', { x: 100, y: 100 }],
  ['corner', { x: 0, y: 0 }],
])('isPointOnTrack rejects the %s, where a drag scrolls', (_name, point) => {
  expect(isPointOnTrack(point, SIZE)).toBe(false);
});
