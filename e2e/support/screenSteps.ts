import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function chooseRadio(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Unlike `getButton`, a string `name` matches any part of the label. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}
