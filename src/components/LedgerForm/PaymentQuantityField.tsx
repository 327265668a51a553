import type { ComponentProps, ReactNode } from 'react';

import type { CalendarDate } from '../../domain/calendarDate';
import { calculateDefaultQuantity } from '../../domain/ledger/payments';
import type { ValuedHolding } from '../../domain/valuedHolding';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { QuantityField } from './QuantityField';

interface PaymentQuantityFieldProps {
  name: ComponentProps<typeof QuantityField>['name'];
  holding: ValuedHolding;
  isSale: boolean;
  /** Gross of tax relief. Null while the amount is invalid. */
  amountPence: number | null;
  date: CalendarDate;
}

/** The units that a payment buys or sells. Renders nothing on a manual holding. */
export function PaymentQuantityField({
  name,
  holding: { ticker, price },
  isSale,
  amountPence,
  date,
}: PaymentQuantityFieldProps): ReactNode {
  const { formatPrice } = useFormatter();
  const isToday = useToday() === date;
  if (ticker === null) {
    return null;
  }
  const label = `${ticker} ${isSale ? 'sold' : 'bought'}`;
  if (price === null) {
    return (
      <QuantityField name={name} label={label} hint="Enter the quantity." />
    );
  }
  const priceText = isToday ? formatPrice(price.priceGbp) : 'that day’s price';

  return (
    <QuantityField
      name={name}
      label={label}
      hint={`Leave blank to work out the quantity at ${priceText}.`}
      defaultQuantity={
        isToday && amountPence
          ? calculateDefaultQuantity(amountPence, price.priceGbp)
          : null
      }
    />
  );
}
