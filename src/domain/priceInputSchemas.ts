import Big from 'big.js';
import { z } from 'zod';

import { MAX_BALANCE_PENCE, MAX_QUANTITY_DECIMAL_PLACES } from './limits';
import { normaliseDecimal } from './money';

export const PRICE_UNITS = ['pounds', 'pence'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

const MAX_TICKER_LENGTH = 20;
const MAX_DECIMAL_INPUT_LENGTH = 40;
const TICKER_PATTERN = /^[A-Z0-9][A-Z0-9./:-]*$/;
// After a leading zero a comma cannot be a thousands separator.
const COMMA_FRACTION_PATTERN = /^0,(\d+)$/;
const PRICE_PATTERN = /^(£?)\s*(.*?)\s*(p?)$/is;

export const tickerSchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1, { message: 'Enter a ticker', abort: true })
  .max(MAX_TICKER_LENGTH, `Use ${MAX_TICKER_LENGTH} characters or fewer`)
  .regex(TICKER_PATTERN, 'Enter a ticker like VOD or BT.A');

/** Parses text to a decimal string > 0, without grouping or an exponent. */
function createPositiveDecimalSchema(
  emptyMessage: string,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const reject = (message: string): never => {
      context.addIssue(message);
      return z.NEVER;
    };
    const input = text.trim().replace(COMMA_FRACTION_PATTERN, '0.$1');
    if (input === '') {
      return reject(emptyMessage);
    }
    if (input.length > MAX_DECIMAL_INPUT_LENGTH) {
      return reject('That number is too long');
    }
    const isNegative = /^[-−]/.test(input);
    const decimal = normaliseDecimal(isNegative ? input.slice(1) : input);
    if (decimal === null) {
      return reject('Enter a number, like 12.5');
    }
    const value = new Big(decimal);
    if (isNegative || value.eq(0)) {
      return reject('Enter more than 0');
    }
    if (!value.round(MAX_QUANTITY_DECIMAL_PLACES).eq(value)) {
      return reject(`Use up to ${MAX_QUANTITY_DECIMAL_PLACES} decimal places`);
    }
    return value.toFixed();
  });
}

export const quantitySchema = createPositiveDecimalSchema('Enter a quantity');

const priceNumberSchema = createPositiveDecimalSchema('Enter a price');

/**
 * Parses a typed unit price to a decimal string in pounds. A `£` prefix or a
 * `p` suffix in the text overrides `defaultUnit`.
 */
export function createPriceSchema(
  defaultUnit: PriceUnit,
): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const [, poundSign, digits = '', penceSign] =
      PRICE_PATTERN.exec(text.trim()) ?? [];
    if (poundSign && penceSign) {
      context.addIssue('Use £ or p, not both');
      return z.NEVER;
    }
    const { data: price, error } = priceNumberSchema.safeParse(digits);
    if (error) {
      error.issues.forEach(issue => context.addIssue(issue.message));
      return z.NEVER;
    }
    const isPence = penceSign || (!poundSign && defaultUnit === 'pence');
    const priceGbp = new Big(price).times(isPence ? '0.01' : 1);
    if (priceGbp.times(100).gt(MAX_BALANCE_PENCE)) {
      context.addIssue('Enter £1bn or less');
      return z.NEVER;
    }
    return priceGbp.toFixed();
  });
}
