const CONVERSION_COLUMNS = `
  converted_minor INTEGER,
  rate_used TEXT,
  rate_date TEXT,
  rate_status TEXT NOT NULL CHECK (rate_status IN ('final', 'provisional', 'pending', 'missing'))`;

const TEMPLATE_COLUMNS = `
  type TEXT NOT NULL CHECK (type IN ('income', 'expense')),
  amount_minor INTEGER NOT NULL CHECK (amount_minor > 0),
  currency TEXT NOT NULL,
  category_id TEXT NOT NULL REFERENCES categories (id),
  note TEXT NOT NULL,
  source TEXT NOT NULL`;

const ADD_NEW_CASH_FLOW = `
  INSERT INTO daily_cash_flows VALUES (NEW.date, IIF(NEW.type = 'income', 1, -1) * IFNULL(NEW.converted_minor, 0))
  ON CONFLICT (date) DO UPDATE SET net_minor = net_minor + excluded.net_minor;`;

const SUBTRACT_OLD_CASH_FLOW = `
  UPDATE daily_cash_flows SET net_minor = net_minor - IIF(OLD.type = 'income', 1, -1) * IFNULL(OLD.converted_minor, 0)
  WHERE date = OLD.date;
  DELETE FROM daily_cash_flows WHERE date = OLD.date AND NOT EXISTS (SELECT 1 FROM transactions WHERE date = OLD.date);`;

export const CREATE_LEDGER = [
  // One row: the currency of every converted_minor in the database.
  `CREATE TABLE ledger (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    display_currency TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT,
    kind TEXT NOT NULL CHECK (kind IN ('asset', 'liability', 'income', 'expense')),
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    is_preset INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    CHECK (name IS NOT NULL OR is_preset)
  ) STRICT`,

  `CREATE TABLE snapshots (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL UNIQUE,
    note TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE snapshot_lines (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    snapshot_id TEXT NOT NULL REFERENCES snapshots (id) ON DELETE CASCADE,
    holding_id TEXT NOT NULL,
    category_id TEXT NOT NULL REFERENCES categories (id),
    label TEXT NOT NULL,
    amount_minor INTEGER NOT NULL CHECK (amount_minor >= 0),
    currency TEXT NOT NULL,
    ${CONVERSION_COLUMNS},
    UNIQUE (snapshot_id, holding_id)
  ) STRICT`,
  'CREATE INDEX snapshot_lines_by_category ON snapshot_lines (category_id, snapshot_id)',

  `CREATE TABLE series (
    id TEXT PRIMARY KEY,
    ${TEMPLATE_COLUMNS},
    recurrence TEXT NOT NULL CHECK (recurrence IN ('weekly', 'monthly', 'yearly')),
    anchor_date TEXT NOT NULL,
    end_date TEXT,
    last_generated_date TEXT NOT NULL
  ) STRICT`,

  // search_text is the case-folded note, since SQLite folds only ASCII letters.
  `CREATE TABLE transactions (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    ${TEMPLATE_COLUMNS},
    ${CONVERSION_COLUMNS},
    search_text TEXT NOT NULL,
    series_id TEXT REFERENCES series (id) ON DELETE CASCADE,
    occurrence_date TEXT,
    created_at TEXT NOT NULL
  ) STRICT`,
  // The list's order, then every column that its filters and day totals read.
  `CREATE INDEX transactions_in_list_order
    ON transactions (date, created_at, id, search_text, type, category_id, converted_minor)`,
  'CREATE INDEX transactions_by_date ON transactions (date, type, converted_minor)',
  'CREATE INDEX transactions_by_category ON transactions (category_id, date, converted_minor, type)',
  'CREATE INDEX transactions_by_currency ON transactions (currency, date)',
  'CREATE INDEX transactions_by_series ON transactions (series_id, occurrence_date) WHERE series_id IS NOT NULL',
  "CREATE INDEX transactions_unresolved ON transactions (currency, date) WHERE rate_status <> 'final'",
  'CREATE INDEX transactions_excluded ON transactions (date) WHERE converted_minor IS NULL',

  // Each day's income minus expenses, so that the trajectory reads a row per day. Only the triggers write it.
  `CREATE TABLE daily_cash_flows (
    date TEXT PRIMARY KEY,
    net_minor INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,
  `CREATE TRIGGER transaction_inserted AFTER INSERT ON transactions BEGIN ${ADD_NEW_CASH_FLOW} END`,
  `CREATE TRIGGER transaction_deleted AFTER DELETE ON transactions BEGIN ${SUBTRACT_OLD_CASH_FLOW} END`,
  `CREATE TRIGGER transaction_updated AFTER UPDATE OF date, type, converted_minor ON transactions
    BEGIN ${SUBTRACT_OLD_CASH_FLOW} ${ADD_NEW_CASH_FLOW} END`,

  `CREATE TABLE fx_rates (
    base TEXT NOT NULL,
    quote TEXT NOT NULL,
    date TEXT NOT NULL,
    rate TEXT NOT NULL,
    rate_date TEXT NOT NULL,
    is_provisional INTEGER NOT NULL,
    is_manual INTEGER NOT NULL,
    fetched_at TEXT NOT NULL,
    PRIMARY KEY (base, quote, date)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE summaries (
    id TEXT PRIMARY KEY,
    period_type TEXT NOT NULL CHECK (period_type IN ('day', 'week', 'month', 'quarter', 'half', 'year')),
    period_start TEXT NOT NULL,
    period_end TEXT NOT NULL,
    language TEXT NOT NULL,
    text TEXT NOT NULL,
    input_hash TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX summaries_by_input_hash ON summaries (input_hash)',
];
