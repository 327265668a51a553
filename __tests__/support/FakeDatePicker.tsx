import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { DATE_PICKER_TEST_ID } from '../../dev/datePickerTestId';
import { isCalendarDate } from '../../src/domain/calendarDate';
import type { DatePickerProps } from '../../src/services/datePicker';

/**
 * Takes a date as `YYYY-MM-DD` text and then closes, as the Android dialog
 * does. Like the native pickers, it cannot select a date outside its range.
 */
export function FakeDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const selectDate = (text: string): void => {
    const isInRange =
      text >= (minimumDate ?? text) && text <= (maximumDate ?? text);
    if (isCalendarDate(text) && isInRange) {
      onChange(text);
      onClose();
    }
  };

  return (
    <TextInput
      testID={DATE_PICKER_TEST_ID}
      accessibilityLabel={accessibilityLabel}
      defaultValue={value}
      onChangeText={selectDate}
    />
  );
}
