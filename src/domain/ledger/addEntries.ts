import Big from 'big.js';

import type { Entry } from '../entry';
import { getTaxTreatment } from '../holding';
import {
  createEntry,
  findInsertionIndex,
  findNeighbour,
  findRecordedPrice,
  findValueStatementIndex,
  isPayment,
  isPricedAt,
  isValueStatement,
  type Ledger,
  type LedgerContext,
} from './ledger';
import { LedgerError } from './ledgerError';
import type {
  PaymentInput,
  TransferInput,
  ValuationInput,
} from './ledgerInputs';
import {
  validateBalance,
  validateDate,
  validateNote,
  validatePaymentAmount,
  validateQuantity,
} from './ledgerValidation';
import {
  calculateDefaultQuantity,
  calculateGrossPence,
  getApplicablePaymentSource,
} from './payments';
import { calculatePositionPence, findPosition } from './replayEntries';

type Payment = Pick<Entry, 'type' | 'date' | 'amountPence'>;
/** The fields that link an entry to a transfer or a recurring contribution. */
type LinkFields = Partial<
  Pick<Entry, 'id' | 'transferId' | 'counterpartTaxTreatment'>
>;

export function addValuation(
  context: LedgerContext,
  ledger: Ledger,
  input: Omit<ValuationInput, 'holdingId'>,
): void {
  const entry = createEntry(context, ledger, {
    type: 'valuation',
    date: validateDate(input.date, context.today),
    amountPence: validateBalance(input.valuePence),
    note: validateNote(input.note),
  });
  const index = findInsertionIndex(ledger, entry.date);
  if (isPricedAt(ledger, index)) {
    throw new LedgerError('valuationOnPricedHolding', ledger.holding.id);
  }
  ledger.entries.splice(index, 0, entry);
}

/** Withdrawing the whole value sells every unit, whatever the rounding. */
function getDefaultQuantity(
  ledger: Ledger,
  index: number,
  payment: Payment,
  priceGbp: string | null,
): string {
  if (priceGbp === null) {
    throw new LedgerError('quantityRequired', ledger.holding.id);
  }
  const position =
    payment.type === 'withdrawal' ? findPosition(ledger, index) : undefined;
  return position?.quantity &&
    calculatePositionPence(position, priceGbp) === payment.amountPence
    ? position.quantity
    : calculateDefaultQuantity(payment.amountPence, priceGbp);
}

/**
 * Returns the units and price of a payment at `index` in a priced period.
 * Before the first recorded price, the payment itself implies the price.
 */
export function calculatePaymentUnits(
  context: LedgerContext,
  ledger: Ledger,
  index: number,
  payment: Payment & { quantity?: string | null },
): Pick<Entry, 'quantityDelta' | 'priceGbp'> {
  const recordedPriceGbp = findRecordedPrice(context, ledger, payment.date);
  const nearestPriceGbp =
    recordedPriceGbp ?? findNeighbour(ledger.entries, index)?.priceGbp ?? null;
  const quantity = new Big(
    payment.quantity
      ? validateQuantity(payment.quantity)
      : getDefaultQuantity(
          ledger,
          index,
          payment,
          nearestPriceGbp ?? ledger.priceGbp,
        ),
  );
  const shouldImplyPrice =
    recordedPriceGbp === null && nearestPriceGbp !== null && quantity.gt(0);
  const delta = payment.type === 'withdrawal' ? quantity.neg() : quantity;
  return {
    quantityDelta: delta.toFixed(),
    priceGbp: shouldImplyPrice
      ? new Big(payment.amountPence).div(quantity.times(100)).toFixed()
      : nearestPriceGbp,
  };
}

/**
 * Orders `payment` before a stated value, so that it leaves the balance as it
 * is. When the latest one is older than `payment`, the balance is restated.
 */
function insertBeforeValueStatement(
  context: LedgerContext,
  ledger: Ledger,
  index: number,
  payment: Entry,
): void {
  const { entries } = ledger;
  const sameDayIndex = findValueStatementIndex(entries, payment.date);
  if (sameDayIndex !== -1) {
    entries.splice(sameDayIndex, 0, payment);
    return;
  }
  const nextStatement = entries.slice(index).find(entry => !isPayment(entry));
  if (nextStatement && isValueStatement(nextStatement)) {
    entries.splice(index, 0, payment);
    return;
  }
  const restatement = createEntry(context, ledger, {
    type: 'valuation',
    date: payment.date,
    amountPence: findPosition(ledger, index)?.balancePence ?? 0,
  });
  entries.splice(index, 0, payment, restatement);
}

export function addPayment(
  context: LedgerContext,
  ledger: Ledger,
  input: Omit<PaymentInput, 'holdingId'>,
  linkFields?: LinkFields,
): void {
  const paymentSource =
    input.type === 'contribution'
      ? getApplicablePaymentSource(ledger.holding, input.paymentSource)
      : null;
  const paidPence = validatePaymentAmount(input.amountPence);
  const entry = createEntry(context, ledger, {
    type: input.type,
    date: validateDate(input.date, context.today),
    amountPence: calculateGrossPence(paidPence, paymentSource),
    note: validateNote(input.note),
    paymentSource,
    ...linkFields,
  });
  const index = findInsertionIndex(ledger, entry.date);
  if (isPricedAt(ledger, index)) {
    const payment = { ...entry, quantity: input.quantity };
    const units = calculatePaymentUnits(context, ledger, index, payment);
    ledger.entries.splice(index, 0, { ...entry, ...units });
  } else if (input.isAlreadyInBalance) {
    insertBeforeValueStatement(context, ledger, index, entry);
  } else {
    ledger.entries.splice(index, 0, entry);
  }
}

export function addTransfer(
  context: LedgerContext,
  source: Ledger,
  target: Ledger,
  input: TransferInput,
): void {
  if (source.holding.id === target.holding.id) {
    throw new LedgerError('sameHolding');
  }
  const transferId = context.generateId();
  const sourceTreatment = getTaxTreatment(source.holding);
  // Money that is already in a pension has had its tax relief.
  const paymentSource =
    sourceTreatment === 'pension' ? null : input.paymentSource;
  addPayment(
    context,
    source,
    { ...input, type: 'withdrawal', quantity: input.fromQuantity },
    { transferId, counterpartTaxTreatment: getTaxTreatment(target.holding) },
  );
  addPayment(
    context,
    target,
    {
      ...input,
      type: 'contribution',
      quantity: input.toQuantity,
      paymentSource,
    },
    { transferId, counterpartTaxTreatment: sourceTreatment },
  );
}
