use chrono::{NaiveDate, Timelike, Utc};
use diesel::query_dsl::methods::FilterDsl;
use diesel::{ExpressionMethods, PgConnection, QueryResult, RunQueryDsl};

use crate::database::Database;
use crate::error::ApiError;
use crate::schema::ai_daily_usage;

const SECONDS_PER_DAY: u32 = 24 * 60 * 60;

/// Counts one provider call against the `limit` that all instances share for the current UTC day.
pub async fn reserve_provider_call(database: &Database, limit: u32) -> Result<(), ApiError> {
    let now = Utc::now();
    let is_reserved = database
        .run_request_query(move |connection| {
            increment_call_count(connection, now.date_naive(), limit)
        })
        .await?;
    if !is_reserved {
        return Err(ApiError::ServiceLimitReached {
            retry_after_seconds: (SECONDS_PER_DAY - now.num_seconds_from_midnight()).into(),
        });
    }
    Ok(())
}

/// Returns `false`, and changes nothing, when the count for `date` has reached `limit`.
fn increment_call_count(
    connection: &mut PgConnection,
    date: NaiveDate,
    limit: u32,
) -> QueryResult<bool> {
    let row_count = diesel::insert_into(ai_daily_usage::table)
        .values((
            ai_daily_usage::date.eq(date),
            ai_daily_usage::call_count.eq(1),
        ))
        .on_conflict(ai_daily_usage::date)
        .do_update()
        .set(ai_daily_usage::call_count.eq(ai_daily_usage::call_count + 1))
        .filter(ai_daily_usage::call_count.lt(i64::from(limit)))
        .execute(connection)?;
    Ok(row_count == 1)
}
