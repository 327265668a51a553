/** The statements that take the schema from one version to the next. */
export type Migration = readonly string[];

const INITIAL_SCHEMA: Migration = [
  `CREATE TABLE goals (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    target_pence INTEGER NOT NULL,
    target_date TEXT NOT NULL,
    annual_spend_pence INTEGER,
    chosen_monthly_pence INTEGER,
    growth_rate_pct REAL,
    created_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE holdings (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    wrapper TEXT NOT NULL,
    isa_type TEXT,
    ticker TEXT,
    quantity TEXT,
    manual_value_pence INTEGER,
    goal_id TEXT NOT NULL REFERENCES goals (id),
    counts_toward_goal INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    archived_at TEXT
  ) STRICT`,
  `CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    holding_id TEXT NOT NULL REFERENCES holdings (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    amount_pence INTEGER NOT NULL CHECK (amount_pence >= 0),
    date TEXT NOT NULL,
    tax_year TEXT NOT NULL,
    note TEXT,
    sequence INTEGER NOT NULL,
    quantity_delta TEXT,
    price_gbp TEXT,
    change_pence INTEGER NOT NULL,
    is_closing INTEGER NOT NULL,
    transfer_id TEXT,
    counterpart_tax_treatment TEXT,
    payment_source TEXT,
    is_allowance_only INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX entries_by_holding ON entries (holding_id, date, sequence)',
  'CREATE INDEX entries_by_date ON entries (date)',
  'CREATE INDEX entries_by_transfer ON entries (transfer_id)',
  `CREATE TABLE snapshots (
    date TEXT PRIMARY KEY,
    net_worth_pence INTEGER NOT NULL,
    is_backfilled INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE snapshot_shares (
    holding_id TEXT NOT NULL,
    date TEXT NOT NULL,
    net_worth_pence INTEGER NOT NULL,
    price_gbp TEXT,
    PRIMARY KEY (holding_id, date)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE prices (
    kind TEXT NOT NULL,
    ticker TEXT NOT NULL,
    price_gbp TEXT NOT NULL,
    as_of TEXT NOT NULL,
    fetched_at TEXT NOT NULL,
    is_manual INTEGER NOT NULL,
    pending_price_gbp TEXT,
    pending_as_of TEXT,
    PRIMARY KEY (kind, ticker)
  ) STRICT, WITHOUT ROWID`,
  `CREATE TABLE recurring_contributions (
    id TEXT PRIMARY KEY,
    holding_id TEXT NOT NULL REFERENCES holdings (id) ON DELETE CASCADE,
    amount_pence INTEGER NOT NULL,
    payment_source TEXT,
    day_of_month INTEGER NOT NULL,
    next_due_date TEXT NOT NULL,
    end_date TEXT,
    is_paused INTEGER NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,
];

/** Append-only. A database's `user_version` counts the migrations it has run. */
export const MIGRATIONS: readonly Migration[] = [INITIAL_SCHEMA];
