use serde_json::json;

use super::*;

/// Validates an expense of 18.50 with `fields` applied, and returns the result as JSON.
fn validate_fields(fields: Value) -> Value {
    let mut item = json!({ "type": "expense", "amount": "18.50", "note": "Lunch" });
    for (name, value) in fields.as_object().unwrap() {
        item[name] = value.clone();
    }
    validate_json(&item)
}

fn validate_json(item: &Value) -> Value {
    let request = serde_json::from_value(json!({
        "text": "Lunch 18.50",
        "displayCurrency": "EUR",
        "categories": [
            { "id": "c1", "name": "Eating out", "type": "expense" },
            { "id": "c2", "name": "Salary", "type": "income" },
        ],
        "today": "2025-03-05",
    }));
    match validate_item(item, &request.unwrap()) {
        Ok(parsed_item) => json!(parsed_item),
        Err(rejected_item) => json!(rejected_item),
    }
}

#[test]
fn applies_the_defaults_to_missing_fields() {
    assert_eq!(
        validate_fields(json!({ "category": "Snacks" })),
        json!({
            "type": "expense",
            "amount": "18.50",
            "currency": "EUR",
            "category": "expense-other",
            "date": "2025-03-05",
            "note": "Lunch",
            "recurrence": "none",
        })
    );
}

#[test]
fn treats_blank_and_null_fields_as_missing() {
    let item = validate_fields(json!({ "currency": " ", "date": null }));
    assert_eq!([&item["currency"], &item["date"]], ["EUR", "2025-03-05"]);
}

#[test]
fn writes_the_amount_with_the_decimals_of_its_currency() {
    for (amount, currency, expected) in [
        (json!("49"), "EUR", "49.00"),
        (json!(4.35), "usd", "4.35"),
        (json!("2400.00"), "JPY", "2400"),
        (json!("7.125"), "KWD", "7.125"),
        (json!("9999999999.99"), "EUR", "9999999999.99"),
        (json!("999999999999"), "EUR", "999999999999.00"),
    ] {
        let item = validate_fields(json!({ "amount": amount, "currency": currency }));
        assert_eq!(item["amount"], expected);
    }
}

#[test]
fn rejects_an_invalid_amount() {
    for (amount, currency) in [
        ("", "EUR"),
        ("0", "EUR"),
        ("-5", "EUR"),
        ("five", "EUR"),
        ("1,200", "EUR"),
        ("3.505", "EUR"),
        ("285.000", "EUR"),
        ("12.5", "JPY"),
        ("99999999999.99", "EUR"),
        ("1000000000000", "EUR"),
    ] {
        assert_eq!(
            validate_fields(json!({ "amount": amount, "currency": currency })),
            json!({ "note": "Lunch", "invalidField": "amount" }),
            "{amount} {currency}"
        );
    }
}

#[test]
fn rejects_an_invalid_field_instead_of_defaulting_it() {
    for (field, value) in [
        ("type", "transfer"),
        ("currency", "BTC"),
        ("date", "2025-02-30"),
        ("date", "yesterday"),
        ("date", "0025-03-05"),
        ("recurrence", "daily"),
    ] {
        assert_eq!(
            validate_fields(json!({ field: value }))["invalidField"],
            field,
            "{value}"
        );
    }
}

#[test]
fn rejects_an_item_that_is_not_an_object() {
    assert_eq!(
        validate_json(&json!("Lunch")),
        json!({ "note": "", "invalidField": "type" })
    );
}

#[test]
fn resolves_a_category_name_to_its_id() {
    assert_eq!(
        validate_fields(json!({ "category": "eating OUT" }))["category"],
        "c1"
    );
}

#[test]
fn replaces_a_category_of_the_other_type_with_the_matching_other() {
    let item = validate_fields(json!({ "type": "income", "category": "c1" }));
    assert_eq!(item["category"], "income-other");
}
