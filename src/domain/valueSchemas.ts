/** Schemas for values that are already typed, unlike the text of a field. */
import { z } from 'zod';

import { PAYMENT_SOURCES } from './entry';
import {
  MAX_BALANCE_PENCE,
  MAX_GROWTH_RATE_PCT,
  MIN_GROWTH_RATE_PCT,
} from './limits';

export const penceSchema = z.int().min(0).max(MAX_BALANCE_PENCE);

export const growthRatePctSchema = z
  .number()
  .min(MIN_GROWTH_RATE_PCT)
  .max(MAX_GROWTH_RATE_PCT);

export const taxYearSchema = z.string().regex(/^\d{4}\/\d{2}$/);

export const paymentSourceSchema = z.enum(PAYMENT_SOURCES).nullable();
