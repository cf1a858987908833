use chrono::NaiveDate;
use diesel::prelude::*;
use rust_decimal::Decimal;

use super::Observation;
use crate::schema::{fx_feed_cursor, fx_rates, fx_withheld_rates};

/// Bounds the memory that libpq needs for one result.
const PAGE_ROW_COUNT: i64 = 2_000;

#[derive(Queryable, Insertable)]
#[diesel(table_name = fx_rates, table_name = fx_withheld_rates)]
#[diesel(treat_none_as_default_value = false)]
struct RateRow {
    currency: String,
    date: NaiveDate,
    rate: Decimal,
}

impl RateRow {
    fn from_observation(observation: &Observation) -> Self {
        Self {
            currency: observation.currency.to_string(),
            date: observation.date,
            rate: observation.rate,
        }
    }

    /// Returns `None` for a currency that another release stored and this one does not support.
    fn into_observation(self) -> Option<Observation> {
        Some(Observation {
            currency: self.currency.parse().ok()?,
            date: self.date,
            rate: self.rate,
        })
    }
}

pub struct RatePage {
    pub observations: Vec<Observation>,
    pub last_id: i64,
}

/// Returns the next rows whose id is above `after_id`, or `None` when there are none.
pub fn load_rate_page(
    connection: &mut PgConnection,
    after_id: i64,
) -> QueryResult<Option<RatePage>> {
    let rows: Vec<(i64, RateRow)> = fx_rates::table
        .select((
            fx_rates::id,
            (fx_rates::currency, fx_rates::date, fx_rates::rate),
        ))
        .filter(fx_rates::id.gt(after_id))
        .order(fx_rates::id)
        .limit(PAGE_ROW_COUNT)
        .load(connection)?;
    let Some(&(last_id, _)) = rows.last() else {
        return Ok(None);
    };
    let observations = rows
        .into_iter()
        .filter_map(|(_, row)| row.into_observation())
        .collect();
    Ok(Some(RatePage {
        observations,
        last_id,
    }))
}

/// Call inside `run_exclusive_transaction`, which makes ids ascend in commit order.
pub fn insert_rates(
    connection: &mut PgConnection,
    observations: &[Observation],
) -> QueryResult<()> {
    for page in observations.chunks(PAGE_ROW_COUNT as usize) {
        let rows: Vec<_> = page.iter().map(RateRow::from_observation).collect();
        diesel::copy_from(fx_rates::table)
            .from_insertable(&rows)
            .execute(connection)?;
    }
    Ok(())
}

pub fn load_withheld_rates(connection: &mut PgConnection) -> QueryResult<Vec<Observation>> {
    let rows: Vec<RateRow> = fx_withheld_rates::table.load(connection)?;
    Ok(rows
        .into_iter()
        .filter_map(RateRow::into_observation)
        .collect())
}

pub fn replace_withheld_rates<'a>(
    connection: &mut PgConnection,
    observations: impl Iterator<Item = &'a Observation>,
) -> QueryResult<()> {
    let rows: Vec<_> = observations.map(RateRow::from_observation).collect();
    diesel::delete(fx_withheld_rates::table).execute(connection)?;
    diesel::copy_from(fx_withheld_rates::table)
        .from_insertable(&rows)
        .execute(connection)?;
    Ok(())
}

pub fn load_feed_cursor(connection: &mut PgConnection) -> QueryResult<Option<NaiveDate>> {
    fx_feed_cursor::table
        .select(fx_feed_cursor::latest_date)
        .first(connection)
        .optional()
}

/// Sets the cursor to `latest_date` unless it is already later.
pub fn advance_feed_cursor(
    connection: &mut PgConnection,
    latest_date: NaiveDate,
) -> QueryResult<()> {
    use diesel::query_dsl::methods::FilterDsl;

    diesel::insert_into(fx_feed_cursor::table)
        .values(fx_feed_cursor::latest_date.eq(latest_date))
        .on_conflict(fx_feed_cursor::id)
        .do_update()
        .set(fx_feed_cursor::latest_date.eq(latest_date))
        .filter(fx_feed_cursor::latest_date.lt(latest_date))
        .execute(connection)?;
    Ok(())
}
