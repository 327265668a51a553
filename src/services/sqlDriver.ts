export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the database file, creating it if it does not exist. */
  open(): Promise<SqlConnection>;
  /** Deletes the database file and its journals. No connection may be open. */
  deleteDatabase(): Promise<void>;
}
