import type { CalendarDate } from './calendarDate';
import type { Holding } from './holding';
import type { Price } from './price';

export interface ValuedHolding extends Holding {
  /** Positive for liabilities too. 0 when closed or never priced. */
  valuePence: number;
  price: Price | null;
  /** Date of the latest entry that affects the value. */
  lastUpdatedOn: CalendarDate;
  /** Date of the latest `valuation` or `added` entry. */
  lastValuedOn: CalendarDate;
  /** `valuePence` in the latest snapshot before today. Null if added since. */
  previousValuePence: number | null;
}
