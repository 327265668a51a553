import fc from 'fast-check';

import {
  getAdjacentStop,
  getPositionOfValue,
  getValueAtPosition,
} from './sliderScale';

const SCALE = { max: 195_000, step: 1_000, detent: 64_783 };

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const scaleArbitrary = fc.nat(65_000).map(detent => ({ ...SCALE, detent }));

describe('getValueAtPosition', () => {
  test.each([
    [-0.2, 0],
    [1.2, 195_000],
  ])('clamps position %d to %i', (position, expected) => {
    expect(getValueAtPosition(position, SCALE)).toBe(expected);
  });

  test('returns the detent within 1.5% of the track on either side', () => {
    const position = getPositionOfValue(SCALE.detent, SCALE);
    expect([
      getValueAtPosition(position - 0.015, SCALE),
      getValueAtPosition(position + 0.015, SCALE),
    ]).toEqual([64_783, 64_783]);
  });

  test('inverts getPositionOfValue for every step', () => {
    fc.assert(
      fc.property(scaleArbitrary, fc.nat(195), (scale, stepIndex) => {
        const value = stepIndex * scale.step;
        expect(
          getValueAtPosition(getPositionOfValue(value, scale), scale),
        ).toBe(value);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never decreases as the position increases', () => {
    fc.assert(
      fc.property(scaleArbitrary, fc.nat(1_000), (scale, permille) => {
        expect(
          getValueAtPosition((permille + 1) / 1_000, scale),
        ).toBeGreaterThanOrEqual(getValueAtPosition(permille / 1_000, scale));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [64_000, 1, 64_783],
  [64_783, 1, 65_000],
  [65_000, -1, 64_783],
  [64_783, -1, 64_000],
  [12_345, 1, 13_000],
  [0, -1, 0],
  [195_000, 1, 195_000],
] as const)(
  'getAdjacentStop from %i in direction %i is %i',
  (value, direction, expected) => {
    expect(getAdjacentStop(value, direction, SCALE)).toBe(expected);
  },
);
