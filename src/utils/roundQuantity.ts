import Big from 'big.js';

const SIGNIFICANT_DIGIT_COUNT = 4;

/** Shortens the fraction of `quantity` for a list row. Whole units are kept. */
export function roundQuantity(quantity: string): string {
  const exactQuantity = new Big(quantity);
  const integerDigitCount = exactQuantity.e + 1;
  return exactQuantity
    .prec(Math.max(integerDigitCount, SIGNIFICANT_DIGIT_COUNT))
    .toFixed();
}
