import { type ReactNode, useState } from 'react';

import type { CalendarDate } from '../../domain/calendarDate';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import type { DatePickerProps } from '../../services/datePicker';
import { formatLongDate } from '../../utils/formatDate';
import { ScrollIntoView } from '../Form/ScrollIntoView';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateFieldProps
  extends
    FieldProps,
    Pick<DatePickerProps, 'minimumDate' | 'maximumDate' | 'onChange'> {
  value: CalendarDate | null;
  /** Where the picker starts while `value` is null. Defaults to today. */
  initialDate?: CalendarDate;
  placeholder?: string;
  variant?: DatePickerProps['variant'];
}

export function DateField({
  value,
  initialDate,
  placeholder = 'Choose a date',
  variant = 'calendar',
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const today = useToday();
  // Android shows the picker in a system dialog, which the lock cannot cover.
  const isLocked = useIsLocked();
  const [isOpen, setIsOpen] = useState(false);
  const dateLabel = value === null ? null : formatLongDate(value);

  return (
    <SelectField
      {...fieldProps}
      icon="calendar-blank-outline"
      placeholder={placeholder}
      valueLabel={value === today ? 'Today' : dateLabel}
      onPress={() => setIsOpen(!isOpen)}>
      {isOpen && !isLocked && (
        <ScrollIntoView>
          <DatePicker
            accentColor={colors.positive}
            accessibilityLabel={fieldProps.label}
            colorScheme={colorScheme}
            maximumDate={maximumDate}
            minimumDate={minimumDate}
            value={value ?? initialDate ?? today}
            variant={variant}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        </ScrollIntoView>
      )}
    </SelectField>
  );
}
