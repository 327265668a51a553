import fc from 'fast-check';

import summaryFree from '../../__tests__/fixtures/native/summaryFree.json';
import summaryPrivate from '../../__tests__/fixtures/native/summaryPrivate.json';
import summaryPro from '../../__tests__/fixtures/native/summaryPro.json';
import summaryReached from '../../__tests__/fixtures/native/summaryReached.json';
import { getFormatter } from './formatter';
import { buildWidgetContent, serializeWidgetSummary } from './widgetSummary';

const UPDATED_AT = new Date('2027-01-11T09:41:00Z');

function buildContent({
  netWorthPence = 248_310_00,
  isPro = true,
  isPrivate = false,
  ...planFields
} = {}) {
  const plan = {
    goal: { name: 'Retire early' },
    status: 'saving',
    progressPct: 22,
    requiredMonthlyPence: 650_20,
    remainingPence: 465_210_00,
    ...planFields,
  };
  const formatter = getFormatter(isPrivate);
  return buildWidgetContent({ netWorthPence, plan, isPro, formatter });
}

// The Swift and Kotlin tests decode the same files.
test.each([
  ['summaryPro', {}, summaryPro],
  ['summaryFree', { isPro: false }, summaryFree],
  ['summaryPrivate', { isPrivate: true }, summaryPrivate],
  [
    'summaryReached',
    { status: 'reached', progressPct: 100, remainingPence: 0 },
    summaryReached,
  ],
])('the summary equals the %s fixture', (_name, inputs, expectedSummary) => {
  const json = serializeWidgetSummary(buildContent(inputs), UPDATED_AT);

  expect(JSON.parse(json)).toEqual(expectedSummary);
});

test('in privacy mode the content is the same for any amounts', () => {
  const expectedContent = buildContent({ isPrivate: true });

  fc.assert(
    fc.property(
      fc.record({
        netWorthPence: fc.integer(),
        requiredMonthlyPence: fc.integer({ min: 1 }),
        remainingPence: fc.integer({ min: 1 }),
      }),
      amounts => {
        expect(buildContent({ ...amounts, isPrivate: true })).toEqual(
          expectedContent,
        );
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['alreadyOnTrack', 'Already on track'],
  ['missed', '£465,210 short'],
])('a plan with status %s has no monthly amount', (status, expectedText) => {
  expect(buildContent({ status }).monthly.text).toBe(expectedText);
});

test('a negative net worth has a minus sign', () => {
  expect(buildContent({ netWorthPence: -1_200_00 }).netWorth.text).toBe(
    '−£1,200',
  );
});

test('a remaining penny is shown as £1', () => {
  expect(buildContent({ remainingPence: 1 }).remaining.text).toBe('£1');
});

test('serializeWidgetSummary throws for a fractional progressPct', () => {
  const content = buildContent({ progressPct: 22.5 });

  expect(() => serializeWidgetSummary(content, UPDATED_AT)).toThrow(
    'progressPct',
  );
});
