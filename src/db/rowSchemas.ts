import { z } from 'zod';

import { ENTRY_TYPES } from '../domain/entry';
import { GOAL_TYPES } from '../domain/goal';
import {
  CATEGORIES,
  ISA_TYPES,
  TAX_TREATMENTS,
  WRAPPERS,
} from '../domain/holding';
import { PRICE_KINDS } from '../domain/price';
import {
  growthRatePctSchema,
  paymentSourceSchema,
  taxYearSchema,
} from '../domain/valueSchemas';
import type { TABLES } from './schema';

export type TableName = keyof typeof TABLES;
export type TableRow<Name extends TableName> =
  (typeof TABLES)[Name]['$inferSelect'];

const text = z.string();
const flag = z.boolean();
const signedPence = z.int();
const pence = z.int().nonnegative();
const date = z.iso.date();
const instant = z.iso.datetime({ offset: true });
/** The numbers that big.js parses. */
const decimal = z.string().regex(/^-?(\d+(\.\d*)?|\.\d+)(e[-+]?\d{1,3})?$/i);

/**
 * Validates each column of rows that come from outside the database. The type
 * makes a table or a column without a schema a compile error.
 */
export const COLUMN_SCHEMAS: {
  [Name in TableName]: {
    [Key in keyof TableRow<Name>]: z.ZodType<TableRow<Name>[Key]>;
  };
} = {
  goals: {
    id: text,
    name: text,
    type: z.enum(GOAL_TYPES),
    targetPence: z.int().positive(),
    targetDate: date,
    annualSpendPence: pence.nullable(),
    chosenMonthlyPence: pence.nullable(),
    growthRatePct: growthRatePctSchema.nullable(),
    createdAt: instant,
  },
  holdings: {
    id: text,
    name: text,
    category: z.enum(CATEGORIES),
    wrapper: z.enum(WRAPPERS),
    isaType: z.enum(ISA_TYPES).nullable(),
    ticker: text.nullable(),
    quantity: decimal.nullable(),
    manualValuePence: signedPence.nullable(),
    goalId: text,
    countsTowardGoal: flag,
    createdAt: instant,
    archivedAt: instant.nullable(),
  },
  entries: {
    id: text,
    holdingId: text,
    type: z.enum(ENTRY_TYPES),
    amountPence: pence,
    date,
    taxYear: taxYearSchema,
    note: text.nullable(),
    sequence: z.int(),
    quantityDelta: decimal.nullable(),
    priceGbp: decimal.nullable(),
    changePence: signedPence,
    isClosing: flag,
    transferId: text.nullable(),
    counterpartTaxTreatment: z.enum(TAX_TREATMENTS).nullable(),
    paymentSource: paymentSourceSchema,
    isAllowanceOnly: flag,
  },
  snapshots: { date, netWorthPence: signedPence, isBackfilled: flag },
  snapshotShares: {
    holdingId: text,
    date,
    netWorthPence: signedPence,
    priceGbp: decimal.nullable(),
  },
  prices: {
    kind: z.enum(PRICE_KINDS),
    ticker: text,
    priceGbp: decimal,
    asOf: instant,
    fetchedAt: instant,
    isManual: flag,
    pendingPriceGbp: decimal.nullable(),
    pendingAsOf: instant.nullable(),
  },
  recurringContributions: {
    id: text,
    holdingId: text,
    amountPence: pence,
    paymentSource: paymentSourceSchema,
    dayOfMonth: z.int().min(1).max(31),
    nextDueDate: date,
    endDate: date.nullable(),
    isPaused: flag,
    createdAt: instant,
  },
};
