import { createBetterSqliteDriver } from '../../dev/betterSqliteDriver';
import { createFakeClock } from '../../dev/fakeClock';
import { createFakeServices } from '../../dev/fakeServices';
import { openDatabase } from '../../src/db/database';

/**
 * Returns an `OperationContext` on an empty in-memory database, with its fake
 * `clock`, and `services` for the other fakes. The clock is frozen at `now`.
 */
export async function createTestContext({ now }: { now?: string } = {}) {
  const clock = createFakeClock(now);
  const services = createFakeServices(createBetterSqliteDriver(), clock);
  const database = await openDatabase(services.sqlDriver);
  return { database, clock, generateId: services.generateId, services };
}
