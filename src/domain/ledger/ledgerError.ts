/** The input field beside which a form shows a refusal. */
export type LedgerField =
  | 'name'
  | 'category'
  | 'wrapper'
  | 'ticker'
  | 'quantity'
  | 'price'
  | 'amount'
  | 'date'
  | 'note'
  | 'toHoldingId';

// No message holds an amount, so each is safe to show in privacy mode.
const REFUSALS = {
  invalidName: ['name', 'Enter a name of up to 80 characters'],
  changedSide: [
    'category',
    'This can’t move between what you own and what you owe. Add a new holding instead',
  ],
  invalidWrapper: ['wrapper', 'This kind of holding can’t have a wrapper'],
  tickerRequired: ['ticker', 'Enter a ticker'],
  unknownTicker: ['ticker', 'We can’t find that ticker'],
  tickerNotAllowed: ['ticker', 'This kind of holding can’t have a ticker'],
  tickerOfClosedHolding: ['ticker', 'Reopen this holding to change its ticker'],
  invalidQuantity: ['quantity', 'Enter a quantity above 0'],
  quantityRequired: ['quantity', 'There’s no price yet, so enter the quantity'],
  insufficientQuantity: ['quantity', 'That’s more than you held on that date'],
  negativeLaterQuantity: [
    'quantity',
    'That would leave too little for a later sale',
  ],
  invalidPrice: ['price', 'Enter a price above 0'],
  invalidAmount: ['amount', 'Enter an amount between £0 and £1 billion'],
  zeroAmount: ['amount', 'Enter an amount above £0'],
  balanceTooLarge: ['amount', 'A holding can be worth up to £1 billion'],
  insufficientBalance: ['amount', 'That’s more than the balance on that date'],
  negativeLaterBalance: [
    'amount',
    'That would take the balance below £0 at a later entry',
  ],
  valuationOnPricedHolding: [
    'amount',
    'This holding is valued by its price. Change its quantity or price instead',
  ],
  invalidDate: ['date', 'Choose a date from 1970 onwards'],
  futureDate: ['date', 'Choose today or an earlier date'],
  beforeOpening: [
    'date',
    'That’s before this holding’s first value. Add an earlier value first',
  ],
  holdingClosed: ['date', 'This holding was closed on that date'],
  outsidePeriod: [
    'date',
    'This holding was closed, reopened or given a new ticker in between. Choose a nearer date',
  ],
  boundaryOutOfOrder: [
    'date',
    'Choose a date between the entries on either side',
  ],
  noteTooLong: ['note', 'Keep the note to 500 characters'],
  sameHolding: ['toHoldingId', 'Choose a different holding'],
  periodBoundary: [
    null,
    'Later history depends on this entry. Edit or close the holding instead',
  ],
  notDue: [null, 'This payment is no longer due'],
  notFound: [null, 'This has already been deleted'],
} as const satisfies Record<string, readonly [LedgerField | null, string]>;

export type LedgerErrorCode = keyof typeof REFUSALS;

/** An expected refusal. Nothing was written, and `message` is for the user. */
export class LedgerError extends Error {
  override name = 'LedgerError';
  readonly code: LedgerErrorCode;
  /** Null when the refusal concerns no single field. */
  readonly field: LedgerField | null;
  /** The holding that refused, where several changed together. */
  readonly holdingId: string | null;

  constructor(code: LedgerErrorCode, holdingId: string | null = null) {
    const [field, message] = REFUSALS[code];
    super(message);
    this.code = code;
    this.field = field;
    this.holdingId = holdingId;
  }
}
