import { detectDateOrder, parseDateCell } from './dateCell';

const OPTIONS = {
  order: 'dayFirst',
  today: '2027-01-11',
  allowsNumbers: true,
} as const;

const toCells = (texts: string[]) =>
  texts.map((text, rowIndex) => ({ text, rowIndex, columnIndex: 0 }));

test.each([
  '2025-09-03',
  '2025/9/3',
  '2025-09-03T23:30:00Z',
  '03/09/2025',
  '3/9/25',
  '03.09.2025',
  '03-09-2025 14:05',
  '3 Sep 2025',
  '03-SEP-25',
  '3rd Sept 2025',
  '3rd of September 2025',
  'Wednesday, 3 September 2025',
  'September 3, 2025',
  '03Sep2025',
  '20250903',
  '45903',
])('parseDateCell reads %s as 3 September 2025', text => {
  expect(parseDateCell(text, OPTIONS)).toBe('2025-09-03');
});

test.each(['Feb-24', 'February 2024', 'Feb ’24', '2024-02', '02/2024'])(
  'parseDateCell reads the month %s as its last day',
  text => {
    expect(parseDateCell(text, OPTIONS)).toBe('2024-02-29');
  },
);

test('parseDateCell reads the current month as today', () => {
  expect(parseDateCell('Jan 2027', OPTIONS)).toBe('2027-01-11');
});

test('parseDateCell reads the year 99 as 1999', () => {
  expect(parseDateCell('31/12/99', OPTIONS)).toBe('1999-12-31');
});

test.each([
  '31/02/2025',
  '26-Oct',
  '10/26',
  '2024',
  '2024.10',
  '2010/11',
  'Total',
])('parseDateCell rejects %s', text => {
  expect(parseDateCell(text, OPTIONS)).toBeNull();
});

test('parseDateCell rejects a serial number without a date heading', () => {
  expect(
    parseDateCell('45903', { ...OPTIONS, allowsNumbers: false }),
  ).toBeNull();
});

test.each([
  [['01/02/2025', '13/02/2025'], 'dayFirst'],
  [['01/02/2025', '02/13/2025'], 'monthFirst'],
  [['01/02/2025', '01/03/2025'], 'ambiguous'],
  [['2025-02-01', '1 Mar 2025'], 'dayFirst'],
])('detectDateOrder(%j) is %s', (texts, expectedOrder) => {
  expect(detectDateOrder(toCells(texts))).toBe(expectedOrder);
});
