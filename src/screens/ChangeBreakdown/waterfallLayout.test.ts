import fc from 'fast-check';

import { layOutWaterfall } from './waterfallLayout';

const NO_MOVEMENT = {
  contributionsPence: 0,
  growthPence: 0,
  addedPence: 0,
  removedPence: 0,
};

test('a step starts where the previous bar ends', () => {
  const bars = layOutWaterfall({
    ...NO_MOVEMENT,
    startPence: 25,
    contributionsPence: 75,
    endPence: 100,
  });
  expect(bars.slice(0, 2)).toEqual([
    { bottom: 0, height: 0.25 },
    { bottom: 0.25, height: 0.75 },
  ]);
});

test('a negative start extends below zero', () => {
  const [startBar] = layOutWaterfall({
    ...NO_MOVEMENT,
    startPence: -25,
    growthPence: 100,
    endPence: 75,
  });
  expect(startBar).toEqual({ bottom: 0, height: 0.25 });
});

test('every bar is inside the chart', () => {
  const lineArbitrary = fc.tuple(...Array(5).fill(fc.integer()));
  fc.assert(
    fc.property(
      lineArbitrary,
      ([
        startPence,
        contributionsPence,
        growthPence,
        addedPence,
        removedPence,
      ]) => {
        const endPence =
          startPence +
          contributionsPence +
          growthPence +
          addedPence -
          removedPence;
        const lines = {
          startPence,
          contributionsPence,
          growthPence,
          addedPence,
          removedPence,
          endPence,
        };
        for (const { bottom, height } of layOutWaterfall(lines)) {
          expect(bottom).toBeGreaterThanOrEqual(0);
          expect(bottom + height).toBeLessThan(1 + 1e-9);
        }
      },
    ),
    { seed: 1 },
  );
});
