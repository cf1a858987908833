use std::collections::BTreeMap;

use actix_web::http::header::{CONTENT_TYPE, HeaderValue};
use actix_web::web::{Bytes, Data, Json};
use actix_web::{HttpRequest, HttpResponse, get};
use chrono::NaiveDate;
use moka::policy::EvictionPolicy;
use moka::sync::Cache;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::store::RateStore;
use super::table::RateTable;
use crate::currency::Currency;
use crate::error::{ApiError, ErrorResponse};
use crate::request::{deserialize_date, parse_query};

const MAX_HISTORY_DAYS: i64 = 11_000;
/// Two dates for every base currency. A body is at most 8 KB.
const MAX_CACHED_BODY_COUNT: u64 = 320;

/// Serialized `/fx` responses. The key includes the replica's `last_id`, so none is ever stale.
pub struct RatesBodyCache(Cache<(RatesQuery, i64), Bytes>);

impl Default for RatesBodyCache {
    fn default() -> Self {
        Self(
            Cache::builder()
                .max_capacity(MAX_CACHED_BODY_COUNT)
                .eviction_policy(EvictionPolicy::lru())
                .build(),
        )
    }
}

/// Serializes as a JSON number, which holds the 12 significant digits exactly.
#[derive(Serialize)]
struct JsonRate(#[serde(with = "rust_decimal::serde::float")] Decimal);

#[derive(Clone, Copy, PartialEq, Eq, Hash, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct RatesQuery {
    #[param(value_type = String, example = "USD")]
    base: Currency,
    #[serde(deserialize_with = "deserialize_date")]
    date: NaiveDate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RatesResponse {
    #[schema(value_type = String)]
    base: Currency,
    date: NaiveDate,
    /// Units of each currency per unit of `base`. A currency with no rate for `date` is omitted.
    #[schema(value_type = BTreeMap<String, f64>)]
    rates: BTreeMap<Currency, JsonRate>,
    /// The date of each rate that is older than `date`.
    #[schema(value_type = BTreeMap<String, NaiveDate>)]
    rate_dates: BTreeMap<Currency, NaiveDate>,
    /// Currencies whose rate may still change when a later observation arrives.
    #[schema(value_type = Vec<String>)]
    provisional_currencies: Vec<Currency>,
}

/// Returns the rates from one currency to every other on one date.
#[utoipa::path(
    tag = "fx",
    params(RatesQuery, ("X-App-Version" = String, Header)),
    responses(
        (status = OK, description = "The rates for the date", body = RatesResponse),
        (status = "default", description = "Failure", body = ErrorResponse),
    )
)]
#[get("/fx")]
pub async fn get_rates(
    request: HttpRequest,
    store: Data<RateStore>,
    body_cache: Data<RatesBodyCache>,
) -> Result<HttpResponse, ApiError> {
    let query: RatesQuery = parse_query(&request)?;
    let replica = store.read_replica();
    let RatesBodyCache(cache) = body_cache.get_ref();
    let body = cache
        .try_get_with((query, replica.last_id), || {
            serde_json::to_vec(&build_rates_response(&replica.table, query)).map(Bytes::from)
        })
        .map_err(ApiError::from_internal)?;
    Ok(HttpResponse::Ok()
        .insert_header((CONTENT_TYPE, HeaderValue::from_static("application/json")))
        .body(body))
}

fn build_rates_response(table: &RateTable, RatesQuery { base, date }: RatesQuery) -> RatesResponse {
    let mut response = RatesResponse {
        base,
        date,
        rates: BTreeMap::new(),
        rate_dates: BTreeMap::new(),
        provisional_currencies: Vec::new(),
    };
    for quote in Currency::list_all() {
        let Some(cross_rate) = table.compute_cross_rate(base, quote, date) else {
            continue;
        };
        response.rates.insert(quote, JsonRate(cross_rate.rate));
        if cross_rate.rate_date < date {
            response.rate_dates.insert(quote, cross_rate.rate_date);
        }
        if cross_rate.is_provisional {
            response.provisional_currencies.push(quote);
        }
    }
    response
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct RateHistoryQuery {
    #[param(value_type = String, example = "USD")]
    base: Currency,
    #[param(value_type = String, example = "EUR")]
    quote: Currency,
    #[serde(deserialize_with = "deserialize_date")]
    start_date: NaiveDate,
    /// Included. The range has at most 11,000 days.
    #[serde(deserialize_with = "deserialize_date")]
    end_date: NaiveDate,
}

#[derive(Serialize, ToSchema)]
struct RateHistoryResponse {
    #[schema(value_type = String)]
    base: Currency,
    #[schema(value_type = String)]
    quote: Currency,
    /// One entry for each calendar day that has a rate, in ascending order.
    rates: Vec<RateHistoryEntry>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RateHistoryEntry {
    date: NaiveDate,
    /// Units of `quote` per unit of `base`.
    #[schema(value_type = f64)]
    rate: JsonRate,
    rate_date: NaiveDate,
    is_provisional: bool,
}

/// Returns what `/fx` gives for one currency pair on each day of a range.
#[utoipa::path(
    tag = "fx",
    params(RateHistoryQuery, ("X-App-Version" = String, Header)),
    responses(
        (status = OK, description = "The rates in the range", body = RateHistoryResponse),
        (status = "default", description = "Failure", body = ErrorResponse),
    )
)]
#[get("/fx/history")]
pub async fn get_rate_history(
    request: HttpRequest,
    store: Data<RateStore>,
) -> Result<Json<RateHistoryResponse>, ApiError> {
    let RateHistoryQuery {
        base,
        quote,
        start_date,
        end_date,
    } = parse_query(&request)?;
    if end_date < start_date {
        return Err(ApiError::from_invalid_parameter(
            "endDate",
            "expected a date on or after startDate",
        ));
    }
    if (end_date - start_date).num_days() + 1 > MAX_HISTORY_DAYS {
        return Err(ApiError::RangeTooLong {
            max_days: MAX_HISTORY_DAYS,
        });
    }

    let replica = store.read_replica();
    let rates = start_date
        .iter_days()
        .take_while(|&date| date <= end_date)
        .filter_map(|date| {
            let cross_rate = replica.table.compute_cross_rate(base, quote, date)?;
            Some(RateHistoryEntry {
                date,
                rate: JsonRate(cross_rate.rate),
                rate_date: cross_rate.rate_date,
                is_provisional: cross_rate.is_provisional,
            })
        })
        .collect();
    Ok(Json(RateHistoryResponse { base, quote, rates }))
}
