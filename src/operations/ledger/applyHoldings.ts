import { updateTransferCounterparts } from '../../db/entryRepository';
import type { CalendarDate } from '../../domain/calendarDate';
import { getTaxTreatment, type Holding } from '../../domain/holding';
import {
  addAllowanceOnlyPayment,
  closePeriod,
  endPeriod,
  openPeriod,
  setCurrentValue,
  setDetails,
} from '../../domain/ledger/holdingChanges';
import type {
  AddHoldingInput,
  HoldingInput,
  UpdateHoldingInput,
} from '../../domain/ledger/ledgerInputs';
import {
  validateDate,
  validateDetails,
  validateTicker,
} from '../../domain/ledger/ledgerValidation';
import { getPriceKey, isSamePriceKey, type PriceKey } from '../../domain/price';
import { applyFetchedQuote, applyManualPrice } from './applyPrices';
import {
  type LedgerSession,
  loadLedger,
  loadPrice,
  loadShares,
  trackLedger,
} from './ledgerSession';

async function applyInputPrice(
  session: LedgerSession,
  priceKey: PriceKey | null,
  input: HoldingInput,
): Promise<void> {
  if (priceKey === null || typeof input.ticker !== 'string') {
    return;
  }
  if (input.manualPriceGbp) {
    const priceGbp = input.manualPriceGbp;
    await applyManualPrice(session, { ...priceKey, priceGbp });
  } else if (input.quote && isSamePriceKey(input.quote, priceKey)) {
    await applyFetchedQuote(session, input.quote);
  }
}

/** Returns the new holding's id. */
export async function applyNewHolding(
  session: LedgerSession,
  input: AddHoldingInput,
  openingDate: CalendarDate = session.today,
): Promise<string> {
  const holding: Holding = {
    ...validateDetails(input),
    id: session.generateId(),
    ticker: validateTicker(input),
    quantity: null,
    manualValuePence: null,
    createdAt: session.now,
    archivedAt: null,
  };
  validateDate(openingDate, session.today);
  await applyInputPrice(session, getPriceKey(holding), input);
  const ledger = await trackLedger(session, holding, null);
  await loadShares(session, ledger, openingDate);
  openPeriod(session, ledger, input, openingDate);
  addAllowanceOnlyPayment(session, ledger, input);
  return holding.id;
}

/** A closed holding takes the new details and ignores the value. */
export async function applyHoldingUpdate(
  session: LedgerSession,
  input: UpdateHoldingInput,
): Promise<void> {
  const ledger = await loadLedger(session, input.holdingId);
  const previous = ledger.holding;
  const details = {
    ...validateDetails(input, previous),
    ticker: validateTicker(input),
  };
  const priceKey = getPriceKey(details);
  await applyInputPrice(session, priceKey, input);

  if (isSamePriceKey(priceKey, getPriceKey(previous))) {
    setDetails(ledger, details);
    if (previous.archivedAt === null) {
      setCurrentValue(session, ledger, input);
    }
  } else {
    endPeriod(session, ledger);
    setDetails(ledger, details);
    await loadPrice(session, ledger);
    openPeriod(session, ledger, input, session.today);
  }
  addAllowanceOnlyPayment(session, ledger, input);

  const counterpartTaxTreatment = getTaxTreatment(details);
  if (counterpartTaxTreatment !== getTaxTreatment(previous)) {
    await updateTransferCounterparts(session.executor, previous.id, {
      counterpartTaxTreatment,
    });
  }
}

export async function applyClosure(
  session: LedgerSession,
  holdingId: string,
  date: CalendarDate = session.today,
): Promise<void> {
  validateDate(date, session.today);
  closePeriod(session, await loadLedger(session, holdingId, date), date);
}
