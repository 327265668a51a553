import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { DateField } from '../../components/Field/DateField';
import { FormTextField } from '../../components/Field/FormTextField';
import { SwitchRow } from '../../components/ListRow/SwitchRow';
import {
  addDays,
  addMonths,
  type CalendarDate,
} from '../../domain/calendarDate';
import type { RecurringContribution } from '../../domain/recurringContribution';
import {
  dayOfMonthSchema,
  type RecurringValues,
} from '../../domain/recurringForms';
import {
  calculateNextDueDate,
  findUpcomingDate,
} from '../../domain/recurringSchedule';
import { useDuePayments } from '../../hooks/useRecurringContributions';
import { useToday } from '../../hooks/useToday';
import { formatCount } from '../../utils/formatCount';
import { formatLongDate } from '../../utils/formatDate';

const SHORTEST_MONTH_DAY_COUNT = 28;
const DEFAULT_TERM_MONTH_COUNT = 12;

function describeDay(
  values: Pick<RecurringValues, 'dayOfMonth' | 'endDate' | 'isPaused'>,
  previous: RecurringContribution | null,
  today: CalendarDate,
): string | undefined {
  const { data: dayOfMonth } = dayOfMonthSchema.safeParse(values.dayOfMonth);
  if (dayOfMonth === undefined) {
    return undefined;
  }
  const nextDueDate = calculateNextDueDate(dayOfMonth, previous, today);
  // Searching from yesterday includes a payment that is due today.
  const date = findUpcomingDate(
    { ...values, dayOfMonth, nextDueDate },
    addDays(today, -1),
  );
  if (date === null) {
    return undefined;
  }
  const text = `${previous ? 'Next' : 'First'} due on ${formatLongDate(date)}.`;
  return dayOfMonth > SHORTEST_MONTH_DAY_COUNT
    ? `${text} Shorter months use their last day.`
    : text;
}

function PauseSwitch({ recurringId }: { recurringId: string }): ReactNode {
  const { field } = useController<RecurringValues, 'isPaused'>({
    name: 'isPaused',
  });
  const { length: dueCount } = (useDuePayments().data ?? []).filter(
    payment => payment.recurringContributionId === recurringId,
  );

  return (
    <SwitchRow
      isFlush
      title="Pause"
      subtitle={
        dueCount > 0
          ? `Skips ${formatCount(dueCount, 'payment')} due now, and each month until you resume.`
          : 'Skips each month until you resume.'
      }
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

/** `previous` is null for a new recurring contribution. */
export function ScheduleFields({
  previous,
}: {
  previous: RecurringContribution | null;
}): ReactNode {
  const today = useToday();
  const { control } = useFormContext<RecurringValues>();
  const { field, fieldState } = useController({ control, name: 'endDate' });
  const endDate = field.value;
  const [dayOfMonth, isPaused] = useWatch({
    control,
    name: ['dayOfMonth', 'isPaused'],
  });

  function setHasEndDate(hasEndDate: boolean): void {
    field.onChange(
      hasEndDate ? addMonths(today, DEFAULT_TERM_MONTH_COUNT) : null,
    );
  }

  return (
    <>
      <FormTextField
        control={control}
        name="dayOfMonth"
        label="Day of the month"
        placeholder="1 to 31"
        hint={describeDay({ dayOfMonth, endDate, isPaused }, previous, today)}
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
      />
      <SwitchRow
        isFlush
        title="Ends on a date"
        isOn={endDate !== null}
        onChange={setHasEndDate}
      />
      {endDate !== null && (
        <DateField
          label="End date"
          value={endDate}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
      {previous && <PauseSwitch recurringId={previous.id} />}
    </>
  );
}
