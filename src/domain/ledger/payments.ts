import Big from 'big.js';

import type { Entry, PaymentSource } from '../entry';
import {
  getTaxTreatment,
  type TaxedHolding,
  type TaxTreatment,
} from '../holding';
import { MAX_QUANTITY_DECIMAL_PLACES } from '../limits';
import { calculateMarketValuePence } from '../money';

/** The provider adds basic-rate relief, so the saver pays 80% of the gross. */
const NET_OF_RELIEF_PCT = 80;
const MIN_QUANTITY_DECIMAL_PLACES = 4;

const APPLICABLE_SOURCES: Record<TaxTreatment, readonly PaymentSource[]> = {
  taxable: [],
  isa: [],
  lifetime_isa: ['lifetime_isa_bonus'],
  pension: ['bank', 'salary', 'employer'],
};

export function getDefaultPaymentSource(
  holding: TaxedHolding,
): PaymentSource | null {
  if (getTaxTreatment(holding) !== 'pension') {
    return null;
  }
  return holding.wrapper === 'workplace' ? 'salary' : 'bank';
}

/** Returns null if `paymentSource` has no meaning for `holding`. */
export function getApplicablePaymentSource(
  holding: TaxedHolding,
  paymentSource: PaymentSource | null | undefined,
): PaymentSource | null {
  const sources = APPLICABLE_SOURCES[getTaxTreatment(holding)];
  return sources.find(source => source === paymentSource) ?? null;
}

export function calculateGrossPence(
  paidPence: number,
  paymentSource: PaymentSource | null,
): number {
  return paymentSource === 'bank'
    ? Math.round((paidPence * 100) / NET_OF_RELIEF_PCT)
    : paidPence;
}

/** The inverse of `calculateGrossPence`: the amount that the user entered. */
export function getPaidPence(
  entry: Pick<Entry, 'amountPence' | 'paymentSource'>,
): number {
  return entry.paymentSource === 'bank'
    ? Math.round((entry.amountPence * NET_OF_RELIEF_PCT) / 100)
    : entry.amountPence;
}

/** Amount ÷ price, with just enough decimal places to be worth the amount. */
export function calculateDefaultQuantity(
  amountPence: number,
  priceGbp: string,
): string {
  const exactQuantity = new Big(amountPence).div(new Big(priceGbp).times(100));
  let decimalPlaces = MIN_QUANTITY_DECIMAL_PLACES;
  let quantity = exactQuantity.round(decimalPlaces).toFixed();
  while (
    decimalPlaces < MAX_QUANTITY_DECIMAL_PLACES &&
    calculateMarketValuePence(quantity, priceGbp) !== amountPence
  ) {
    quantity = exactQuantity.round(++decimalPlaces).toFixed();
  }
  return quantity;
}
