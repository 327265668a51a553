import { z } from 'zod';

import { openDatabase } from '../src/db/database';
import type { Settings } from '../src/domain/settings/settings';
import type { OperationContext } from '../src/operations/operation';
import type { FakeServices } from './fakeServices';
import { loadScenario, SCENARIO_NAMES } from './scenarios/loadScenario';
import { seedEntitlement, seedSettings } from './seedStorage';

export interface SeedOptions {
  /** One of `SCENARIO_NAMES`. */
  scenario?: string;
  /** Writes records with the app's operations, after `scenario` has loaded. */
  seed?(context: OperationContext): Promise<unknown>;
  /** Overrides the scenario's entitlement, in the store and in the keychain. */
  isPro?: boolean;
  /** Merged over the scenario's settings. */
  settings?: Partial<Settings>;
}

/** Writes the state that an earlier run of the app would have left behind. */
export async function seedServices(
  services: FakeServices,
  { scenario, seed, isPro, settings }: SeedOptions,
): Promise<void> {
  if (scenario !== undefined) {
    await loadScenario(z.enum(SCENARIO_NAMES).parse(scenario), services);
  }
  if (seed !== undefined) {
    const { sqlDriver, clock, generateId } = services;
    const database = await openDatabase(sqlDriver);
    await seed({ database, clock, generateId });
    await database.close();
  }
  if (isPro !== undefined) {
    await seedEntitlement(services, isPro);
  }
  if (settings !== undefined) {
    await seedSettings(services, settings);
  }
}
