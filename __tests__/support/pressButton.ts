import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the button and presses it. Works with real and fake timers. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
