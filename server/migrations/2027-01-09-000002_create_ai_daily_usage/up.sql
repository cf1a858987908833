-- Provider calls per UTC day, counted across all instances.
CREATE TABLE ai_daily_usage (
    date DATE PRIMARY KEY,
    call_count BIGINT NOT NULL
);
