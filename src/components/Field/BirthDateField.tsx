import type { ReactNode } from 'react';

import {
  addDays,
  addMonths,
  type CalendarDate,
} from '../../domain/calendarDate';
import { MAX_AGE, MIN_AGE } from '../../domain/limits';
import { useToday } from '../../hooks/useToday';
import { DateField } from './DateField';
import type { FieldProps } from './Field';

const INITIAL_AGE = 35;

interface BirthDateFieldProps extends Omit<FieldProps, 'label'> {
  value: CalendarDate | null;
  onChange(date: CalendarDate): void;
}

export function BirthDateField(props: BirthDateFieldProps): ReactNode {
  const today = useToday();
  const getBirthDate = (age: number): CalendarDate =>
    addMonths(today, -12 * age);

  return (
    <DateField
      {...props}
      label="Date of birth"
      variant="wheel"
      initialDate={getBirthDate(INITIAL_AGE)}
      minimumDate={addDays(getBirthDate(MAX_AGE + 1), 1)}
      maximumDate={getBirthDate(MIN_AGE)}
    />
  );
}
