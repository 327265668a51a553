import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { ENTRY_TYPES, PAYMENT_SOURCES } from '../domain/entry';
import { GOAL_TYPES } from '../domain/goal';
import {
  CATEGORIES,
  ISA_TYPES,
  TAX_TREATMENTS,
  WRAPPERS,
} from '../domain/holding';
import { PRICE_KINDS } from '../domain/price';

export const goals = sqliteTable('goals', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  type: text('type', { enum: GOAL_TYPES }).notNull(),
  targetPence: integer('target_pence').notNull(),
  targetDate: text('target_date').notNull(),
  annualSpendPence: integer('annual_spend_pence'),
  chosenMonthlyPence: integer('chosen_monthly_pence'),
  growthRatePct: real('growth_rate_pct'),
  createdAt: text('created_at').notNull(),
});

export const holdings = sqliteTable('holdings', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  category: text('category', { enum: CATEGORIES }).notNull(),
  wrapper: text('wrapper', { enum: WRAPPERS }).notNull(),
  isaType: text('isa_type', { enum: ISA_TYPES }),
  ticker: text('ticker'),
  quantity: text('quantity'),
  manualValuePence: integer('manual_value_pence'),
  goalId: text('goal_id')
    .notNull()
    .references(() => goals.id),
  countsTowardGoal: integer('counts_toward_goal', {
    mode: 'boolean',
  }).notNull(),
  createdAt: text('created_at').notNull(),
  archivedAt: text('archived_at'),
});

export const entries = sqliteTable(
  'entries',
  {
    id: text('id').primaryKey(),
    holdingId: text('holding_id')
      .notNull()
      .references(() => holdings.id, { onDelete: 'cascade' }),
    type: text('type', { enum: ENTRY_TYPES }).notNull(),
    amountPence: integer('amount_pence').notNull(),
    date: text('date').notNull(),
    taxYear: text('tax_year').notNull(),
    note: text('note'),
    sequence: integer('sequence').notNull(),
    quantityDelta: text('quantity_delta'),
    priceGbp: text('price_gbp'),
    changePence: integer('change_pence').notNull(),
    isClosing: integer('is_closing', { mode: 'boolean' }).notNull(),
    transferId: text('transfer_id'),
    counterpartTaxTreatment: text('counterpart_tax_treatment', {
      enum: TAX_TREATMENTS,
    }),
    paymentSource: text('payment_source', { enum: PAYMENT_SOURCES }),
    isAllowanceOnly: integer('is_allowance_only', {
      mode: 'boolean',
    }).notNull(),
  },
  table => [
    index('entries_by_holding').on(table.holdingId, table.date, table.sequence),
    index('entries_by_date').on(table.date),
    index('entries_by_transfer').on(table.transferId),
  ],
);

export const snapshots = sqliteTable('snapshots', {
  date: text('date').primaryKey(),
  netWorthPence: integer('net_worth_pence').notNull(),
  /** True when the snapshot exists only because an entry has its date. */
  isBackfilled: integer('is_backfilled', { mode: 'boolean' }).notNull(),
});

/** `holdingId` is no foreign key, because shares outlive a deleted holding. */
export const snapshotShares = sqliteTable(
  'snapshot_shares',
  {
    holdingId: text('holding_id').notNull(),
    date: text('date').notNull(),
    netWorthPence: integer('net_worth_pence').notNull(),
    priceGbp: text('price_gbp'),
  },
  table => [primaryKey({ columns: [table.holdingId, table.date] })],
);

export const prices = sqliteTable(
  'prices',
  {
    kind: text('kind', { enum: PRICE_KINDS }).notNull(),
    ticker: text('ticker').notNull(),
    priceGbp: text('price_gbp').notNull(),
    asOf: text('as_of').notNull(),
    fetchedAt: text('fetched_at').notNull(),
    isManual: integer('is_manual', { mode: 'boolean' }).notNull(),
    pendingPriceGbp: text('pending_price_gbp'),
    pendingAsOf: text('pending_as_of'),
  },
  table => [primaryKey({ columns: [table.kind, table.ticker] })],
);

export const recurringContributions = sqliteTable('recurring_contributions', {
  id: text('id').primaryKey(),
  holdingId: text('holding_id')
    .notNull()
    .references(() => holdings.id, { onDelete: 'cascade' }),
  amountPence: integer('amount_pence').notNull(),
  paymentSource: text('payment_source', { enum: PAYMENT_SOURCES }),
  dayOfMonth: integer('day_of_month').notNull(),
  nextDueDate: text('next_due_date').notNull(),
  endDate: text('end_date'),
  isPaused: integer('is_paused', { mode: 'boolean' }).notNull(),
  createdAt: text('created_at').notNull(),
});

/** Every table, each after the tables that it references. */
export const TABLES = {
  goals,
  holdings,
  entries,
  snapshots,
  snapshotShares,
  prices,
  recurringContributions,
} as const;
