import { MAX_NAME_LENGTH } from '../limits';

/** The export's heading for a holding that only past snapshots still have. */
export const DELETED_HOLDING_NAME = 'Deleted holding';
/** Written in place of an amount on the date that a holding ends. */
export const CLOSED_MARKER = 'closed';

const DATE_HEADING_PATTERN =
  /^((\w+ )?dates?|months?|period|day|when|as (at|of))( end(ing)?)?( \(\D*\))?$/;
const NAME_HEADING_PATTERN =
  /^((accounts?|holdings?|assets?|items?|funds?|investments?|pots?)( names?)?|names?)$/;
const BALANCE_HEADING_PATTERN =
  /^((closing|current|market|end|total) )?(balances?|values?|valuations?|worth)$/;
const AMOUNT_HEADING_PATTERN = /^(amounts?|totals?|gbp|£)$/;
const NOTE_HEADING_PATTERN =
  /^(notes?|comments?|remarks?|memo|descriptions?|details?|type|category|currency)$/;
const TOTAL_PATTERN =
  /^((grand|sub)[ -]?)?totals?\b|\b(sub-?)?totals?$|^net[ -]?(worth|assets|wealth)\b|\bnet[ -]?worth$|^(nw|net|sum|assets|liabilities)$/;
const STATISTIC_PATTERN =
  /^((monthly|annual|yearly|net|[%£]) )?(change|difference|diff|growth|gain|increase|average)( ?(%|\(%\)))?$|^(year|age|target|goal|#|no|id)$/;
const UNIT_SUFFIX_PATTERN = / \((£|gbp)\)$| (£|gbp)$|[.:]$/;
const NUMBER_SUFFIX_PATTERN = / \(\d+\)$/;
// eslint-disable-next-line no-control-regex -- control characters are the target
const SPACING_PATTERN = /[\s\u0000-\u001f\u007f\u200b]+/g;

/** Returns `text` as a holding name: on one line, with composed accents. */
export function normaliseName(text: string): string {
  return text.replace(SPACING_PATTERN, ' ').trim().normalize('NFC');
}

/** Equal for labels that differ only in case, spacing, quotes or a unit. */
export function toLabelKey(text: string): string {
  return normaliseName(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(UNIT_SUFFIX_PATTERN, '');
}

function toHeadingKey(text: string): string {
  return toLabelKey(text.replace(/_/g, ' '));
}

export function isDateHeading(text: string): boolean {
  return DATE_HEADING_PATTERN.test(toHeadingKey(text));
}

export function isNameHeading(text: string): boolean {
  return NAME_HEADING_PATTERN.test(toHeadingKey(text));
}

export function isBalanceHeading(text: string): boolean {
  return BALANCE_HEADING_PATTERN.test(toHeadingKey(text));
}

export function isAmountHeading(text: string): boolean {
  return AMOUNT_HEADING_PATTERN.test(toHeadingKey(text));
}

export function isNoteHeading(text: string): boolean {
  return NOTE_HEADING_PATTERN.test(toHeadingKey(text));
}

/** True for totals, changes and notes: rows and columns that are no holding. */
export function isSummaryLabel(text: string): boolean {
  const key = toHeadingKey(text);
  return (
    !NUMBER_SUFFIX_PATTERN.test(key) &&
    (TOTAL_PATTERN.test(key) ||
      STATISTIC_PATTERN.test(key) ||
      NOTE_HEADING_PATTERN.test(key))
  );
}

function appendNumber(name: string, number: number): string {
  const suffix = ` (${number})`;
  return name.slice(0, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
}

/**
 * Returns a function that makes each name distinct from those passed before it:
 * "ISA", then "ISA (2)". A name that `isReserved` is always numbered.
 */
export function createLabelGenerator(
  isReserved: (name: string) => boolean = () => false,
): (name: string) => string {
  const usedKeys = new Set<string>();
  return name => {
    let label = isReserved(name) ? appendNumber(name, 1) : name;
    for (let number = 2; usedKeys.has(toLabelKey(label)); number += 1) {
      label = appendNumber(name, number);
    }
    usedKeys.add(toLabelKey(label));
    return label;
  };
}
