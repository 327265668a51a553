import type { SqlDriver } from '../src/services/sqlDriver';

export interface FaultInjectingSqlDriver extends SqlDriver {
  isOpenFailing: boolean;
  /** A statement that matches this pattern rejects instead of running. */
  failingSqlPattern: RegExp | null;
  /** The number of statements that have run on all connections. */
  statementCount: number;
}

/** Wraps a real SQLite driver, so that a test can make it fail. */
export function createFaultInjectingSqlDriver(
  sqlDriver: SqlDriver,
): FaultInjectingSqlDriver {
  const driver: FaultInjectingSqlDriver = {
    isOpenFailing: false,
    failingSqlPattern: null,
    statementCount: 0,
    deleteDatabase: () => sqlDriver.deleteDatabase(),
    async open() {
      if (driver.isOpenFailing) {
        throw new Error('isOpenFailing is true, cannot open the database');
      }
      const connection = await sqlDriver.open();
      return {
        close: () => connection.close(),
        async execute(sql, parameters) {
          if (driver.failingSqlPattern?.test(sql)) {
            throw new Error(`failingSqlPattern matches "${sql}"`);
          }
          driver.statementCount += 1;
          return connection.execute(sql, parameters);
        },
      };
    },
  };
  return driver;
}
