/**
 * Statutory UK figures. Checked in January 2027 against PolicyEngine UK's
 * parameters, which cite the legislation. The tax-free share and its cap come
 * from secondary sources.
 */
import type { TaxYear } from './taxYear';

export type TaxRegion = 'restOfUk' | 'scotland';

export interface IncomeTaxBand {
  ratePct: number;
  /**
   * Upper bound of taxable income, which is income less the personal
   * allowance. `Infinity` in the top band.
   */
  maxTaxablePence: number;
}

export interface UkFigures {
  isaLimitPence: number;
  /** Part of `isaLimitPence`, not additional to it. */
  lifetimeIsaLimitPence: number;
  lifetimeIsaBonusPct: number;
  lifetimeIsaAccessAge: number;
  pensionLimitPence: number;
  /** The full new State Pension. A year has 52 weekly payments. */
  statePensionWeeklyPence: number;
  pensionTaxFreePct: number;
  pensionTaxFreeCapPence: number;
  personalAllowancePence: number;
  /** The personal allowance falls by £1 per £2 of income above this. */
  personalAllowanceTaperStartPence: number;
  incomeTaxBands: Record<TaxRegion, readonly IncomeTaxBand[]>;
}

export const FIRST_KNOWN_TAX_YEAR = '2015/16';

/** Each tax year, in ascending order, lists the figures that apply from it. */
const FIGURES_BY_TAX_YEAR = {
  [FIRST_KNOWN_TAX_YEAR]: {
    isaLimitPence: 15_240_00,
    lifetimeIsaLimitPence: 0,
    pensionLimitPence: 40_000_00,
  },
  '2017/18': {
    isaLimitPence: 20_000_00,
    lifetimeIsaLimitPence: 4_000_00,
    lifetimeIsaBonusPct: 25,
    lifetimeIsaAccessAge: 60,
  },
  '2023/24': { pensionLimitPence: 60_000_00 },
  '2026/27': {
    statePensionWeeklyPence: 241_30,
    pensionTaxFreePct: 25,
    pensionTaxFreeCapPence: 268_275_00,
    personalAllowancePence: 12_570_00,
    personalAllowanceTaperStartPence: 100_000_00,
    incomeTaxBands: {
      restOfUk: [
        { ratePct: 20, maxTaxablePence: 37_700_00 },
        { ratePct: 40, maxTaxablePence: 125_140_00 },
        { ratePct: 45, maxTaxablePence: Infinity },
      ],
      scotland: [
        { ratePct: 19, maxTaxablePence: 3_967_00 },
        { ratePct: 20, maxTaxablePence: 16_956_00 },
        { ratePct: 21, maxTaxablePence: 31_092_00 },
        { ratePct: 42, maxTaxablePence: 62_430_00 },
        { ratePct: 45, maxTaxablePence: 125_140_00 },
        { ratePct: 48, maxTaxablePence: Infinity },
      ],
    },
  },
} satisfies Record<TaxYear, Partial<UkFigures>>;

const EARLIEST_KNOWN_FIGURES: UkFigures = {
  ...FIGURES_BY_TAX_YEAR['2026/27'],
  ...FIGURES_BY_TAX_YEAR['2017/18'],
  ...FIGURES_BY_TAX_YEAR[FIRST_KNOWN_TAX_YEAR],
};

/**
 * A `taxYear` after a figure's last listing gets its latest value, and one
 * before its first listing gets its earliest.
 */
export function getUkFigures(taxYear: TaxYear): UkFigures {
  return Object.entries(FIGURES_BY_TAX_YEAR)
    .filter(([firstTaxYear]) => firstTaxYear <= taxYear)
    .reduce<UkFigures>(
      (figures, [, changedFigures]) => ({ ...figures, ...changedFigures }),
      EARLIEST_KNOWN_FIGURES,
    );
}
