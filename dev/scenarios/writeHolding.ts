import Big from 'big.js';

import {
  getDayOfMonth,
  type CalendarDate,
} from '../../src/domain/calendarDate';
import { isLiability } from '../../src/domain/holding';
import { CATEGORY_RULES } from '../../src/domain/holdingRules';
import type {
  HoldingDetails,
  PricedValue,
} from '../../src/domain/ledger/ledgerInputs';
import { calculateGrossPence } from '../../src/domain/ledger/payments';
import { getPriceKind } from '../../src/domain/price';
import {
  applyPayment,
  applyValuation,
} from '../../src/operations/ledger/applyEntries';
import { applyNewHolding } from '../../src/operations/ledger/applyHoldings';
import {
  type LedgerSession,
  loadLedger,
} from '../../src/operations/ledger/ledgerSession';
import { FAKE_PRICES_GBP } from '../fakePriceSource';
import type { HoldingPlan, PaymentPlan, TransferPlan } from './scenario';

const PRICE_SIGNIFICANT_DIGITS = 5;
/** Applies when the planned payments alone would exceed the planned value. */
const MIN_OPENING_FRACTION = 0.02;

export interface Timeline {
  getDate(daysAgo: number): CalendarDate;
  dayCount: number;
  /** The weekdays before today, oldest first. */
  marketDaysAgo: readonly number[];
}

/** A holding is simulated as units, each worth one penny today. */
interface Simulation {
  plan: HoldingPlan;
  timeline: Timeline;
  openedDaysAgo: number;
  getUnitValue(daysAgo: number): number;
  /** Includes transfers. */
  payments: PaymentPlan[];
}

function listOwnPayments(
  { monthlyPayment, payments = [], closedDaysAgo = 0 }: HoldingPlan,
  timeline: Timeline,
  openedDaysAgo: number,
): PaymentPlan[] {
  const monthlyPayments: PaymentPlan[] = [];
  for (let daysAgo = openedDaysAgo - 1; daysAgo >= closedDaysAgo; daysAgo--) {
    const dayOfMonth = getDayOfMonth(timeline.getDate(daysAgo));
    if (dayOfMonth === monthlyPayment?.dayOfMonth) {
      monthlyPayments.push({ ...monthlyPayment, daysAgo });
    }
  }
  return [...monthlyPayments, ...payments];
}

function listTransferPayments(
  { name }: HoldingPlan,
  transfers: readonly TransferPlan[],
): PaymentPlan[] {
  return [
    ...transfers.filter(transfer => transfer.toName === name),
    ...transfers
      .filter(transfer => transfer.fromName === name)
      .map(transfer => ({ ...transfer, amountPence: -transfer.amountPence })),
  ];
}

function countUnits(simulation: Simulation, payment: PaymentPlan): number {
  const sign = isLiability(simulation.plan.category) ? -1 : 1;
  const grossPence = calculateGrossPence(
    payment.amountPence,
    payment.paymentSource ?? null,
  );
  return (sign * grossPence) / simulation.getUnitValue(payment.daysAgo);
}

function countOpeningUnits(simulation: Simulation): number {
  const { valuePence } = simulation.plan;
  const paidUnits = simulation.payments.reduce(
    (total, payment) => total + countUnits(simulation, payment),
    0,
  );
  return Math.max(valuePence - paidUnits, valuePence * MIN_OPENING_FRACTION);
}

/** Values the holding at the start of the day, in whole pounds. */
function calculateValuePence(
  simulation: Simulation,
  openingUnits: number,
  daysAgo: number,
): number {
  const units = simulation.payments.reduce(
    (total, payment) =>
      payment.daysAgo > daysAgo
        ? total + countUnits(simulation, payment)
        : total,
    openingUnits,
  );
  return Math.round((units * simulation.getUnitValue(daysAgo)) / 100) * 100;
}

async function writeManualHolding(
  session: LedgerSession,
  details: HoldingDetails,
  simulation: Simulation,
): Promise<string> {
  const { plan, timeline, openedDaysAgo } = simulation;
  const openingUnits = countOpeningUnits(simulation);
  const getValuePence = (daysAgo: number): number =>
    calculateValuePence(simulation, openingUnits, daysAgo);
  const holdingId = await applyNewHolding(
    session,
    { ...details, balancePence: getValuePence(openedDaysAgo) },
    timeline.getDate(openedDaysAgo),
  );
  const { intervalDayCount = 1, lastDaysAgo = Infinity } =
    plan.valuations ?? {};
  for (let day = lastDaysAgo; day < openedDaysAgo; day += intervalDayCount) {
    const date = timeline.getDate(day);
    const valuePence = getValuePence(day);
    await applyValuation(session, { holdingId, date, valuePence });
  }
  return holdingId;
}

async function writePricedHolding(
  session: LedgerSession,
  details: HoldingDetails,
  simulation: Simulation,
  ticker: string,
): Promise<string> {
  const { timeline, openedDaysAgo } = simulation;
  const kind = getPriceKind(details.category);
  const priceGbp = FAKE_PRICES_GBP[kind][ticker];
  if (priceGbp === undefined) {
    throw new Error(`FAKE_PRICES_GBP has no ${kind} price for "${ticker}"`);
  }
  const quantity = countOpeningUnits(simulation) / 100 / Number(priceGbp);
  const value: PricedValue = {
    ticker,
    quantity: new Big(quantity).prec(PRICE_SIGNIFICANT_DIGITS).toFixed(),
    quote: { ticker, kind, priceGbp, asOf: session.now },
  };
  const holdingId = await applyNewHolding(
    session,
    { ...details, ...value },
    timeline.getDate(openedDaysAgo),
  );

  // Simulates the prices that the app would have fetched on each day.
  const ledger = await loadLedger(session, holdingId);
  const laterDaysAgo = timeline.marketDaysAgo.filter(
    day => day < openedDaysAgo,
  );
  ledger.shares = [openedDaysAgo, ...laterDaysAgo].map(daysAgo => ({
    holdingId,
    date: timeline.getDate(daysAgo),
    netWorthPence: 0,
    priceGbp: (Number(priceGbp) * simulation.getUnitValue(daysAgo)).toFixed(4),
  }));
  const openingPriceGbp = ledger.shares[0]?.priceGbp ?? priceGbp;
  ledger.entries = ledger.entries.map(entry => ({
    ...entry,
    priceGbp: openingPriceGbp,
  }));
  return holdingId;
}

/** Writes the holding with every entry but its transfers and closing. */
export async function writeHolding(
  session: LedgerSession,
  plan: HoldingPlan,
  inputs: {
    goalId: string;
    timeline: Timeline;
    transfers: readonly TransferPlan[];
    unitValues: readonly number[];
  },
): Promise<string> {
  const { goalId, timeline, transfers, unitValues } = inputs;
  const { openedDaysAgo = timeline.dayCount } = plan;
  const ownPayments = listOwnPayments(plan, timeline, openedDaysAgo);
  const simulation: Simulation = {
    plan,
    timeline,
    openedDaysAgo,
    getUnitValue: daysAgo => unitValues[daysAgo] ?? 1,
    payments: [...ownPayments, ...listTransferPayments(plan, transfers)],
  };
  const details: HoldingDetails = {
    name: plan.name,
    category: plan.category,
    wrapper: plan.wrapper ?? CATEGORY_RULES[plan.category].defaultWrapper,
    isaType: plan.isaType ?? null,
    countsTowardGoal: plan.countsTowardGoal ?? true,
    goalId,
  };
  const holdingId = plan.ticker
    ? await writePricedHolding(session, details, simulation, plan.ticker)
    : await writeManualHolding(session, details, simulation);
  for (const { daysAgo, amountPence, note, paymentSource } of ownPayments) {
    await applyPayment(session, {
      holdingId,
      type: amountPence < 0 ? 'withdrawal' : 'contribution',
      amountPence: Math.abs(amountPence),
      date: timeline.getDate(daysAgo),
      note,
      paymentSource,
    });
  }
  return holdingId;
}
