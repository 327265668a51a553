import Big from 'big.js';

import { MAX_BALANCE_PENCE } from './limits';

export type MoneyInputError =
  'empty' | 'malformed' | 'negative' | 'tooManyDecimalPlaces' | 'tooLarge';

export type MoneyInputResult =
  { ok: true; pence: number } | { ok: false; error: MoneyInputError };

const MAX_INPUT_LENGTH = 40;
const SUFFIX_MULTIPLIERS: Record<string, number> = { k: 1_000, m: 1_000_000 };

const AMOUNT_PATTERN = /^£?\s*([\d.,\s]+?)\s*([km]?)$/;
const NEGATIVE_PATTERN = /^£?\s*[-−(]\s*£?\s*[\d.]/;
const PLAIN_DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_DECIMAL_PATTERN = /^[1-9]\d{0,2}((,\d{3})+|(\s\d{3})+)(\.\d*)?$/;
// At most two digits follow a decimal comma, because "1,234" is £1,234.
const COMMA_DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(\s\d{3})+),\d{1,2}$/;

/** Returns `digits` with a decimal point and no grouping, or null. */
export function normaliseDecimal(digits: string): string | null {
  if (PLAIN_DECIMAL_PATTERN.test(digits)) {
    return digits;
  }
  if (GROUPED_DECIMAL_PATTERN.test(digits)) {
    return digits.replace(/[,\s]/g, '');
  }
  if (COMMA_DECIMAL_PATTERN.test(digits)) {
    return digits.replace(/\s/g, '').replace(',', '.');
  }
  return null;
}

/** Accepts `1234.5`, `£1,234.50`, `1 234.50`, `12k`, `1.2m` and `12,34`. */
export function parseMoneyInput(text: string): MoneyInputResult {
  const input = text.trim().toLowerCase();
  if (input === '' || input === '£') {
    return { ok: false, error: 'empty' };
  }
  if (input.length > MAX_INPUT_LENGTH) {
    return { ok: false, error: 'malformed' };
  }
  if (NEGATIVE_PATTERN.test(input)) {
    return { ok: false, error: 'negative' };
  }

  const [, digits = '', suffix = ''] = AMOUNT_PATTERN.exec(input) ?? [];
  const decimal = normaliseDecimal(digits);
  if (decimal === null) {
    return { ok: false, error: 'malformed' };
  }

  const pence = new Big(decimal)
    .times(SUFFIX_MULTIPLIERS[suffix] ?? 1)
    .times(100);
  // "1.230" is refused although it is whole pence: it may mean £1,230.
  const hasThirdDecimalPlace = suffix === '' && /\.\d{3}/.test(decimal);
  if (hasThirdDecimalPlace || !pence.round().eq(pence)) {
    return { ok: false, error: 'tooManyDecimalPlaces' };
  }
  if (pence.gt(MAX_BALANCE_PENCE)) {
    return { ok: false, error: 'tooLarge' };
  }
  return { ok: true, pence: pence.toNumber() };
}

/** Rounds half a penny up. Both arguments are decimal strings. */
export function calculateMarketValuePence(
  quantity: string,
  priceGbp: string,
): number {
  return new Big(quantity).times(priceGbp).times(100).round().toNumber();
}

export function roundDownToPound(pence: number): number {
  return Math.floor(pence / 100) * 100;
}

export function roundUpToPound(pence: number): number {
  return Math.ceil(pence / 100) * 100;
}

/**
 * Divides by the absolute start value, so -£1,000 to -£500 is +50%. Returns
 * null when `startPence` is 0.
 */
export function calculateChangePct(
  startPence: number,
  endPence: number,
): number | null {
  return startPence === 0
    ? null
    : ((endPence - startPence) / Math.abs(startPence)) * 100;
}
