import { openDatabase } from '../../src/db/database';
import { addMonths, toCalendarDate } from '../../src/domain/calendarDate';
import type { FakeServices } from '../fakeServices';
import { seedEntitlement, seedSettings } from '../seedStorage';
import {
  EMPTY_SCENARIO,
  EXTREME_SCENARIO,
  FIRST_DAY_SCENARIO,
  NEGATIVE_SCENARIO,
  NO_HOLDINGS_SCENARIO,
} from './edgeScenarios';
import { generateScenario } from './generatedScenarios';
import { PRO_SCENARIO, SAVER_SCENARIO } from './saverScenarios';
import type { Scenario } from './scenario';
import { writeScenario } from './writeScenario';

export const SCENARIO_NAMES = [
  'empty',
  'saver',
  'pro',
  'large',
  'extreme',
  'negative',
  'firstDay',
  'noHoldings',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

const SCENARIOS: Record<ScenarioName, Scenario> = {
  empty: EMPTY_SCENARIO,
  saver: SAVER_SCENARIO,
  pro: PRO_SCENARIO,
  large: generateScenario('large', 1),
  extreme: EXTREME_SCENARIO,
  negative: NEGATIVE_SCENARIO,
  firstDay: FIRST_DAY_SCENARIO,
  noHoldings: NO_HOLDINGS_SCENARIO,
};

const MONTHS_SINCE_BIRTHDAY = 4;

/** Expects the database and both stores of `services` to be empty. */
export async function loadScenario(
  name: ScenarioName,
  services: FakeServices,
): Promise<void> {
  const scenario = SCENARIOS[name];
  const { clock, generateId } = services;
  const database = await openDatabase(services.sqlDriver);
  await writeScenario({ database, clock, generateId }, scenario);
  await database.close();

  if (scenario.age !== undefined) {
    const ageInMonths = scenario.age * 12 + MONTHS_SINCE_BIRTHDAY;
    const birthDate = addMonths(toCalendarDate(clock.now()), -ageInMonths);
    await seedSettings(services, { birthDate });
  }
  if (scenario.isPro) {
    await seedEntitlement(services, true);
  }
}
