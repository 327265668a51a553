import { getUkFigures } from './ukFigures';

test.each([
  ['2015/16', 15_240_00],
  ['2016/17', 15_240_00],
  ['2017/18', 20_000_00],
  ['2027/28', 20_000_00],
])('the ISA limit of %s is %i pence', (taxYear, expectedPence) => {
  expect(getUkFigures(taxYear).isaLimitPence).toBe(expectedPence);
});

test.each([
  ['2020/21', 40_000_00],
  ['2022/23', 40_000_00],
  ['2023/24', 60_000_00],
])('the pension limit of %s is %i pence', (taxYear, expectedPence) => {
  expect(getUkFigures(taxYear).pensionLimitPence).toBe(expectedPence);
});

test('a tax year after the table has the latest known figures', () => {
  expect(getUkFigures('2060/61')).toEqual(getUkFigures('2026/27'));
});

test.each([
  ['restOfUk', [50_270_00]],
  ['scotland', [16_537_00, 29_526_00, 43_662_00, 75_000_00]],
] as const)(
  'the %s bands below the taper end at the published incomes',
  (region, expectedIncomesPence) => {
    const figures = getUkFigures('2026/27');

    const incomesPence = figures.incomeTaxBands[region]
      .map(band => band.maxTaxablePence + figures.personalAllowancePence)
      .filter(pence => pence < figures.personalAllowanceTaperStartPence);

    expect(incomesPence).toEqual(expectedIncomesPence);
  },
);
