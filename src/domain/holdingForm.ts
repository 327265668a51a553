import { z } from 'zod';

import type { PaymentSource } from './entry';
import { formatMoneyInput } from './formatter';
import type { GoalReference } from './goal';
import {
  type Category,
  getTaxTreatment,
  type Holding,
  type IsaType,
  isLiability,
  type Wrapper,
} from './holding';
import { CATEGORY_RULES, isGoalInclusionAmbiguous } from './holdingRules';
import {
  createMoneySchema,
  createOptionalSchema,
  moneySchema,
  nameSchema,
} from './inputSchemas';
import type {
  AddHoldingInput,
  ManualValue,
  PricedValue,
} from './ledger/ledgerInputs';
import { getDefaultPaymentSource } from './ledger/payments';
import { calculateMarketValuePence } from './money';
import { parseFormField } from './parseFormField';
import { getPriceKey, type PriceKey, type PriceQuote } from './price';
import {
  createPriceSchema,
  type PriceUnit,
  quantitySchema,
  tickerSchema,
} from './priceInputSchemas';

export interface HoldingFormValues {
  category: Category;
  name: string;
  wrapper: Wrapper;
  isaType: IsaType;
  /** Applies only where the category makes a ticker optional. */
  valuationMethod: 'balance' | 'ticker';
  amount: string;
  ticker: string;
  quantity: string;
  price: string;
  priceUnit: PriceUnit;
  taxYearContribution: string;
  /** Null means the default of the wrapper. */
  paymentSource: PaymentSource | null;
  goalId: string;
  countsTowardGoal: boolean;
  /** Replaces `countsTowardGoal` where it has no safe default. */
  goalInclusionAnswer: 'yes' | 'no' | null;
}

export const assetBalanceSchema = createMoneySchema({
  negative: 'If you owe this, add it under “I owe”. An overdraft is a loan',
});

export function createNewHoldingValues(
  category: Category,
  goalId: string,
): HoldingFormValues {
  return {
    category,
    name: '',
    wrapper: CATEGORY_RULES[category].defaultWrapper,
    isaType: 'standard',
    valuationMethod: 'balance',
    amount: '',
    ticker: '',
    quantity: '',
    price: '',
    priceUnit: 'pounds',
    taxYearContribution: '',
    paymentSource: null,
    goalId,
    countsTowardGoal: true,
    goalInclusionAnswer: null,
  };
}

export function toHoldingFormValues(
  holding: Holding,
  goals: readonly GoalReference[],
): HoldingFormValues {
  const { name, wrapper, countsTowardGoal, manualValuePence } = holding;
  const answer = countsTowardGoal ? 'yes' : 'no';
  return {
    ...createNewHoldingValues(holding.category, holding.goalId),
    name,
    wrapper,
    isaType: holding.isaType ?? 'standard',
    valuationMethod: holding.ticker === null ? 'balance' : 'ticker',
    amount: manualValuePence === null ? '' : formatMoneyInput(manualValuePence),
    ticker: holding.ticker ?? '',
    quantity: holding.quantity ?? '',
    countsTowardGoal,
    goalInclusionAnswer: needsGoalAnswer(holding, goals) ? answer : null,
  };
}

export function hasTicker(
  values: Pick<HoldingFormValues, 'category' | 'valuationMethod'>,
): boolean {
  const { tickerPolicy } = CATEGORY_RULES[values.category];
  return tickerPolicy === 'optional'
    ? values.valuationMethod === 'ticker'
    : tickerPolicy === 'required';
}

export function listValueFields(
  values: HoldingFormValues,
): Array<'amount' | 'ticker' | 'quantity'> {
  return hasTicker(values) ? ['ticker', 'quantity'] : ['amount'];
}

/** Returns null for a manual holding, and while the ticker is invalid. */
export function parsePriceKey(values: HoldingFormValues): PriceKey | null {
  const ticker = tickerSchema.safeParse(values.ticker).data ?? null;
  return hasTicker(values) ? getPriceKey({ ...values, ticker }) : null;
}

/** A typed price takes precedence over `quote`, as it does on save. */
export function previewMarketValuePence(
  values: HoldingFormValues,
  quote: PriceQuote | undefined,
): number | null {
  const quantity = quantitySchema.safeParse(values.quantity).data;
  const priceGbp =
    createPriceSchema(values.priceUnit).safeParse(values.price).data ??
    quote?.priceGbp;
  return quantity && priceGbp
    ? calculateMarketValuePence(quantity, priceGbp)
    : null;
}

export function needsGoalAnswer(
  holding: Pick<Holding, 'category' | 'wrapper' | 'isaType' | 'goalId'>,
  goals: readonly GoalReference[],
): boolean {
  const goal = goals.find(({ id }) => id === holding.goalId);
  return goal !== undefined && isGoalInclusionAmbiguous(holding, goal.type);
}

function parseValue(
  context: z.RefinementCtx,
  values: HoldingFormValues,
  editedHolding: Holding | null,
): ManualValue | PricedValue {
  const { amount, ticker, quantity, price, priceUnit } = values;
  if (!hasTicker(values)) {
    const schema = isLiability(values.category)
      ? moneySchema
      : assetBalanceSchema;
    return { balancePence: parseFormField(context, 'amount', schema, amount) };
  }
  const priceSchema = createOptionalSchema(createPriceSchema(priceUnit));
  return {
    ticker: parseFormField(context, 'ticker', tickerSchema, ticker),
    // A stored quantity is 0 after a full sale, which must not block an edit.
    quantity:
      quantity === editedHolding?.quantity
        ? quantity
        : parseFormField(context, 'quantity', quantitySchema, quantity),
    manualPriceGbp: parseFormField(context, 'price', priceSchema, price),
  };
}

/** A closed holding has no value to edit, so its fields are not shown. */
function getClosedValue({ ticker }: Holding): ManualValue | PricedValue {
  return ticker === null ? { balancePence: 0 } : { ticker, quantity: '0' };
}

function parseGoalInclusion(
  context: z.RefinementCtx,
  values: HoldingFormValues,
  goals: readonly GoalReference[],
): boolean {
  if (!needsGoalAnswer(values, goals)) {
    return values.countsTowardGoal;
  }
  if (values.goalInclusionAnswer === null) {
    context.addIssue({
      code: 'custom',
      message: 'Choose whether to count it',
      path: ['goalInclusionAnswer'],
    });
  }
  return values.goalInclusionAnswer === 'yes';
}

/** `editedHolding` is null for a new holding. Hidden fields are ignored. */
export function createHoldingFormSchema(
  goals: readonly GoalReference[],
  editedHolding: Holding | null,
): z.ZodType<AddHoldingInput, HoldingFormValues> {
  return z.custom<HoldingFormValues>().transform((values, context) => ({
    name: parseFormField(context, 'name', nameSchema, values.name),
    category: values.category,
    wrapper: values.wrapper,
    isaType: values.wrapper === 'isa' ? values.isaType : null,
    ...(editedHolding?.archivedAt
      ? getClosedValue(editedHolding)
      : parseValue(context, values, editedHolding)),
    taxYearContributionPence: parseFormField(
      context,
      'taxYearContribution',
      createOptionalSchema(moneySchema),
      getTaxTreatment(values) === 'taxable' ? '' : values.taxYearContribution,
    ),
    paymentSource: values.paymentSource ?? getDefaultPaymentSource(values),
    goalId: values.goalId,
    countsTowardGoal: parseGoalInclusion(context, values, goals),
  }));
}
