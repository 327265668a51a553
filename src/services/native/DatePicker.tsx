import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalDate } from '../../domain/calendarDate';
import type { DatePickerProps } from '../datePicker';

const MONDAY = 1;

interface LocalDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** `value` is at noon, so it lies inside the range on the first and last day. */
function toLocalDates(props: DatePickerProps): LocalDates {
  const { value, minimumDate, maximumDate } = props;
  return {
    value: toLocalDate(value),
    minimumDate: minimumDate ? toLocalDate(minimumDate, 0) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate, 23) : undefined,
  };
}

function InlineDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...toLocalDates(props)}
      mode="date"
      display={props.variant === 'wheel' ? 'spinner' : 'inline'}
      locale="en-GB"
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(toCalendarDate(date))}
    />
  );
}

/**
 * Opens the dialog once per mount. The library's component reopens it, and so
 * resets the selection, whenever a callback's identity changes.
 */
function DialogDatePicker(props: DatePickerProps): null {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...toLocalDates(latestProps.current),
      mode: 'date',
      display: latestProps.current.variant === 'wheel' ? 'spinner' : 'default',
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => {
        latestProps.current.onChange(toCalendarDate(date));
        latestProps.current.onClose();
      },
      onDismiss: () => latestProps.current.onClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

export const DatePicker =
  Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
