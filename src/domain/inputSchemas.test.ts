import {
  ageSchema,
  growthRateSchema,
  moneySchema,
  nameSchema,
  noteSchema,
} from './inputSchemas';

function getMessages(schema, text) {
  return schema.safeParse(text).error?.issues.map(issue => issue.message);
}

test.each([
  ['4.5%', 4.5],
  ['4,5', 4.5],
  ['−10', -10],
  [' 20 % ', 20],
])('growthRateSchema reads %j as %d', (text, expectedPct) => {
  expect(growthRateSchema.parse(text)).toBe(expectedPct);
});

test.each([
  ['20.01', 'Enter between −10% and 20%'],
  ['five', 'Enter a percentage, such as 4.5'],
  ['', 'Enter a percentage, such as 4.5'],
])('growthRateSchema refuses %j', (text, expectedMessage) => {
  expect(getMessages(growthRateSchema, text)).toEqual([expectedMessage]);
});

test.each(['15', '100', '57.5', ''])('ageSchema refuses %j', text => {
  expect(getMessages(ageSchema, text)).toEqual(['Enter an age from 16 to 99']);
});

test('moneySchema explains a third decimal place', () => {
  expect(getMessages(moneySchema, '1.234')).toEqual([
    'Use no more than 2 decimal places',
  ]);
});

test('nameSchema refuses 81 characters', () => {
  expect(getMessages(nameSchema, 'a'.repeat(81))).toEqual([
    'Use 80 characters or fewer',
  ]);
});

test('noteSchema reads blank text as null', () => {
  expect(noteSchema.parse('  ')).toBeNull();
});
