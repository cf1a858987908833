diesel::table! {
    ai_daily_usage (date) {
        date -> Date,
        call_count -> Int8,
    }
}

diesel::table! {
    fx_feed_cursor (id) {
        id -> Bool,
        latest_date -> Date,
    }
}

diesel::table! {
    fx_rates (id) {
        id -> Int8,
        currency -> Text,
        date -> Date,
        rate -> Numeric,
    }
}

diesel::table! {
    fx_withheld_rates (currency, date) {
        currency -> Text,
        date -> Date,
        rate -> Numeric,
    }
}
