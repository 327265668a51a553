export const DATE_PICKER_TEST_ID = 'date-picker';
