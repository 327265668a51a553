/** Schemas for the text of form fields. Their messages are shown to the user. */
import { z } from 'zod';

import { calculateAge, type CalendarDate } from './calendarDate';
import { formatRate } from './formatter';
import {
  MAX_AGE,
  MAX_GROWTH_RATE_PCT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_AGE,
  MIN_GROWTH_RATE_PCT,
} from './limits';
import { type MoneyInputError, parseMoneyInput } from './money';

const MONEY_ERROR_MESSAGES: Record<MoneyInputError, string> = {
  empty: 'Enter an amount',
  malformed: 'Enter an amount in pounds, using digits',
  negative: 'Enter the amount without a minus sign',
  tooManyDecimalPlaces: 'Use no more than 2 decimal places',
  tooLarge: 'Enter no more than 1 billion pounds',
};

/** Parses text to pence. `messages` overrides the default for each error. */
export function createMoneySchema(
  messages: Partial<Record<MoneyInputError, string>> = {},
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseMoneyInput(text);
    if (result.ok) {
      return result.pence;
    }
    context.addIssue(
      messages[result.error] ?? MONEY_ERROR_MESSAGES[result.error],
    );
    return z.NEVER;
  });
}

export const moneySchema = createMoneySchema();

export const positiveMoneySchema = moneySchema.refine(
  pence => pence > 0,
  'Enter more than 0',
);

/** Parses blank text to null, and any other text with `schema`. */
export function createOptionalSchema<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);

export const noteSchema = createOptionalSchema(
  z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer`),
);

/** Accepts `5`, `4.5%`, `4,5` and `−1`. */
export function createRateSchema(
  minPct: number,
  maxPct: number,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(text =>
      text.trim().replace(/\s*%$/, '').replace('−', '-').replace(',', '.'),
    )
    .refine(text => /^-?(\d+\.?\d{0,2}|\.\d{1,2})$/.test(text), {
      message: 'Enter a percentage, such as 4.5',
      abort: true,
    })
    .transform(Number)
    .refine(
      ratePct => ratePct >= minPct && ratePct <= maxPct,
      `Enter between ${formatRate(minPct)} and ${formatRate(maxPct)}`,
    );
}

export const growthRateSchema = createRateSchema(
  MIN_GROWTH_RATE_PCT,
  MAX_GROWTH_RATE_PCT,
);

const AGE_MESSAGE = `Enter an age from ${MIN_AGE} to ${MAX_AGE}`;

function isSupportedAge(age: number): boolean {
  return age >= MIN_AGE && age <= MAX_AGE;
}

export const ageSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, AGE_MESSAGE)
  .transform(Number)
  .refine(isSupportedAge, AGE_MESSAGE);

export function createBirthDateSchema(
  today: CalendarDate,
): z.ZodType<CalendarDate, string> {
  return z.iso
    .date('Choose your date of birth')
    .refine(
      birthDate => isSupportedAge(calculateAge(birthDate, today)),
      `Farthing plans for ages ${MIN_AGE} to ${MAX_AGE}`,
    );
}
