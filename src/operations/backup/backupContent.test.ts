import { parseBackupContent } from './backupContent';

const MANIFEST = { createdAt: '2027-01-11T09:41:00.000Z', settings: {} };
const GOAL = {
  id: 'goal',
  name: 'Retirement',
  type: 'retirement',
  targetPence: 100_000_00,
  targetDate: '2047-01-31',
  annualSpendPence: null,
  chosenMonthlyPence: null,
  growthRatePct: null,
  createdAt: MANIFEST.createdAt,
};
const GOALS_PAGE = { table: 'goals', rows: [GOAL] };

function parseLines(...lines: unknown[]) {
  const text = lines.map(line => JSON.stringify(line)).join('\n');
  return parseBackupContent(new TextEncoder().encode(text), async () => {});
}

function createGoalsPage(changes: object) {
  return { table: 'goals', rows: [GOAL, { ...GOAL, id: 'other', ...changes }] };
}

test('the pages of one table are joined in order', async () => {
  const secondGoal = { ...GOAL, id: 'second' };

  const { tables } = await parseLines(MANIFEST, GOALS_PAGE, {
    table: 'goals',
    rows: [secondGoal],
  });

  expect(tables.goals).toEqual([GOAL, secondGoal]);
});

test.each<[string, unknown[]]>([
  ['no lines', []],
  ['no goal', [MANIFEST]],
  ['an unknown table', [MANIFEST, GOALS_PAGE, { table: 'users', rows: [] }]],
  ['a null row', [MANIFEST, { table: 'goals', rows: [null] }]],
  ['a missing column', [MANIFEST, createGoalsPage({ name: undefined })]],
  ['fractional pence', [MANIFEST, createGoalsPage({ targetPence: 1.5 })]],
  ['30 February', [MANIFEST, createGoalsPage({ targetDate: '2047-02-30' })]],
  [
    'a value that is valid only in another column',
    [MANIFEST, createGoalsPage({ targetDate: GOAL.name })],
  ],
  [
    'a setting out of range',
    [{ ...MANIFEST, settings: { growthRatePct: 99 } }, GOALS_PAGE],
  ],
])('content with %s is refused', async (_, lines) => {
  await expect(parseLines(...lines)).rejects.toMatchObject({
    code: 'invalidContent',
  });
});
