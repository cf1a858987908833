//! Validation of the items that the model returns. Not every provider enforces the schema.

use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::ToSchema;

use super::TransactionType;
use super::parse::{ParseCategory, ParseRequest};
use crate::currency::Currency;
use crate::request::deserialize_date;

const MAX_AMOUNT_DIGITS: u32 = 12;
/// The years that the app can store.
const SUPPORTED_YEARS: RangeInclusive<i32> = 1900..=2999;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum Recurrence {
    None,
    Weekly,
    Monthly,
    Yearly,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ParsedItem {
    #[serde(rename = "type")]
    transaction_type: TransactionType,
    /// A positive decimal with a point and exactly as many decimals as `currency` has.
    #[schema(example = "3.50")]
    amount: String,
    #[schema(value_type = String, example = "EUR")]
    currency: Currency,
    /// The id of a request category of the same type, or `expense-other` or `income-other`.
    category: String,
    date: NaiveDate,
    note: String,
    recurrence: Recurrence,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RejectedItem {
    /// What the entry was for, in the user's words. May be empty.
    note: String,
    invalid_field: ItemField,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ItemField {
    Type,
    Amount,
    Currency,
    Date,
    Recurrence,
}

/// An unstated currency, date or recurrence takes its default. An invalid one rejects the item,
/// because a default would change its meaning: 0.5 BTC is not 0.50 EUR.
pub fn validate_item(item: &Value, request: &ParseRequest) -> Result<ParsedItem, RejectedItem> {
    let note = read_field(item, "note").unwrap_or_default();
    let reject_field = |invalid_field| RejectedItem {
        note: note.clone(),
        invalid_field,
    };

    let transaction_type =
        TransactionType::deserialize(&item["type"]).map_err(|_| reject_field(ItemField::Type))?;
    let currency = match read_field(item, "currency") {
        Some(code) => code
            .to_uppercase()
            .parse()
            .map_err(|_| reject_field(ItemField::Currency))?,
        None => request.display_currency,
    };
    let amount = read_field(item, "amount")
        .and_then(|text| normalize_amount(&text, currency))
        .ok_or_else(|| reject_field(ItemField::Amount))?;
    let date = match read_field(item, "date") {
        Some(text) => parse_item_date(text).ok_or_else(|| reject_field(ItemField::Date))?,
        None => request.today,
    };
    let recurrence = match read_field(item, "recurrence") {
        Some(text) => Recurrence::deserialize(Value::String(text))
            .map_err(|_| reject_field(ItemField::Recurrence))?,
        None => Recurrence::None,
    };
    let category = resolve_category_id(
        read_field(item, "category"),
        transaction_type,
        &request.categories,
    );

    Ok(ParsedItem {
        transaction_type,
        amount,
        currency,
        category,
        date,
        note,
        recurrence,
    })
}

/// Returns the field as trimmed text, or `None` when it is missing, null or blank.
fn read_field(item: &Value, name: &str) -> Option<String> {
    match &item[name] {
        Value::Null => None,
        Value::String(text) if text.trim().is_empty() => None,
        Value::String(text) => Some(text.trim().to_owned()),
        value => Some(value.to_string()),
    }
}

fn parse_item_date(text: String) -> Option<NaiveDate> {
    let date = deserialize_date(Value::String(text)).ok()?;
    SUPPORTED_YEARS.contains(&date.year()).then_some(date)
}

/// Returns `text` with the decimals of `currency`, or `None` when that would change its value.
fn normalize_amount(text: &str, currency: Currency) -> Option<String> {
    let written_amount = Decimal::from_str_exact(text).ok()?;
    // "2400.00" is a valid JPY amount, but the zeros of "285.000" may be a thousands group.
    if written_amount.scale() > currency.exponent().max(2) {
        return None;
    }
    let mut amount = written_amount.normalize();
    if amount <= Decimal::ZERO
        || amount.scale() > currency.exponent()
        || amount.mantissa() >= 10_i128.pow(MAX_AMOUNT_DIGITS)
    {
        return None;
    }
    amount.rescale(currency.exponent());
    Some(amount.to_string())
}

/// Accepts a category's name as well as its id, since models confuse the two.
fn resolve_category_id(
    id_or_name: Option<String>,
    transaction_type: TransactionType,
    categories: &[ParseCategory],
) -> String {
    let category = id_or_name.and_then(|value| {
        categories.iter().find(|category| {
            category.transaction_type == transaction_type
                && (category.id == value || category.name.to_lowercase() == value.to_lowercase())
        })
    });
    match (category, transaction_type) {
        (Some(category), _) => category.id.clone(),
        (None, TransactionType::Income) => "income-other".to_owned(),
        (None, TransactionType::Expense) => "expense-other".to_owned(),
    }
}

#[cfg(test)]
mod tests;
