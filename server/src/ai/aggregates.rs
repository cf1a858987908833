//! The figures that a summary is written from. Unknown fields are refused, so that nothing
//! beyond what the consent dialog lists can reach the provider.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::TransactionType;
use crate::request::{deserialize_date, deserialize_text};

/// The app computes every figure and formats it for the user, as in `€2,581.00` and `38%`.
/// Lists are sorted by amount, largest first.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct SummaryAggregates {
    /// The period has not ended, so the figures cover only its days so far.
    is_in_progress: bool,
    /// The days that each `comparison` refers to. Omitted when they have no transactions.
    #[serde(skip_serializing_if = "Option::is_none")]
    previous_period: Option<PreviousPeriod>,
    income: PeriodTotal,
    expenses: PeriodTotal,
    /// Income minus expenses, with a minus sign when negative.
    net: PeriodTotal,
    /// `net` as a percentage of income. Omitted unless both are positive.
    #[serde(skip_serializing_if = "Option::is_none")]
    savings_rate: Option<String>,
    income_categories: Vec<CategoryTotal>,
    expense_categories: Vec<CategoryTotal>,
    #[schema(max_items = 10)]
    pub top_transactions: Vec<TopTransaction>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct PreviousPeriod {
    #[serde(deserialize_with = "deserialize_date")]
    start: NaiveDate,
    #[serde(deserialize_with = "deserialize_date")]
    end: NaiveDate,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct PeriodTotal {
    total: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    comparison: Option<Comparison>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct CategoryTotal {
    name: String,
    total: String,
    /// `total` as a percentage of the period's income or expenses.
    share: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    comparison: Option<Comparison>,
}

/// A total compared with the same total in `previousPeriod`.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
struct Comparison {
    previous_total: String,
    direction: ChangeDirection,
    /// Without a sign.
    difference: String,
    /// Without a sign. Omitted when `previousTotal` is zero.
    #[serde(skip_serializing_if = "Option::is_none")]
    percent_change: Option<String>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
enum ChangeDirection {
    Increase,
    Decrease,
    Unchanged,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct TopTransaction {
    #[serde(rename = "type")]
    transaction_type: TransactionType,
    amount: String,
    /// The category's name.
    category: String,
    #[serde(deserialize_with = "deserialize_date")]
    date: NaiveDate,
    #[serde(deserialize_with = "deserialize_text::<_, 40>")]
    #[schema(max_length = 40)]
    note: String,
}
