import { CATEGORIES } from './holding';
import { CATEGORY_RULES, isGoalInclusionAmbiguous } from './holdingRules';

test.each(CATEGORIES)('the default wrapper of %s is offered', category => {
  const { wrappers, defaultWrapper } = CATEGORY_RULES[category];

  expect(wrappers).toContain(defaultWrapper);
});

test.each([
  ['property', 'none', 'retirement', true],
  ['vehicle', 'none', 'custom', true],
  ['mortgage', 'none', 'fire', true],
  ['pension', 'workplace', 'house', true],
  ['stock', 'sipp', 'house', true],
  ['pension', 'workplace', 'retirement', false],
  ['cash', 'none', 'house', false],
  ['credit_card', 'none', 'house', false],
])(
  'isGoalInclusionAmbiguous for %s in wrapper %s under a %s goal is %p',
  (category, wrapper, goalType, expected) => {
    const holding = { category, wrapper, isaType: null };

    expect(isGoalInclusionAmbiguous(holding, goalType)).toBe(expected);
  },
);
