import Big from 'big.js';

export const MASK = '••••';
const MINUS_SIGN = '−';

/** Every method returns `MASK` in privacy mode. */
export interface Formatter {
  isMasked: boolean;
  /** Whole pounds, for headlines and lists: `£1,235`. */
  formatPounds(pence: number): string;
  /** Whole pounds with a sign: `+£1,235`. */
  formatSignedPounds(pence: number): string;
  /** Pence where there are any, for entries and forms: `£1,234.50`. */
  formatExact(pence: number): string;
  formatSignedExact(pence: number): string;
  /** For tables and chart labels: `£950`, `£9.5k`, `£296k`, `£1.25m`. */
  formatCompact(pence: number): string;
  formatQuantity(quantity: string): string;
  /** Pence from 1p to under £1, otherwise pounds: `72p`, `£2.4308`. */
  formatPrice(priceGbp: string): string;
}

export function groupThousands(decimal: string): string {
  const [integerPart = '', fractionPart] = decimal.split('.');
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart === undefined ? grouped : `${grouped}.${fractionPart}`;
}

function formatWholeMagnitude(absolutePence: number): string {
  return groupThousands(String(Math.round(absolutePence / 100)));
}

function formatExactMagnitude(absolutePence: number): string {
  const pence = Math.round(absolutePence);
  return groupThousands((pence / 100).toFixed(pence % 100 === 0 ? 0 : 2));
}

const COMPACT_UNITS = [
  { pounds: 1e12, suffix: 'tn' },
  { pounds: 1e9, suffix: 'bn' },
  { pounds: 1e6, suffix: 'm' },
  { pounds: 1e3, suffix: 'k' },
];

function formatCompactMagnitude(absolutePence: number): string {
  // Rounding first makes £999,999 "1m" instead of "1000k".
  const pounds = Number(Math.round(absolutePence / 100).toPrecision(3));
  const unit = COMPACT_UNITS.find(candidate => pounds >= candidate.pounds);
  return unit ? `${pounds / unit.pounds}${unit.suffix}` : String(pounds);
}

function formatMoney(
  pence: number,
  formatMagnitude: (absolutePence: number) => string,
  positiveSign = '',
): string {
  const magnitude = formatMagnitude(Math.abs(pence));
  if (magnitude === '0') {
    return '£0';
  }
  return `${pence < 0 ? MINUS_SIGN : positiveSign}£${magnitude}`;
}

function formatQuantity(quantity: string): string {
  return groupThousands(new Big(quantity).toFixed()).replace('-', MINUS_SIGN);
}

function formatPrice(priceGbp: string): string {
  const price = new Big(priceGbp);
  if (price.gte('0.01') && price.lt(1)) {
    return `${price.times(100).round(4).toFixed()}p`;
  }
  const rounded = price.lt(1) ? price.prec(4) : price.round(4);
  const isWholePence = rounded.round(2).eq(rounded);
  return `£${groupThousands(rounded.toFixed(isWholePence ? 2 : undefined))}`;
}

const VISIBLE_FORMATTER: Formatter = {
  isMasked: false,
  formatPounds: pence => formatMoney(pence, formatWholeMagnitude),
  formatSignedPounds: pence => formatMoney(pence, formatWholeMagnitude, '+'),
  formatExact: pence => formatMoney(pence, formatExactMagnitude),
  formatSignedExact: pence => formatMoney(pence, formatExactMagnitude, '+'),
  formatCompact: pence => formatMoney(pence, formatCompactMagnitude),
  formatQuantity,
  formatPrice,
};

const getMask = (): string => MASK;

const MASKED_FORMATTER: Formatter = {
  isMasked: true,
  formatPounds: getMask,
  formatSignedPounds: getMask,
  formatExact: getMask,
  formatSignedExact: getMask,
  formatCompact: getMask,
  formatQuantity: getMask,
  formatPrice: getMask,
};

export function getFormatter(isPrivacyMode: boolean): Formatter {
  return isPrivacyMode ? MASKED_FORMATTER : VISIBLE_FORMATTER;
}

/** Returns the initial text of a `MoneyField`, which masks it itself. */
export function formatMoneyInput(pence: number): string {
  return formatMoney(pence, formatExactMagnitude);
}

/** One decimal place with a sign: `+1.8%`. Percentages are never masked. */
export function formatSignedPercent(percent: number): string {
  const magnitude = groupThousands(Math.abs(percent).toFixed(1));
  if (magnitude === '0.0') {
    return '0.0%';
  }
  return `${percent < 0 ? MINUS_SIGN : '+'}${magnitude}%`;
}

/** Formats a rate as it was entered: `5%`, `−1.5%`. */
export function formatRate(ratePct: number): string {
  return `${String(ratePct).replace('-', MINUS_SIGN)}%`;
}
