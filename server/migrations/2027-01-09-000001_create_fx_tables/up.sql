-- Units of `currency` per euro. Append-only: instances load the rows above the last `id` they saw.
CREATE TABLE fx_rates (
    id BIGINT GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    currency TEXT NOT NULL,
    date DATE NOT NULL,
    rate NUMERIC NOT NULL CHECK (rate > 0),
    UNIQUE (currency, date)
);

-- Feed rows that are not served: rates that are not positive, and unconfirmed jumps.
CREATE TABLE fx_withheld_rates (
    currency TEXT NOT NULL,
    date DATE NOT NULL,
    rate NUMERIC NOT NULL,
    PRIMARY KEY (currency, date)
);

-- The latest date that the feed has delivered. No row means that the backfill has not started.
CREATE TABLE fx_feed_cursor (
    id BOOLEAN PRIMARY KEY DEFAULT TRUE CHECK (id),
    latest_date DATE NOT NULL
);
