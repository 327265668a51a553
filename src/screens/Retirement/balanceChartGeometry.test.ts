import {
  createBalancePaths,
  placeMarkers,
  SHORTFALL_STRIP_HEIGHT,
} from './balanceChartGeometry';

const BOUNDS = { width: 100, top: 0, bottom: 100 + SHORTFALL_STRIP_HEIGHT };

function createPaths(savingsPence, pensionPence, shortfallPence = 0) {
  const balances = [{ age: 60, savingsPence, pensionPence }];
  const rows = [{ age: 60, shortfallPence }];
  return createBalancePaths({ balances, rows }, BOUNDS);
}

test('savings stack on pensions in proportion', () => {
  expect(createPaths(100, 300)).toMatchObject({
    pension: 'M14 100v-75h72v75Z',
    savings: 'M14 24v-25h72v25Z',
  });
});

test('negative savings extend below the baseline', () => {
  expect(createPaths(-100, 300)).toMatchObject({
    pension: 'M14 75v-75h72v75Z',
    debt: 'M14 100v-25h72v25Z',
  });
});

test('an empty year with a shortfall draws only the shortfall mark', () => {
  expect(createPaths(0, 0, 1)).toEqual({
    savings: '',
    pension: '',
    debt: '',
    shortfall: 'M14 106v-4h72v4Z',
  });
});

test('a marker near the right edge has its label on the left', () => {
  const balances = [{ age: 98 }, { age: 99 }];
  const [marker] = placeMarkers([{ age: 99 }], balances, 200);

  expect(marker.labelPosition).toEqual({ top: 0, right: 53 });
});
