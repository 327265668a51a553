/**
 * Income tax on pension income. Amounts are unrounded pence, because they feed
 * a projection that rounds only what it displays.
 */
import type { TaxRegion, UkFigures } from './ukFigures';

/** The personal allowance lost per unit of income above the taper start. */
const TAPER_RATE = 0.5;
const RATE_SAMPLE_WIDTH_PENCE = 1_000_00;

export interface TaxRules {
  figures: UkFigures;
  region: TaxRegion;
}

/** A range of income over which each further penny is taxed equally. */
interface MarginalBand {
  widthPence: number;
  /** The share that remains after tax: 0.8 at a marginal rate of 20%. */
  netRatio: number;
  /** Null in the top band, which is infinitely wide. */
  nextBand: MarginalBand | null;
}

/** How one year's pension withdrawal is taxed, given that year's income. */
export interface WithdrawalTax {
  /** The tax-free share of a withdrawal, as a fraction. */
  taxFreeShare: number;
  firstBand: MarginalBand;
}

export function calculateIncomeTaxPence(
  incomePence: number,
  { figures, region }: TaxRules,
): number {
  const taperedPence =
    Math.max(0, incomePence - figures.personalAllowanceTaperStartPence) *
    TAPER_RATE;
  const allowancePence = Math.max(
    0,
    figures.personalAllowancePence - taperedPence,
  );
  const taxablePence = incomePence - allowancePence;

  let taxPence = 0;
  let lowerBoundPence = 0;
  for (const { ratePct, maxTaxablePence } of figures.incomeTaxBands[region]) {
    const bandPence = Math.min(taxablePence, maxTaxablePence) - lowerBoundPence;
    taxPence += (Math.max(0, bandPence) * ratePct) / 100;
    lowerBoundPence = maxTaxablePence;
  }
  return taxPence;
}

/** Returns the incomes at which the marginal rate changes. */
function listRateThresholdsPence({ figures, region }: TaxRules): number[] {
  const allowancePence = figures.personalAllowancePence;
  const taperStartPence = figures.personalAllowanceTaperStartPence;

  const bandThresholds = figures.incomeTaxBands[region].map(
    ({ maxTaxablePence }) => {
      const untaperedPence = maxTaxablePence + allowancePence;
      const taperedPence =
        (untaperedPence + taperStartPence * TAPER_RATE) / (1 + TAPER_RATE);
      return Math.max(maxTaxablePence, Math.min(untaperedPence, taperedPence));
    },
  );
  const taperEndPence = taperStartPence + allowancePence / TAPER_RATE;
  return [allowancePence, taperStartPence, taperEndPence, ...bandThresholds];
}

/** Returns the band that starts at `incomePence`, linked to those above it. */
function createMarginalBand(
  incomePence: number,
  rules: TaxRules,
): MarginalBand {
  const endPence = Math.min(
    ...listRateThresholdsPence(rules).filter(pence => pence > incomePence),
  );
  const widthPence = endPence - incomePence;
  const samplePence = Math.min(widthPence, RATE_SAMPLE_WIDTH_PENCE);
  const sampleTaxPence =
    calculateIncomeTaxPence(incomePence + samplePence, rules) -
    calculateIncomeTaxPence(incomePence, rules);
  return {
    widthPence,
    netRatio: 1 - sampleTaxPence / samplePence,
    nextBand:
      endPence === Infinity ? null : createMarginalBand(endPence, rules),
  };
}

/** `otherIncomePence` is taxed first, so the bands start where it ends. */
export function createWithdrawalTax(
  otherIncomePence: number,
  rules: TaxRules,
): WithdrawalTax {
  return {
    taxFreeShare: rules.figures.pensionTaxFreePct / 100,
    firstBand: createMarginalBand(otherIncomePence, rules),
  };
}

function calculateAfterTaxPence(
  taxablePence: number,
  { widthPence, netRatio, nextBand }: MarginalBand,
): number {
  return taxablePence <= widthPence || nextBand === null
    ? taxablePence * netRatio
    : widthPence * netRatio +
        calculateAfterTaxPence(taxablePence - widthPence, nextBand);
}

/** Returns what remains of a pension withdrawal of `grossPence` after tax. */
export function calculateNetWithdrawalPence(
  grossPence: number,
  taxFreeCapLeftPence: number,
  { taxFreeShare, firstBand }: WithdrawalTax,
): number {
  const taxFreePence = Math.min(grossPence * taxFreeShare, taxFreeCapLeftPence);
  return (
    taxFreePence + calculateAfterTaxPence(grossPence - taxFreePence, firstBand)
  );
}

/**
 * Returns the taxable amount that yields `netPence`, when each taxable penny is
 * withdrawn together with `taxFreeRatio` tax-free pence.
 */
function solveTaxablePence(
  netPence: number,
  taxFreeRatio: number,
  firstBand: MarginalBand,
): number {
  let taxablePence = 0;
  let remainingPence = netPence;
  for (let band = firstBand; ; band = band.nextBand) {
    const yieldRatio = band.netRatio + taxFreeRatio;
    const neededPence = remainingPence / yieldRatio;
    const { widthPence } = band;
    if (neededPence <= widthPence || band.nextBand === null) {
      return taxablePence + neededPence;
    }
    taxablePence += widthPence;
    remainingPence -= widthPence * yieldRatio;
  }
}

/** The exact inverse of `calculateNetWithdrawalPence`. */
export function calculateGrossWithdrawalPence(
  netPence: number,
  taxFreeCapLeftPence: number,
  { taxFreeShare, firstBand }: WithdrawalTax,
): number {
  const taxFreeRatio = taxFreeShare / (1 - taxFreeShare);
  const taxablePence = solveTaxablePence(netPence, taxFreeRatio, firstBand);
  const taxFreePence = taxablePence * taxFreeRatio;
  if (taxFreePence <= taxFreeCapLeftPence) {
    return taxablePence + taxFreePence;
  }
  return (
    solveTaxablePence(netPence - taxFreeCapLeftPence, 0, firstBand) +
    taxFreeCapLeftPence
  );
}
