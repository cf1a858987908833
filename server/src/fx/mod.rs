//! Exchange rates. PostgreSQL holds euro observations; each instance serves from a copy in memory.

pub mod bundle;
pub mod feed;
pub(crate) mod handlers;
mod queries;
pub mod refresh;
mod screening;
pub mod store;
pub mod table;

use chrono::NaiveDate;
use rust_decimal::Decimal;

use crate::currency::Currency;

/// Units of `currency` per euro, as published for `date`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct Observation {
    pub currency: Currency,
    pub date: NaiveDate,
    pub rate: Decimal,
}

#[cfg(test)]
fn create_observation(code: &str, date: &str, rate: &str) -> Observation {
    Observation {
        currency: code.parse().unwrap(),
        date: date.parse().unwrap(),
        rate: rate.parse().unwrap(),
    }
}
