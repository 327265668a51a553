import { z } from 'zod';

export const MAX_INFLATION_RATE_PCT = 15;

export const RISK_PROFILES = ['cautious', 'balanced', 'shares'] as const;
export type RiskProfile = (typeof RISK_PROFILES)[number];

export const VOLATILITY_PCT_BY_RISK_PROFILE: Record<RiskProfile, number> = {
  cautious: 6,
  balanced: 12,
  shares: 17,
};

export const retirementSettingsShape = {
  /** Null means the sum of the recurring contributions to pensions. */
  monthlyPensionPence: z.int().nonnegative().nullable().default(null),
  isInflationIncluded: z.boolean().default(false),
  inflationRatePct: z.number().min(0).max(MAX_INFLATION_RATE_PCT).default(2),
  isStatePensionIncluded: z.boolean().default(false),
  /** Null means the full new State Pension of the current tax year. */
  annualStatePensionPence: z.int().nonnegative().nullable().default(null),
  isIncomeTaxIncluded: z.boolean().default(false),
  taxRegion: z.enum(['restOfUk', 'scotland']).default('restOfUk'),
  /** By holding id: whether it is included, where the user has overridden it. */
  retirementHoldingOverrides: z.record(z.string(), z.boolean()).default({}),
  riskProfile: z.enum(RISK_PROFILES).default('balanced'),
};
