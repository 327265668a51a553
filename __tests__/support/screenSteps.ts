import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { DATE_PICKER_TEST_ID } from '../../dev/datePickerTestId';

/** Each step waits for its element, with real or fake timers. */
async function pressByRole(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export function chooseRadio(name: string | RegExp) {
  return pressByRole('radio', name);
}

export function toggleSwitch(name: string | RegExp) {
  return pressByRole('switch', name);
}

export async function openTab(name: string) {
  // iOS has no tab role, so the label reads "Home, tab, 1 of 5".
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}, tab,`)));
}

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
}

/** Selects `date` (`YYYY-MM-DD`) in the date picker that is open. */
export async function pickDate(date: string) {
  await fireEventAsync.changeText(
    await screen.findByTestId(DATE_PICKER_TEST_ID),
    date,
  );
}

/** Presses the submit button and waits until the form has closed. */
export async function submitForm(name = 'Save') {
  await pressButton(name);
  await waitFor(() => expect(screen.queryByText(name)).toBeNull());
}

export async function expectLabel(label: string | RegExp) {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
