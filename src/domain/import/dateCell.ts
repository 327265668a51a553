import dayjs from 'dayjs';

import {
  addDays,
  type CalendarDate,
  getMonthEnd,
  isCalendarDate,
} from '../calendarDate';
import { MIN_ENTRY_DATE } from '../ledger/ledgerValidation';
import type { Cell } from './cell';
import { ImportRefusal, REFUSAL_MESSAGES } from './refusal';

export type DateOrder = 'dayFirst' | 'monthFirst';

interface ParsedDate {
  /** The month's last day when `hasDay` is false. */
  date: CalendarDate;
  hasDay: boolean;
}

const MAX_CELL_LENGTH = 60;
const SPREADSHEET_EPOCH = '1899-12-30';
const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  dayjs(new Date(2000, monthIndex, 15))
    .format('MMMM')
    .toLowerCase(),
);

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN = /[t ]\d{1,2}:\d{2}.*$/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)( of)?\b/;
const SEPARATOR_PATTERN = /[\s/.,'’–-]+/;
const AMOUNT_PATTERN = /£|^[-(]?[\d,]*\.?\d*\)?$/;
const TAX_YEAR_PATTERN = /^\d\d(\d\d)\/(\d\d)$/;
const SERIAL_PATTERN = /^[3-6]\d{4}(\.\d+)?$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

function splitDate(text: string): string[] {
  if (text.length > MAX_CELL_LENGTH || AMOUNT_PATTERN.test(text)) {
    return [];
  }
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(/(\d)(?=[a-z])|([a-z])(?=\d)/g, '$1$2 ')
    .split(SEPARATOR_PATTERN)
    .filter(part => part !== '');
}

/** Returns 1 to 12 for a month's name or abbreviation, otherwise 0. */
function findMonthNumber(part: string): number {
  return part.length < 3
    ? 0
    : MONTH_NAMES.findIndex(name => name.startsWith(part)) + 1;
}

function buildDate(
  year: string,
  month: string,
  day: string | null,
): ParsedDate | null {
  const century = year < MIN_ENTRY_DATE.slice(2, 4) ? '20' : '19';
  const date = [
    year.length === 2 ? century + year : year,
    String(findMonthNumber(month) || month).padStart(2, '0'),
    (day ?? '1').padStart(2, '0'),
  ].join('-');
  if (date < MIN_ENTRY_DATE || !isCalendarDate(date)) {
    return null;
  }
  return day === null
    ? { date: getMonthEnd(date), hasDay: false }
    : { date, hasDay: true };
}

function isFullYear(part: string): boolean {
  return /^\d{4}$/.test(part);
}

/** "2010/11" is more likely a tax year than November 2010. */
function isTaxYear(text: string): boolean {
  const [, startYear, endYear] = TAX_YEAR_PATTERN.exec(text) ?? [];
  return Number(endYear) - Number(startYear) === 1;
}

function parseMonth(first: string, second: string): ParsedDate | null {
  if (isFullYear(first)) {
    return buildDate(first, second, null);
  }
  return isFullYear(second) || findMonthNumber(first) > 0
    ? buildDate(second, first, null)
    : null;
}

function parseWrittenDate(text: string, order: DateOrder): ParsedDate | null {
  const [first, second, third, ...otherParts] = splitDate(text);
  if (first === undefined || second === undefined || otherParts.length > 0) {
    return null;
  }
  if (third === undefined) {
    return isTaxYear(text) ? null : parseMonth(first, second);
  }
  if (isFullYear(first)) {
    return buildDate(first, second, third);
  }
  const isMonthFirst =
    findMonthNumber(first) > 0 ||
    (order === 'monthFirst' && findMonthNumber(second) === 0);
  return isMonthFirst
    ? buildDate(third, first, second)
    : buildDate(third, second, first);
}

/** Reads 20260131, and 46053 as a spreadsheet stores that day. */
function parseNumericDate(text: string): ParsedDate | null {
  if (SERIAL_PATTERN.test(text)) {
    const date = addDays(SPREADSHEET_EPOCH, Math.floor(Number(text)));
    return { date, hasDay: true };
  }
  const [, year, month, day] = COMPACT_PATTERN.exec(text) ?? [];
  return year && month && day ? buildDate(year, month, day) : null;
}

interface DateCellOptions {
  order: DateOrder;
  today: CalendarDate;
  /** Plain numbers are dates only under a heading such as "Date". */
  allowsNumbers: boolean;
}

/** A month without a day is its last day, or `today` in the current month. */
export function parseDateCell(
  text: string,
  { order, today, allowsNumbers }: DateCellOptions,
): CalendarDate | null {
  const parsed =
    parseWrittenDate(text, order) ??
    (allowsNumbers ? parseNumericDate(text) : null);
  if (parsed === null) {
    return null;
  }
  const isCurrentMonth =
    !parsed.hasDay && parsed.date.startsWith(today.slice(0, 7));
  return isCurrentMonth ? today : parsed.date;
}

export function isDateLike(text: string, allowsNumbers = false): boolean {
  return (
    parseWrittenDate(text, 'dayFirst') !== null ||
    parseWrittenDate(text, 'monthFirst') !== null ||
    (allowsNumbers && parseNumericDate(text) !== null)
  );
}

/**
 * Returns the order that `cells` prove, `ambiguous` if both orders are valid
 * and give different dates, or `dayFirst` if the order makes no difference.
 */
export function detectDateOrder(cells: Cell[]): DateOrder | 'ambiguous' {
  let dayFirstCell: Cell | undefined;
  let monthFirstCell: Cell | undefined;
  let isAmbiguous = false;
  for (const cell of cells.filter(({ text }) => /^\d\d?\D+\d/.test(text))) {
    const dayFirstDate = parseWrittenDate(cell.text, 'dayFirst')?.date;
    const monthFirstDate = parseWrittenDate(cell.text, 'monthFirst')?.date;
    if (dayFirstDate && monthFirstDate) {
      isAmbiguous ||= dayFirstDate !== monthFirstDate;
    } else if (dayFirstDate) {
      dayFirstCell ??= cell;
    } else if (monthFirstDate) {
      monthFirstCell ??= cell;
    }
  }

  if (dayFirstCell && monthFirstCell) {
    throw new ImportRefusal(
      REFUSAL_MESSAGES.mixedDateOrder(dayFirstCell, monthFirstCell),
    );
  }
  if (monthFirstCell) {
    return 'monthFirst';
  }
  return isAmbiguous && !dayFirstCell ? 'ambiguous' : 'dayFirst';
}
