import { createFanGeometry } from './fanChartGeometry';

const SIZE = { width: 300, height: 100 };

function createBand(monthCount, p50Pence, p90Pence = p50Pence) {
  return { monthCount, p10Pence: 0, p50Pence, p90Pence };
}

test('a final part year is placed on a real time axis', () => {
  const bands = [createBand(0, 0), createBand(12, 1), createBand(15, 2)];

  expect(createFanGeometry(bands, 0, SIZE).xPositions).toEqual([0, 240, 300]);
});

test('a runaway 90th percentile does not flatten the median', () => {
  const bands = [createBand(0, 0), createBand(12, 100, 10_000)];

  expect(createFanGeometry(bands, 0, SIZE).toY(100)).toBeLessThan(65);
});

test('a target above every path stays inside the chart', () => {
  const bands = [createBand(0, 0), createBand(12, 100)];

  expect(createFanGeometry(bands, 900, SIZE).toY(900)).toBeGreaterThan(0);
});
