import {
  createFlow,
  SIPP,
  STANDARD_ISA,
} from '../../__tests__/support/allowanceFixtures';
import { summariseAllowances } from './allowances/allowanceSummary';
import type { AllowanceFlow } from './allowances/allowanceUsage';
import { listAllowanceReminders, listMonthlyReminders } from './reminders';
import { DEFAULT_SETTINGS } from './settings/settings';

function listReminders(flows: AllowanceFlow[]) {
  const summary = summariseAllowances(flows, DEFAULT_SETTINGS, '2026/27');
  return listAllowanceReminders('2026/27', summary);
}

test('allowance reminders fall 30 and 7 days before 5 April', () => {
  expect(listReminders([]).map(reminder => reminder.date)).toEqual([
    '2027-03-06',
    '2027-03-29',
  ]);
});

test('an allowance reminder names only the allowance that is left', () => {
  const [reminder] = listReminders([createFlow(STANDARD_ISA, 20_000_00)]);

  expect(reminder?.body).toBe(
    'You still have pension allowance to use this tax year.',
  );
});

test('there is no reminder once both allowances are used', () => {
  const flows = [
    createFlow(STANDARD_ISA, 20_000_00),
    createFlow(SIPP, 60_000_00),
  ];

  expect(listReminders(flows)).toEqual([]);
});

test('monthly reminders run from this month to the same month next year', () => {
  const dates = listMonthlyReminders('2027-01-31').map(({ date }) => date);

  expect([dates[0], dates[1], dates.pop()]).toEqual([
    '2027-01-01',
    '2027-02-01',
    '2028-01-01',
  ]);
});
