import { z } from 'zod';

import type { CalendarDate } from './calendarDate';
import type { Entry, PaymentSource } from './entry';
import { formatMoneyInput } from './formatter';
import {
  isLiability,
  type Category,
  type TaxedHolding,
  type TaxTreatment,
} from './holding';
import { assetBalanceSchema } from './holdingForm';
import {
  createOptionalSchema,
  moneySchema,
  noteSchema,
  positiveMoneySchema,
} from './inputSchemas';
import { isPayment, isPricedEntry } from './ledger/ledger';
import type { UpdateEntryInput, ValuationInput } from './ledger/ledgerInputs';
import {
  calculateGrossPence,
  getApplicablePaymentSource,
  getPaidPence,
} from './ledger/payments';
import { parseFormField } from './parseFormField';
import {
  createPriceSchema,
  PRICE_UNITS,
  quantitySchema,
} from './priceInputSchemas';
import { paymentSourceSchema } from './valueSchemas';

/** Blank parses to null, for which the ledger uses amount ÷ price. */
const optionalQuantitySchema = createOptionalSchema(quantitySchema);

const paymentShape = {
  amount: positiveMoneySchema,
  date: z.string(),
  note: noteSchema,
  paymentSource: paymentSourceSchema,
  quantity: optionalQuantitySchema,
};

interface ValuationValues {
  amount: string;
  date: CalendarDate;
  note: string;
}

export function createValuationFormSchema(
  category: Category,
): z.ZodType<Omit<ValuationInput, 'holdingId'>, ValuationValues> {
  return z
    .object({
      amount: isLiability(category) ? moneySchema : assetBalanceSchema,
      date: z.string(),
      note: noteSchema,
    })
    .transform(({ amount, ...fields }) => ({ ...fields, valuePence: amount }));
}

export const paymentFormSchema = z
  .object({
    ...paymentShape,
    type: z.enum(['contribution', 'withdrawal']),
    isAlreadyInBalance: z.boolean(),
  })
  .transform(({ amount, ...fields }) => ({ ...fields, amountPence: amount }));

export const transferFormSchema = z
  .object({
    ...paymentShape,
    fromHoldingId: z.string().min(1, 'Choose a holding'),
    toHoldingId: z.string().min(1, 'Choose a holding'),
    toQuantity: optionalQuantitySchema,
  })
  .transform(({ amount, quantity, ...fields }) => ({
    ...fields,
    amountPence: amount,
    fromQuantity: quantity,
  }));

export type PaymentValues = z.input<typeof paymentFormSchema>;
export type TransferValues = z.input<typeof transferFormSchema>;

export const priceFormSchema = z
  .object({ price: z.string(), priceUnit: z.enum(PRICE_UNITS) })
  .transform(({ price, priceUnit }, context) => {
    const priceSchema = createPriceSchema(priceUnit);
    return { priceGbp: parseFormField(context, 'price', priceSchema, price) };
  });

interface AmountPreview {
  /** Null while `amount` is invalid. */
  paidPence: number | null;
  grossPence: number | null;
  /** Null where the chosen source does not apply. */
  paymentSource: PaymentSource | null;
}

/** Returns what a contribution to `holding` would record, as it is typed. */
export function previewAmounts(
  values: Pick<PaymentValues, 'amount' | 'paymentSource'>,
  holding: TaxedHolding,
  counterpartTaxTreatment: TaxTreatment | null = null,
): AmountPreview {
  const paidPence = moneySchema.safeParse(values.amount).data ?? null;
  const paymentSource =
    counterpartTaxTreatment === 'pension'
      ? null
      : getApplicablePaymentSource(holding, values.paymentSource);
  const grossPence = paidPence && calculateGrossPence(paidPence, paymentSource);
  return { paidPence, grossPence, paymentSource };
}

export interface EntryEditValues extends ValuationValues {
  paymentSource: PaymentSource | null;
  quantity: string;
  counterpartQuantity: string;
}

/** The amount of a closing entry, or of a change of units, is derived. */
export function hasEditableAmount(entry: Entry): boolean {
  return isPayment(entry) || !(entry.isClosing || isPricedEntry(entry));
}

export function hasEditableQuantity(entry: Entry): boolean {
  return (
    isPricedEntry(entry) && !entry.isClosing && entry.quantityDelta !== '0'
  );
}

export function getUnsignedQuantity(entry: Entry): string {
  return entry.quantityDelta?.replace('-', '') ?? '';
}

/** A payment's quantities start blank, so that they follow its amount. */
export function toEntryEditValues(
  entry: Entry,
  counterpart: Entry | null,
): EntryEditValues {
  const contribution =
    counterpart?.type === 'contribution' ? counterpart : entry;
  const hasOwnQuantity = hasEditableQuantity(entry) && !isPayment(entry);
  return {
    amount: formatMoneyInput(getPaidPence(entry)),
    date: entry.date,
    note: entry.note ?? '',
    paymentSource: contribution.paymentSource,
    quantity: hasOwnQuantity ? getUnsignedQuantity(entry) : '',
    counterpartQuantity: '',
  };
}

export function createEntryEditSchema(
  entry: Entry,
): z.ZodType<UpdateEntryInput, EntryEditValues> {
  const amountSchema = isPayment(entry) ? positiveMoneySchema : moneySchema;
  return z.custom<EntryEditValues>().transform((values, context) => {
    const parseQuantity = (
      name: 'quantity' | 'counterpartQuantity',
    ): string | undefined =>
      parseFormField(context, name, optionalQuantitySchema, values[name]) ??
      undefined;
    return {
      entryId: entry.id,
      amountPence: hasEditableAmount(entry)
        ? parseFormField(context, 'amount', amountSchema, values.amount)
        : undefined,
      date: values.date,
      note: parseFormField(context, 'note', noteSchema, values.note),
      paymentSource: values.paymentSource,
      quantity: parseQuantity('quantity'),
      counterpartQuantity: parseQuantity('counterpartQuantity'),
    };
  });
}
