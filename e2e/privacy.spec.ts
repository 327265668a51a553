import {
  driveFakes,
  openApp,
  restartApp,
  runInBackground,
} from './support/app';
import { completeGoalStep } from './support/goals';
import { openHoldingForm, openHoldingsTab } from './support/holdings';
import {
  downloadBackup,
  enterPassphrase,
  openSettings,
  openSettingsRow,
  PASSPHRASE,
  pickBackup,
} from './support/privacy';
import {
  chooseRadio,
  getButton,
  getTextbox,
  openTab,
} from './support/screenSteps';
import { expect, test } from './support/test';

const APP_FILE_PATTERN = /^\/($|assets\/[\w.-]+$)/;

test('a whole journey requests only the app’s files and prices', async ({
  page,
  baseURL,
}) => {
  test.slow();
  const otherRequests: string[] = [];
  let appFileCount = 0;
  page.on('websocket', socket => otherRequests.push(socket.url()));
  page.context().on('request', request => {
    const { origin, pathname, protocol } = new URL(request.url());
    const isAppFile =
      request.method() === 'GET' &&
      origin === baseURL &&
      (protocol === 'blob:' || APP_FILE_PATTERN.test(pathname));
    if (isAppFile) {
      appFileCount += 1;
    } else {
      otherRequests.push(`${request.method()} ${request.url()}`);
    }
  });

  await openApp(page, { isPro: true });
  await completeGoalStep(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Skip for now').click();

  await openHoldingForm(page);
  await chooseRadio(page, 'Stock');
  await getTextbox(page, 'Name').fill('Vodafone');
  await getTextbox(page, 'Ticker').fill('VOD');
  await getTextbox(page, 'Quantity').fill('12,000');
  await getButton(page, 'Add holding').click();
  await getButton(page, /^Vodafone,/).waitFor();
  await openTab(page, 'Plan');
  await openTab(page, 'Allowances');

  const csvDownload = page.waitForEvent('download');
  await openSettingsRow(page, 'Export CSV');
  await csvDownload;
  await getButton(page, /^Backup and restore/).click();
  const backupFile = await downloadBackup(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete all data').click();
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();

  await pickBackup(page, backupFile);
  await enterPassphrase(page, PASSPHRASE);
  await getButton(page, 'Restore this backup').click();
  await openHoldingsTab(page);
  await expect(getButton(page, /^Vodafone, .*, £8,640$/)).toBeVisible();

  const priceRequests = await driveFakes(
    page,
    fakes => fakes.priceSource.requests,
  );
  expect(
    new Set(priceRequests.map(request => JSON.stringify(request))),
  ).toEqual(new Set(['{"ticker":"VOD","kind":"stock"}']));
  expect(appFileCount).toBeGreaterThan(0);
  expect(otherRequests).toEqual([]);
});

test('the lock screen takes the touches meant for an open sheet', async ({
  page,
}) => {
  await openApp(page, { scenario: 'firstDay' });
  await openSettings(page);
  await page.getByRole('switch', { name: 'Lock with Face ID' }).click();
  await getButton(page, /^Growth rate/).click();
  const closeBox = (await getButton(page, 'Close').boundingBox())!;
  await driveFakes(page, fakes => (fakes.authentication.result = 'cancelled'));

  await runInBackground(page, 61_000);
  await page.getByText('Farthing is locked').waitFor();
  await page.mouse.click(closeBox.x + 22, closeBox.y + 22);
  await driveFakes(page, fakes => (fakes.authentication.result = 'success'));
  await getButton(page, 'Unlock').click();

  await expect(getTextbox(page, 'Growth a year')).toBeVisible();
});

test('privacy mode survives a restart', async ({ page }) => {
  await openApp(page, { scenario: 'firstDay' });
  await getButton(page, 'Hide amounts').click();
  await getButton(page, 'Show amounts').waitFor();

  await restartApp(page);

  await getButton(page, 'Show amounts').waitFor();
  await expect(page.locator('body')).not.toContainText('£');
});
