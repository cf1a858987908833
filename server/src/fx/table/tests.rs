use super::*;
use crate::fx::bundle::read_bundled_observations;
use crate::fx::create_observation;

fn create_table(rows: &[(&str, &str, &str)]) -> RateTable {
    rows.iter()
        .map(|(code, date, rate)| create_observation(code, date, rate))
        .collect()
}

fn load_bundled_table() -> RateTable {
    read_bundled_observations().collect()
}

/// Returns the rate, its date and its status as one line, or "omitted".
fn describe_rate(table: &RateTable, base: &str, quote: &str, date: &str) -> String {
    let (base, quote) = (base.parse().unwrap(), quote.parse().unwrap());
    let Some(result) = table.compute_cross_rate(base, quote, date.parse().unwrap()) else {
        return "omitted".to_owned();
    };
    let status = if result.is_provisional {
        "provisional"
    } else {
        "final"
    };
    format!("{} {} {status}", result.rate, result.rate_date)
}

#[test]
fn rounds_to_12_significant_digits() {
    let table = create_table(&[("IRR", "2025-03-05", "1500000")]);
    assert_eq!(
        describe_rate(&table, "IRR", "EUR", "2025-03-05"),
        "0.000000666666666667 2025-03-05 final"
    );
}

#[test]
fn rounds_a_midpoint_up() {
    let table = create_table(&[("USD", "2025-03-05", "1.000000000005")]);
    assert_eq!(
        describe_rate(&table, "EUR", "USD", "2025-03-05"),
        "1.00000000001 2025-03-05 final"
    );
}

#[test]
fn divides_observations_as_of_the_older_date() {
    let table = create_table(&[
        ("SAR", "2025-04-01", "4.05"),
        ("SAR", "2025-05-01", "4.2375"),
        ("USD", "2025-04-01", "1.08"),
        ("USD", "2025-04-25", "1.135"),
    ]);
    assert_eq!(
        describe_rate(&table, "USD", "SAR", "2025-04-25"),
        "3.75 2025-04-01 final"
    );
}

#[test]
fn is_provisional_while_either_currency_has_no_later_observation() {
    let table = create_table(&[
        ("USD", "2025-03-07", "1"),
        ("USD", "2025-03-10", "1.1"),
        ("GBP", "2025-03-07", "0.8"),
    ]);
    assert_eq!(
        describe_rate(&table, "USD", "GBP", "2025-03-08"),
        "0.8 2025-03-07 provisional"
    );
    assert_eq!(
        describe_rate(&table, "GBP", "USD", "2025-03-08"),
        "1.25 2025-03-07 provisional"
    );
}

#[test]
fn omits_a_date_before_the_first_observation() {
    let table = create_table(&[("USD", "2025-03-05", "1.08")]);
    assert_eq!(describe_rate(&table, "USD", "EUR", "2025-03-04"), "omitted");
}

#[test]
fn omits_a_date_more_than_90_days_into_a_gap() {
    let table = create_table(&[("ISK", "2025-12-01", "150"), ("ISK", "2025-01-01", "140")]);
    assert_eq!(
        describe_rate(&table, "EUR", "ISK", "2025-04-01"),
        "140 2025-01-01 final"
    );
    assert_eq!(describe_rate(&table, "EUR", "ISK", "2025-04-02"), "omitted");
}

#[test]
fn keeps_the_last_observation_at_any_age() {
    let table = create_table(&[("USD", "2025-01-01", "1.04")]);
    assert_eq!(
        describe_rate(&table, "EUR", "USD", "2030-01-01"),
        "1.04 2025-01-01 provisional"
    );
}

#[test]
fn bundled_table_has_a_rate_for_all_155_currencies() {
    let table = load_bundled_table();
    let quote_count = Currency::list_all()
        .filter(|quote| describe_rate(&table, "USD", quote.code(), "2026-10-01") != "omitted")
        .count();
    assert_eq!(quote_count, 155);
}

#[test]
fn bundled_table_has_the_ecb_reference_rates() {
    let table = load_bundled_table();
    assert_eq!(
        describe_rate(&table, "EUR", "USD", "1999-01-04"),
        "1.1789 1999-01-04 final"
    );
}
