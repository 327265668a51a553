import {
  createPriceSchema,
  quantitySchema,
  tickerSchema,
} from './priceInputSchemas';

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

test('tickerSchema trims and upper-cases', () => {
  expect(tickerSchema.parse(' bt.a ')).toBe('BT.A');
});

test.each([
  [' ', 'Enter a ticker'],
  ['..', 'Enter a ticker like VOD or BT.A'],
  ['Legal & General', 'Enter a ticker like VOD or BT.A'],
  ['A'.repeat(21), 'Use 20 characters or fewer'],
])('tickerSchema rejects %p', (text, expectedMessage) => {
  expect(getErrorMessage(tickerSchema, text)).toBe(expectedMessage);
});

test.each([
  ['12,000', '12000'],
  [' 1 234.50 ', '1234.5'],
  ['.5', '0.5'],
  ['12,5', '12.5'],
  ['0,00125', '0.00125'],
  ['0.000000000000000001', '0.000000000000000001'],
])('quantitySchema parses %p as %p', (text, expectedQuantity) => {
  expect(quantitySchema.parse(text)).toBe(expectedQuantity);
});

test.each([
  ['', 'Enter a quantity'],
  ['0', 'Enter more than 0'],
  ['-3', 'Enter more than 0'],
  ['1e3', 'Enter a number, like 12.5'],
  ['1,2345', 'Enter a number, like 12.5'],
  ['0.0000000000000000001', 'Use up to 18 decimal places'],
  ['9'.repeat(41), 'That number is too long'],
])('quantitySchema rejects %p', (text, expectedMessage) => {
  expect(getErrorMessage(quantitySchema, text)).toBe(expectedMessage);
});

test.each([
  ['243.08', 'pence', '2.4308'],
  ['243.08', 'pounds', '243.08'],
  ['243.08p', 'pounds', '2.4308'],
  ['£2.4308', 'pence', '2.4308'],
  ['0.0000126', 'pounds', '0.0000126'],
])('price %p in %s is £%s', (text, unit, expectedPriceGbp) => {
  expect(createPriceSchema(unit).parse(text)).toBe(expectedPriceGbp);
});

test.each([
  ['', 'Enter a price'],
  ['0p', 'Enter more than 0'],
  ['£2.43p', 'Use £ or p, not both'],
  ['$12', 'Enter a number, like 12.5'],
  ['1,000,000,001', 'Enter £1bn or less'],
])('price %p is rejected', (text, expectedMessage) => {
  expect(getErrorMessage(createPriceSchema('pounds'), text)).toBe(
    expectedMessage,
  );
});
