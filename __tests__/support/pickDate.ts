import { fireEvent, screen } from '@testing-library/react-native';

import { DATE_PICKER_TEST_ID } from '../../dev/datePickerTestId';

/** Selects `date` (`YYYY-MM-DD`) in the date picker that is open. */
export async function pickDate(date: string) {
  fireEvent.changeText(await screen.findByTestId(DATE_PICKER_TEST_ID), date);
}
