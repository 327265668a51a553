import { type Category, type Holding, isLiability } from '../holding';
import { CATEGORY_RULES } from '../holdingRules';
import { toLabelKey } from './labels';
import { isMostlyNegative, type Reading } from './readings';

// "Lisa" at the start of a name is a person.
const ISA_PATTERN = /\bj?isas?\b|\blisa$/;
const LIFETIME_ISA_PATTERN = /\blisa$|\blifetime\b/;
const SIPP_PATTERN = /\bsipps?\b/;

// The first match wins: a "Car loan" is a loan and a "House deposit" is cash.
const CATEGORY_PATTERNS: Array<[Category, RegExp]> = [
  ['pension', /\b(pensions?|sipps?|avcs?|workplace)\b/],
  ['isa_fund', ISA_PATTERN],
  [
    'cash',
    /\b(savers?|savings?|deposit|emergency|rainy|premium bonds?|(car|house|home|holiday|wedding) fund)\b/,
  ],
  ['mortgage', /\b(mortgages?|home loan)\b/],
  ['loan', /\b(loans?|debts?|overdraft|finance|pcp|klarna|i owe)\b/],
  [
    'credit_card',
    /\b(credit(?! union)|cards?|amex|american express|visa|mastercard|barclaycard|mbna|cc)\b/,
  ],
  ['cash', /\b(cash|current)\b/],
  // Stocks and crypto need a ticker and a quantity, which a file does not have.
  [
    'isa_fund',
    /\b(funds?|etfs?|tracker|index|gia|vanguard|invest\w*|portfolio)\b/,
  ],
  ['isa_fund', /\b(stocks?|shares?|equities|rsus?|saye|sharesave|trading)\b/],
  [
    'isa_fund',
    /\b(crypto\w*|bitcoin|btc|ethereum|eth|solana|coinbase|kraken)\b/,
  ],
  [
    'property',
    /\b(house|home|flat|propert(y|ies)|apartment|cottage|land|buy[ -]to[ -]let|btl)\b/,
  ],
  [
    'vehicle',
    /\b(cars?|van|vehicles?|motorbike|motorcycle|caravan|campervan|boat)\b/,
  ],
];

/** Guesses from the words in `name`. Negative values always suggest a debt. */
export function suggestCategory(name: string, readings: Reading[]): Category {
  const key = toLabelKey(name);
  const categories = CATEGORY_PATTERNS.filter(([, pattern]) =>
    pattern.test(key),
  ).map(([category]) => category);
  return isMostlyNegative(readings)
    ? (categories.find(isLiability) ?? 'loan')
    : (categories[0] ?? 'cash');
}

/** A holding is an ISA only if `name` says so: "Bitcoin" is a fund, not an ISA. */
export function suggestWrapper(
  name: string,
  category: Category,
): Pick<Holding, 'wrapper' | 'isaType'> {
  const key = toLabelKey(name);
  const { wrappers } = CATEGORY_RULES[category];
  if (wrappers.includes('sipp') && SIPP_PATTERN.test(key)) {
    return { wrapper: 'sipp', isaType: null };
  }
  if (category === 'pension') {
    return { wrapper: 'workplace', isaType: null };
  }
  if (wrappers.includes('isa') && ISA_PATTERN.test(key)) {
    const isaType = LIFETIME_ISA_PATTERN.test(key) ? 'lifetime' : 'standard';
    return { wrapper: 'isa', isaType };
  }
  return { wrapper: 'none', isaType: null };
}
