import { roundQuantity } from './roundQuantity';

test.each([
  ['12345.6', '12346'],
  ['102.40105', '102.4'],
  ['0.000123456', '0.0001235'],
])('roundQuantity of %s is %s', (quantity, expectedQuantity) => {
  expect(roundQuantity(quantity)).toBe(expectedQuantity);
});
