//! Decides which feed observations are plausible enough to serve.

use std::collections::BTreeMap;
use std::fmt;

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::Observation;
use super::table::{DatedRate, RateTable};
use crate::currency::Currency;

const MAX_UNCONFIRMED_FACTOR: Decimal = Decimal::TEN;

#[derive(Debug, PartialEq)]
pub enum WithholdingReason {
    NotPositive,
    UnconfirmedJump,
}

#[derive(Debug)]
pub struct WithheldObservation {
    pub observation: Observation,
    pub reason: WithholdingReason,
}

impl fmt::Display for WithheldObservation {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let Observation {
            currency,
            date,
            rate,
        } = self.observation;
        let reason = match self.reason {
            WithholdingReason::NotPositive => "not positive",
            WithholdingReason::UnconfirmedJump => "moved more than tenfold, unconfirmed",
        };
        write!(formatter, "{currency} {date} {rate}: {reason}")
    }
}

#[derive(Debug, Default)]
pub struct ScreeningResult {
    pub accepted: Vec<Observation>,
    pub withheld: Vec<WithheldObservation>,
}

/// Partitions the `candidates` that `stored` lacks. Of two for one currency and date, the last counts.
pub fn screen_observations<'a>(
    stored: &RateTable,
    candidates: impl Iterator<Item = &'a Observation>,
) -> ScreeningResult {
    let candidates: BTreeMap<(Currency, NaiveDate), Observation> = candidates
        .filter(|candidate| !stored.contains(candidate.currency, candidate.date))
        .map(|&candidate| ((candidate.currency, candidate.date), candidate))
        .collect();
    let positive_candidates: RateTable = candidates
        .values()
        .filter(|candidate| candidate.rate > Decimal::ZERO)
        .copied()
        .collect();

    let mut accepted = RateTable::default();
    let mut result = ScreeningResult::default();
    for ((currency, date), observation) in candidates {
        let previous = [stored, &accepted]
            .into_iter()
            .filter_map(|table| table.find_on_or_before(currency, date))
            .max_by_key(|entry| entry.date);
        let next = [stored, &positive_candidates]
            .into_iter()
            .filter_map(|table| table.find_after(currency, date))
            .min_by_key(|entry| entry.date);
        match find_withholding_reason(previous, observation.rate, next) {
            Some(reason) => result.withheld.push(WithheldObservation {
                observation,
                reason,
            }),
            None => {
                accepted.insert(observation);
                result.accepted.push(observation);
            }
        }
    }
    result
}

/// A jump is confirmed when `next` is closer to `rate` than to `previous`.
fn find_withholding_reason(
    previous: Option<DatedRate>,
    rate: Decimal,
    next: Option<DatedRate>,
) -> Option<WithholdingReason> {
    if rate <= Decimal::ZERO {
        return Some(WithholdingReason::NotPositive);
    }
    let previous_rate = previous?.rate;
    let is_jump = compute_factor(previous_rate, rate) > MAX_UNCONFIRMED_FACTOR;
    let is_confirmed = next.is_some_and(|next| {
        compute_factor(next.rate, rate) < compute_factor(next.rate, previous_rate)
    });
    (is_jump && !is_confirmed).then_some(WithholdingReason::UnconfirmedJump)
}

/// Returns the larger of two positive rates divided by the smaller.
fn compute_factor(first: Decimal, second: Decimal) -> Decimal {
    first
        .max(second)
        .checked_div(first.min(second))
        .unwrap_or(Decimal::MAX)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::fx::create_observation;

    /// Screens daily `rates` that follow a stored rate of 100, and returns the accepted ones.
    fn list_accepted_rates(rates: &[&str]) -> Vec<String> {
        let stored = RateTable::from_iter([create_observation("ARS", "2025-03-01", "100")]);
        let candidates: Vec<_> = (2..)
            .zip(rates)
            .map(|(day, rate)| create_observation("ARS", &format!("2025-03-{day:02}"), rate))
            .collect();
        let result = screen_observations(&stored, candidates.iter());
        result
            .accepted
            .iter()
            .map(|entry| entry.rate.to_string())
            .collect()
    }

    #[test]
    fn accepts_a_move_of_exactly_tenfold() {
        assert_eq!(list_accepted_rates(&["1000"]), ["1000"]);
    }

    #[test]
    fn withholds_rates_that_are_not_positive() {
        assert_eq!(list_accepted_rates(&["0", "-100", "101"]), ["101"]);
    }

    #[test]
    fn withholds_a_jump_with_no_next_observation() {
        assert_eq!(list_accepted_rates(&["101", "9"]), ["101"]);
    }

    #[test]
    fn withholds_a_spike_even_within_tenfold_of_the_next_observation() {
        assert_eq!(list_accepted_rates(&["1100", "120"]), ["120"]);
    }

    #[test]
    fn accepts_a_jump_that_the_next_observation_confirms() {
        assert_eq!(list_accepted_rates(&["3000", "3100"]), ["3000", "3100"]);
    }

    #[test]
    fn does_not_confirm_a_spike_with_a_later_spike() {
        assert_eq!(list_accepted_rates(&["3000", "101", "3000"]), ["101"]);
    }
}
