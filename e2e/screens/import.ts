import type { Page } from '@playwright/test';

import { driveFakes } from '../support/app';
import { openImport, pickImportFile } from '../support/import';
import type { ScreenState } from '../support/screenStates';
import { pressButton } from '../support/screenSteps';

const HISTORY_CSV = [
  'Month,Easy access saver,Stocks ISA,Premium Bonds,Car loan,Total,Notes',
  ...Array.from({ length: 36 }, (_, index) => {
    const month = `${2024 + Math.floor(index / 12)}-${(index % 12) + 1}`;
    const isa = Math.round(18_000 + index * 640 + Math.sin(index / 2) * 2_400);
    return `${month},${6_000 + index * 180},${isa},${31_000 + index * 710},${index * 210 - 9_800},1,checked`;
  }),
].join('\n');

const MATCHED_CSV = [
  'Account,Dec-20,Dec-21,Dec-22',
  'Easy access saver,4000,6500,8200',
  'Vodafone,5100,6200,5800',
  'Help to Buy ISA,7400,9800,closed',
  'Camper van,21000,19500,18000',
].join('\n');

const FLAWED_CSV = [
  'Date,Current account,Flat,Mortgage',
  '01/09/2026,2150,240000,-171200',
  '01/10/2026,#REF!,240000,-170600',
  '01/11/2026,-85.20,242000,about 170k',
  '01/12/2026,2480,244000,-169400',
  '01/02/2027,2500,244000,-168800',
].join('\n');

const EXTREME_CSV = [
  `Date,${'Our very long holding name '.repeat(3).slice(0, 75)} home,Loan`,
  '2026-11-30,99999999,a cell with a great deal of text where an amount should be',
  '2026-12-31,99999999,99999999',
  '2027-01-05,99999999,1',
].join('\n');

function reviewFile(content: string, name?: string) {
  return async (page: Page) => {
    await pickImportFile(page, content, name);
    await page.getByText('Net worth after this import').waitFor();
  };
}

/** Holds an import at its first progress report, where it awaits a timer. */
function suspendZeroDelayTimers(page: Page) {
  return page.evaluateHandle(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === 0 ? 0 : startTimer(callback, delayMs),
    });
    return () => Object.assign(window, { setTimeout: startTimer });
  });
}

const IMPORT_BUTTON_NAME = /^Import \d+ balances/;
const scenario = 'noHoldings';

export const screenStates: ScreenState[] = [
  { name: 'intro', scenario, steps: openImport },
  {
    name: 'intro-large-text',
    scenario,
    width: 320,
    textScale: 2,
    steps: openImport,
  },
  {
    name: 'refused-workbook',
    scenario,
    steps: async page => {
      await pickImportFile(page, 'PK\x03\x04', 'Net worth.xlsx');
      await page.getByText('This file can’t be imported').waitFor();
    },
  },
  { name: 'review', scenario, height: 1000, steps: reviewFile(HISTORY_CSV) },
  {
    name: 'review-matched',
    scenario: 'saver',
    height: 1000,
    steps: reviewFile(MATCHED_CSV),
  },
  {
    name: 'review-left-out',
    scenario,
    height: 1500,
    steps: reviewFile(FLAWED_CSV),
  },
  {
    name: 'review-privacy',
    scenario,
    height: 1500,
    settings: { privacyMode: true },
    steps: reviewFile(FLAWED_CSV),
  },
  {
    name: 'review-extreme',
    scenario,
    width: 320,
    height: 1200,
    steps: reviewFile(EXTREME_CSV, `${'Household finances '.repeat(4)}.csv`),
  },
  {
    name: 'review-large-text',
    scenario,
    height: 1500,
    textScale: 2,
    steps: reviewFile(FLAWED_CSV),
  },
  {
    name: 'unanswered',
    scenario,
    steps: async page => {
      await reviewFile(FLAWED_CSV)(page);
      await pressButton(page, IMPORT_BUTTON_NAME);
      await page.getByText('Choose Yes or No').first().waitFor();
    },
  },
  {
    name: 'target-picker',
    scenario: 'saver',
    steps: async page => {
      await reviewFile(MATCHED_CSV)(page);
      await pressButton(page, /^Easy access saver, Matched/);
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'category-picker',
    scenario,
    steps: async page => {
      await reviewFile(HISTORY_CSV)(page);
      await pressButton(page, /^Stocks ISA/);
      await pressButton(page, /^Add as a new holding/);
      await page.getByRole('dialog', { name: 'Category' }).waitFor();
    },
  },
  {
    name: 'nothing-new',
    scenario: 'saver',
    steps: reviewFile('Date,Vodafone\nDec-25,5000'),
  },
  {
    name: 'importing',
    scenario,
    steps: async page => {
      await reviewFile(HISTORY_CSV)(page);
      const resumeTimers = await suspendZeroDelayTimers(page);
      await pressButton(page, IMPORT_BUTTON_NAME);
      await page.getByRole('progressbar').waitFor();
      await resumeTimers.evaluate(resume => {
        resume();
      });
    },
  },
  {
    name: 'failed',
    scenario,
    steps: async page => {
      await reviewFile(HISTORY_CSV)(page);
      await driveFakes(page, ({ sqlDriver }) => {
        sqlDriver.failingSqlPattern = /INSERT/;
      });
      await pressButton(page, IMPORT_BUTTON_NAME);
      await page.getByText('That didn’t import').waitFor();
    },
  },
];
