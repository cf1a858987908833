use std::collections::HashMap;

use chrono::NaiveDate;
use rust_decimal::{Decimal, RoundingStrategy};

use super::Observation;
use crate::currency::Currency;

const SIGNIFICANT_DIGIT_COUNT: u32 = 12;
const MAX_GAP_DAYS: i64 = 90;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct DatedRate {
    pub date: NaiveDate,
    pub rate: Decimal,
}

#[derive(Debug, PartialEq)]
pub struct CrossRate {
    /// Units of the quote currency per unit of the base currency.
    pub rate: Decimal,
    pub rate_date: NaiveDate,
    /// A later observation may still change `rate`.
    pub is_provisional: bool,
}

/// Euro observations by currency, each series sorted by date.
#[derive(Default)]
pub struct RateTable {
    series_by_currency: HashMap<Currency, Vec<DatedRate>>,
}

impl RateTable {
    /// Keeps the existing rate when the currency already has one for that date.
    pub fn insert(
        &mut self,
        Observation {
            currency,
            date,
            rate,
        }: Observation,
    ) {
        let series = self.series_by_currency.entry(currency).or_default();
        if let Err(index) = series.binary_search_by_key(&date, |entry| entry.date) {
            series.insert(index, DatedRate { date, rate });
        }
    }

    pub fn contains(&self, currency: Currency, date: NaiveDate) -> bool {
        self.find_on_or_before(currency, date)
            .is_some_and(|entry| entry.date == date)
    }

    pub fn find_on_or_before(&self, currency: Currency, date: NaiveDate) -> Option<DatedRate> {
        if currency.is_euro() {
            let rate = Decimal::ONE;
            return Some(DatedRate { date, rate });
        }
        let series = self.series_by_currency.get(&currency)?;
        let end_index = series.partition_point(|entry| entry.date <= date);
        series[..end_index].last().copied()
    }

    pub fn find_after(&self, currency: Currency, date: NaiveDate) -> Option<DatedRate> {
        let series = self.series_by_currency.get(&currency)?;
        let index = series.partition_point(|entry| entry.date <= date);
        series.get(index).copied()
    }

    /// Returns the rate from `base` to `quote` for `date`, or `None` when either has no usable observation.
    pub fn compute_cross_rate(
        &self,
        base: Currency,
        quote: Currency,
        date: NaiveDate,
    ) -> Option<CrossRate> {
        let base_coverage = self.find_coverage(base, date)?;
        let quote_coverage = self.find_coverage(quote, date)?;

        // Both legs are read as of the older date. Otherwise the euro's move between the two
        // dates would distort the ratio, and a pegged pair such as USD/SAR would drift.
        let rate_date = base_coverage.latest_date.min(quote_coverage.latest_date);
        let base_rate = self.find_on_or_before(base, rate_date)?.rate;
        let quote_rate = self.find_on_or_before(quote, rate_date)?.rate;
        let rate = quote_rate.checked_div(base_rate)?.round_sf_with_strategy(
            SIGNIFICANT_DIGIT_COUNT,
            RoundingStrategy::MidpointAwayFromZero,
        )?;
        Some(CrossRate {
            rate: rate.normalize(),
            rate_date,
            is_provisional: base_coverage.is_provisional || quote_coverage.is_provisional,
        })
    }

    fn find_coverage(&self, currency: Currency, date: NaiveDate) -> Option<Coverage> {
        let latest_date = self.find_on_or_before(currency, date)?.date;
        let has_later_observation = self.find_after(currency, date).is_some();
        if has_later_observation && (date - latest_date).num_days() > MAX_GAP_DAYS {
            return None;
        }
        Some(Coverage {
            latest_date,
            is_provisional: latest_date < date && !has_later_observation,
        })
    }
}

/// How one currency's observations cover a requested date.
struct Coverage {
    latest_date: NaiveDate,
    is_provisional: bool,
}

impl FromIterator<Observation> for RateTable {
    fn from_iter<I: IntoIterator<Item = Observation>>(observations: I) -> Self {
        let mut table = Self::default();
        for observation in observations {
            table.insert(observation);
        }
        table
    }
}

#[cfg(test)]
mod tests;
