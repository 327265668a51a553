import Big from 'big.js';

import { MAX_BALANCE_PENCE } from '../limits';
import { parseMoneyInput } from '../money';
import type { CellError } from './cell';

/** `unknown` when no amount in the file shows it, or amounts disagree. */
export type DecimalSeparator = 'point' | 'comma' | 'unknown';

const MAX_CELL_LENGTH = 40;
// The usual spellings, which are read without big.js because they are the bulk.
const PLAIN_PATTERN = /^-?£?\d{1,9}(\.\d{1,2})?$/;
const GROUPED_PATTERN = /^-?£?[1-9]\d{0,2}(,\d{3}){1,2}(\.\d{1,2})?$/;
const FOREIGN_CURRENCY_PATTERN = /[$€¥₹]|\b(usd|eur)\b/i;
const NEGATIVE_PATTERN = /^\((.+)\)$|^-(.+)$|^(.+)-$/;
const ACCOUNTING_ZERO_PATTERN = /^£\s*-\s*$/;
const SCIENTIFIC_PATTERN = /^\d(\.\d+)?e[+-]?\d{1,2}$/;
const SUB_PENNY_PATTERN = /^(\d+|[1-9]\d{0,2}([, ]\d{3})+)\.\d{3,}$/;
// "1.234" is £1,234 or £1.23, depending on the file's decimal separator.
const SINGLE_POINT_GROUP_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const COMMA_DECIMAL_PATTERN =
  /^[1-9]\d{0,2}(\.\d{3})+,\d+$|^[1-9]\d{0,2}(\.\d{3}){2,}$|^\d+,\d{1,2}e/;
const POINT_EVIDENCE_PATTERN = /\d\.(\d{1,2}|\d{4,})\)?$|,\d{3}[.,]\d/;
const COMMA_EVIDENCE_PATTERN = /\d,\d{1,2}\)?( ?£)?$|\.\d{3}[.,]\d/;

/** Returns the few of `texts` that decide `detectDecimalSeparator`'s result. */
export function findSeparatorEvidence(texts: string[]): string[] {
  const distinctTexts = [...new Set(texts)];
  return [POINT_EVIDENCE_PATTERN, COMMA_EVIDENCE_PATTERN].flatMap(
    pattern => distinctTexts.find(text => pattern.test(text)) ?? [],
  );
}

export function detectDecimalSeparator(texts: string[]): DecimalSeparator {
  const hasPoint = texts.some(text => POINT_EVIDENCE_PATTERN.test(text));
  const hasComma = texts.some(text => COMMA_EVIDENCE_PATTERN.test(text));
  if (hasPoint === hasComma) {
    return 'unknown';
  }
  return hasPoint ? 'point' : 'comma';
}

function roundToPence(decimal: string): number | CellError {
  const pence = new Big(decimal).times(100).round();
  return pence.gt(MAX_BALANCE_PENCE) ? 'tooLarge' : pence.toNumber();
}

function parseMagnitude(
  text: string,
  separator: DecimalSeparator,
): number | CellError {
  const hasDecimalComma =
    COMMA_DECIMAL_PATTERN.test(text) ||
    (separator === 'comma' && !POINT_EVIDENCE_PATTERN.test(text));
  const digits = hasDecimalComma
    ? text.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'))
    : text;
  // One stray "12,50" must not turn a British "1,234" into £1.23.
  if (separator !== 'point' && SINGLE_POINT_GROUP_PATTERN.test(digits)) {
    return 'ambiguousSeparator';
  }
  // Formula results are saved with more decimal places than pence have.
  if (SCIENTIFIC_PATTERN.test(digits) || SUB_PENNY_PATTERN.test(digits)) {
    return roundToPence(digits.replace(/[, ]/g, ''));
  }
  const result = parseMoneyInput(digits);
  if (result.ok) {
    return result.pence;
  }
  return result.error === 'tooLarge' ? 'tooLarge' : 'notAmount';
}

/** Returns signed pence, or the reason why `text` is not an amount. */
export function parseAmountCell(
  text: string,
  separator: DecimalSeparator = 'point',
): number | CellError {
  if (
    PLAIN_PATTERN.test(text) ||
    (separator !== 'comma' && GROUPED_PATTERN.test(text))
  ) {
    // Adding 0 turns -0 into 0.
    return Math.round(Number(text.replace(/[£,]/g, '')) * 100) + 0;
  }
  if (text.length > MAX_CELL_LENGTH) {
    return 'notAmount';
  }
  if (ACCOUNTING_ZERO_PATTERN.test(text)) {
    return 0;
  }
  if (FOREIGN_CURRENCY_PATTERN.test(text) && /\d/.test(text)) {
    return 'foreignCurrency';
  }

  const signedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/£|gbp|^['+]/g, '')
    .replace(/[−–]/g, '-')
    .trim();
  const unsignedText = signedText.replace(NEGATIVE_PATTERN, '$1$2$3');
  const pence = parseMagnitude(unsignedText.trim(), separator);
  const isNegative = unsignedText !== signedText;
  return typeof pence === 'number' && isNegative ? 0 - pence : pence;
}

/** True if `text` is meant as an amount, even one that cannot be imported. */
export function isAmountLike(text: string): boolean {
  return text !== '' && parseAmountCell(text) !== 'notAmount';
}
