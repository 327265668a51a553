import type { RowContentProps } from '../../components/ListRow/RowContent';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Entry, PaymentSource } from '../../domain/entry';
import { getUnsignedQuantity } from '../../domain/entryForms';
import type { Formatter } from '../../domain/formatter';
import { isValueStatement } from '../../domain/ledger/ledger';
import { formatRecentDate } from '../../utils/formatDate';
import { roundQuantity } from '../../utils/roundQuantity';

const MAX_NOTE_PREVIEW_LENGTH = 60;

const SOURCE_LABELS: Partial<Record<PaymentSource, string>> = {
  bank: 'With tax relief',
  salary: 'Salary',
  employer: 'Employer',
};

function truncateNote(note: string): string {
  const characters = [...note];
  return characters.length > MAX_NOTE_PREVIEW_LENGTH
    ? `${characters.slice(0, MAX_NOTE_PREVIEW_LENGTH).join('').trimEnd()}…`
    : note;
}

function describeQuantity(
  entry: Entry,
  formatter: Formatter,
): string | undefined {
  const quantity = getUnsignedQuantity(entry);
  if (quantity === '' || quantity === '0') {
    return undefined;
  }
  const isSingular = quantity === '1' && !formatter.isMasked;
  return `${formatter.formatQuantity(roundQuantity(quantity))} ${isSingular ? 'unit' : 'units'}`;
}

function describeAmount(entry: Entry, formatter: Formatter): string {
  const { amountPence, changePence } = entry;
  return isValueStatement(entry) || changePence === 0
    ? formatter.formatExact(amountPence)
    : formatter.formatSignedExact(Math.sign(changePence) * amountPence);
}

export function describeEntry(
  entry: Entry,
  formatter: Formatter,
  today: CalendarDate,
): Pick<RowContentProps, 'subtitle' | 'value' | 'valueCaption' | 'valueColor'> {
  const details = [
    formatRecentDate(entry.date, today),
    entry.paymentSource && SOURCE_LABELS[entry.paymentSource],
    entry.isAllowanceOnly && 'Allowance only',
    entry.note && truncateNote(entry.note),
  ];
  const isGain = entry.type === 'contribution' && !entry.isAllowanceOnly;

  return {
    subtitle: details.filter(Boolean).join(' · '),
    value: describeAmount(entry, formatter),
    valueCaption: describeQuantity(entry, formatter),
    valueColor: isGain ? 'positive' : 'textPrimary',
  };
}
