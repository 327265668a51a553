import type { Page } from '@playwright/test';

import { getButton, openTab } from './screenSteps';

export async function openHoldingsTab(page: Page) {
  await openTab(page, 'Holdings');
  await page.getByRole('heading', { name: 'Holdings' }).waitFor();
}

export async function openHoldingForm(page: Page) {
  await openHoldingsTab(page);
  await getButton(page, 'Add a holding').click();
}

/** Scrolls the virtualised list until the row is mounted, then opens it. */
export async function openHolding(page: Page, namePrefix: string) {
  await openHoldingsTab(page);
  const list = page.getByTestId('holding-list');
  const row = list.getByRole('button', { name: new RegExp(`^${namePrefix}`) });
  await list.getByRole('heading', { name: 'Own' }).waitFor();
  while (!(await row.isVisible())) {
    await list.hover();
    await page.mouse.wheel(0, 300);
  }
  await row.click();
  await page.getByRole('heading', { name: 'Activity' }).waitFor();
}

export async function chooseMenuAction(page: Page, label: string) {
  await getButton(page, 'More actions').click();
  await page.getByText(label, { exact: true }).click();
}
