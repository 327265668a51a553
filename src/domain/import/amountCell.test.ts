import { detectDecimalSeparator, parseAmountCell } from './amountCell';

test.each([
  ['1234.5', 123450],
  ['0', 0],
  ['-0.00', 0],
  ['£1,234.50', 123450],
  ['GBP 1,234', 123400],
  ['1\u00a0234,50', 123450],
  ['1.234,50', 123450],
  ['1.234.567', 123456700],
  ['12k', 1200000],
  ['１２３', 12300],
  ['4.6180E+04', 4618000],
  ['1234.5649999', 123456],
  ['£ -', 0],
  ['-£1,200.00', -120000],
  ['£-1,200', -120000],
  ['−1200', -120000],
  ['(£1,200)', -120000],
  ['1200-', -120000],
])('parseAmountCell reads %s as %d pence', (text, expectedPence) => {
  expect(parseAmountCell(text, 'unknown')).toBe(expectedPence);
});

test.each([
  ['n/a', 'notAmount'],
  ['#REF!', 'notAmount'],
  ['-', 'notAmount'],
  ['5%', 'notAmount'],
  ['about 500', 'notAmount'],
  ['1,23,456', 'notAmount'],
  ['--5', 'notAmount'],
  ['$500', 'foreignCurrency'],
  ['500 EUR', 'foreignCurrency'],
  ['1000000000.01', 'tooLarge'],
  ['1E+12', 'tooLarge'],
  ['1.234', 'ambiguousSeparator'],
])('parseAmountCell rejects %s as %s', (text, expectedError) => {
  expect(parseAmountCell(text, 'unknown')).toBe(expectedError);
});

test('a point separates thousands in a file with decimal commas', () => {
  expect(parseAmountCell('14.000', 'comma')).toBe(1400000);
});

test('a point stays decimal when two digits follow it', () => {
  expect(parseAmountCell('£14.50', 'comma')).toBe(1450);
});

test('1,234 is ambiguous in a file with decimal commas', () => {
  expect(parseAmountCell('1,234', 'comma')).toBe('ambiguousSeparator');
});

test.each([
  [['£1,200.50', '300'], 'point'],
  [['1.200,50', '300'], 'comma'],
  [['1,200', '1.200'], 'unknown'],
  [['12.50', '12,50'], 'unknown'],
])('detectDecimalSeparator(%j) is %s', (texts, expectedSeparator) => {
  expect(detectDecimalSeparator(texts)).toBe(expectedSeparator);
});
