import type { Entry } from '../entry';
import type { Goal } from '../goal';
import { isLiability } from '../holding';
import type { RecurringContribution } from '../recurringContribution';
import type { ValuedHolding } from '../valuedHolding';
import {
  type CsvColumn,
  toCsvBoolean,
  toCsvPounds,
  toCsvText,
} from './csvFormat';

type NamesById = Map<string, string>;

export const GOAL_COLUMNS: CsvColumn<Goal>[] = [
  ['Goal ID', goal => toCsvText(goal.id)],
  ['Name', goal => toCsvText(goal.name)],
  ['Type', goal => goal.type],
  ['Target', goal => toCsvPounds(goal.targetPence)],
  ['Target date', goal => goal.targetDate],
  ['Annual spending', goal => toCsvPounds(goal.annualSpendPence)],
  ['Chosen monthly amount', goal => toCsvPounds(goal.chosenMonthlyPence)],
  ['Growth rate %', goal => goal.growthRatePct],
  ['Created at', goal => goal.createdAt],
];

export function getHoldingColumns(
  goalNames: NamesById,
): CsvColumn<ValuedHolding>[] {
  return [
    ['Holding ID', holding => toCsvText(holding.id)],
    ['Name', holding => toCsvText(holding.name)],
    ['Category', holding => holding.category],
    ['Is debt', holding => toCsvBoolean(isLiability(holding.category))],
    ['Value', holding => toCsvPounds(holding.valuePence)],
    ['Wrapper', holding => holding.wrapper],
    ['ISA type', holding => holding.isaType],
    ['Ticker', holding => toCsvText(holding.ticker)],
    ['Quantity', holding => holding.quantity],
    ['Price', holding => holding.price?.priceGbp],
    ['Price as of', holding => holding.price?.asOf],
    ['Goal', holding => toCsvText(goalNames.get(holding.goalId))],
    ['Goal ID', holding => toCsvText(holding.goalId)],
    ['Counts toward goal', holding => toCsvBoolean(holding.countsTowardGoal)],
    ['Created at', holding => holding.createdAt],
    ['Closed at', holding => holding.archivedAt],
  ];
}

/** A row of the entries file: an entry, or a recurring contribution. */
export type EntryRow = Partial<Omit<Entry, 'type'> & RecurringContribution> & {
  holdingId: string;
  type: Entry['type'] | 'recurring';
  monthlyPence?: number;
};

/** Leaves `amountPence` empty, so that a sum of it counts only real entries. */
export function toRecurringRow({
  amountPence,
  ...recurringContribution
}: RecurringContribution): EntryRow {
  return {
    ...recurringContribution,
    type: 'recurring',
    monthlyPence: amountPence,
  };
}

export function getEntryColumns(
  holdingNames: NamesById,
): CsvColumn<EntryRow>[] {
  return [
    ['Entry ID', row => toCsvText(row.id)],
    ['Date', row => row.date],
    ['Holding', row => toCsvText(holdingNames.get(row.holdingId))],
    ['Type', row => row.type],
    ['Amount', row => toCsvPounds(row.amountPence)],
    ['Change in value', row => toCsvPounds(row.changePence)],
    ['Note', row => toCsvText(row.note)],
    ['Tax year', row => row.taxYear],
    ['Quantity change', row => row.quantityDelta],
    ['Price', row => row.priceGbp],
    ['Paid from', row => row.paymentSource],
    ['Allowance only', row => toCsvBoolean(row.isAllowanceOnly)],
    ['Closing', row => toCsvBoolean(row.isClosing)],
    ['Transfer ID', row => toCsvText(row.transferId)],
    ['Other side of transfer', row => row.counterpartTaxTreatment],
    ['Holding ID', row => toCsvText(row.holdingId)],
    ['Monthly amount', row => toCsvPounds(row.monthlyPence)],
    ['Day of month', row => row.dayOfMonth],
    ['Next due', row => row.nextDueDate],
    ['End date', row => row.endDate],
    ['Paused', row => toCsvBoolean(row.isPaused)],
  ];
}
