DROP TABLE fx_feed_cursor, fx_withheld_rates, fx_rates;
