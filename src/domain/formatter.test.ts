import { formatSignedPercent, getFormatter } from './formatter';

const CASES = [
  ['formatPounds', 248_309_50, '£248,310'],
  ['formatPounds', -1_800_00, '−£1,800'],
  ['formatPounds', -49, '£0'],
  ['formatSignedPounds', 1_240_00, '+£1,240'],
  ['formatSignedPounds', 0, '£0'],
  ['formatExact', 1_234_50, '£1,234.50'],
  ['formatExact', 500_00, '£500'],
  ['formatSignedExact', -5, '−£0.05'],
  ['formatCompact', 950_00, '£950'],
  ['formatCompact', 9_549_00, '£9.55k'],
  ['formatCompact', 296_400_00, '£296k'],
  ['formatCompact', 999_999_00, '£1m'],
  ['formatQuantity', '12000.50', '12,000.5'],
  ['formatQuantity', '0.000000000000000001', '0.000000000000000001'],
  ['formatPrice', '0.72', '72p'],
  ['formatPrice', '2.4308', '£2.4308'],
  ['formatPrice', '65000.5', '£65,000.50'],
  ['formatPrice', '0.0000126', '£0.0000126'],
];

test.each(CASES)('%s formats %s as %s', (method, value, expectedText) => {
  expect(getFormatter(false)[method](value)).toBe(expectedText);
});

test.each(CASES)('%s masks %s in privacy mode', (method, value) => {
  expect(getFormatter(true)[method](value)).toBe('••••');
});

test.each([
  [1.84, '+1.8%'],
  [-0.6, '−0.6%'],
  [-0.04, '0.0%'],
])('formatSignedPercent formats %d as %s', (percent, expectedText) => {
  expect(formatSignedPercent(percent)).toBe(expectedText);
});
