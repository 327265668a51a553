import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { FakeNotifications } from '../../dev/fakeNotifications';
import { DEEP_LINK_URLS } from '../../src/config/deepLinkUrls';
import { toCalendarDate } from '../../src/domain/calendarDate';
import { renderAllowances } from '../support/renderAllowances';
import type { RenderAppOptions } from '../support/renderApp';
import { createAllowanceSeed } from '../support/seedAllowanceHoldings';

const THIS_YEAR_DATES = ['2027-03-06', '2027-03-29'];
const NEXT_YEAR_DATES = ['2028-03-06', '2028-03-29'];
const ALL_DATES = [...THIS_YEAR_DATES, ...NEXT_YEAR_DATES];

function getSwitch() {
  return screen.getByRole('switch', { name: 'Remind me before 5 April' });
}

function waitForDates(
  notifications: FakeNotifications,
  expectedDates: string[],
) {
  return waitFor(() =>
    expect(
      notifications.scheduled.map(({ fireAt }) => toCalendarDate(fireAt)),
    ).toEqual(expectedDates),
  );
}

function renderWithPermission(options: RenderAppOptions = {}) {
  return renderAllowances({
    settings: { isAllowanceReminderEnabled: true },
    beforeLaunch: ({ notifications }) => (notifications.permission = 'granted'),
    ...options,
  });
}

test('permission is not asked before a reminder is turned on', async () => {
  const { notifications } = await renderAllowances();

  expect(notifications.promptCount).toBe(0);
});

test('turning the reminder on schedules this year and next', async () => {
  const { notifications } = await renderAllowances();

  await userEvent.press(getSwitch());

  await waitForDates(notifications, ALL_DATES);
  expect(getSwitch()).toBeChecked();
});

test('turning the reminder off cancels it', async () => {
  const { notifications } = await renderWithPermission();
  await waitForDates(notifications, ALL_DATES);

  await userEvent.press(getSwitch());

  await waitForDates(notifications, []);
});

test('a reminder fires at 10:00, holds no amount and opens Allowances', async () => {
  const { notifications } = await renderWithPermission();
  await waitForDates(notifications, ALL_DATES);

  expect(notifications.scheduled[1]).toMatchObject({
    title: '7 days until 5 April',
    body: 'You still have ISA and pension allowance to use this tax year.',
    fireAt: new Date('2027-03-29T10:00+01:00'),
    url: DEEP_LINK_URLS.allowances,
  });
});

test('a year with no allowance left has no reminder', async () => {
  const { notifications } = await renderWithPermission({
    seed: createAllowanceSeed(({ isaId, sippId }) => [
      { holdingId: isaId, amountPence: 20_000_00 },
      { holdingId: sippId, amountPence: 60_000_00 },
    ]),
  });

  await waitForDates(notifications, NEXT_YEAR_DATES);
});

test('a new tax year schedules the year after it', async () => {
  const { notifications, clock, runInBackground } =
    await renderWithPermission();
  clock.setNow('2027-04-06T08:00:00Z');

  await runInBackground(0);

  await waitForDates(notifications, [
    ...NEXT_YEAR_DATES,
    '2029-03-06',
    '2029-03-29',
  ]);
});

test('a refund cancels the allowance reminders', async () => {
  const { notifications, billing } = await renderWithPermission();
  await waitForDates(notifications, ALL_DATES);

  await act(async () => billing.refund());

  await waitForDates(notifications, []);
});

test('the monthly reminder starts next month and opens Update all', async () => {
  const { notifications } = await renderWithPermission({
    isPro: false,
    settings: { isMonthlyReminderEnabled: true },
  });

  await waitFor(() => expect(notifications.scheduled).toHaveLength(12));
  expect(notifications.scheduled[0]).toMatchObject({
    fireAt: new Date('2027-02-01T10:00Z'),
    url: DEEP_LINK_URLS.bulkUpdate,
  });
});

describe('after permission is refused', () => {
  async function refusePermission() {
    const app = await renderAllowances();
    app.notifications.promptResult = 'denied';
    await userEvent.press(getSwitch());
    await screen.findByText('Notifications are off');
    return app;
  }

  test('the switch stays off', async () => {
    await refusePermission();

    expect(getSwitch()).not.toBeChecked();
  });

  test('the notice opens the system settings', async () => {
    const { notifications } = await refusePermission();

    await userEvent.press(screen.getByText('Open settings'));

    expect(notifications.systemSettingsOpenCount).toBe(1);
  });

  test('the notice can be dismissed', async () => {
    await refusePermission();

    await userEvent.press(screen.getByText('Not now'));

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('allowing notifications later starts the reminder', async () => {
    const { notifications, runInBackground } = await refusePermission();
    notifications.permission = 'granted';

    await runInBackground(1000);

    await waitForDates(notifications, ALL_DATES);
  });
});
