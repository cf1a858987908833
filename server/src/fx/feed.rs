use std::time::Duration;

use anyhow::ensure;
use chrono::NaiveDate;
use reqwest::{Client, Url};
use rust_decimal::Decimal;
use serde::Deserialize;

use super::Observation;
use crate::config::BaseUrl;
use crate::currency::Currency;
use crate::request::deserialize_date;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(120);

#[derive(Deserialize)]
struct FeedRow {
    #[serde(deserialize_with = "deserialize_date")]
    date: NaiveDate,
    base: String,
    quote: String,
    rate: Decimal,
}

/// A client for a rate feed in the format of Frankfurter v2.
pub struct FeedClient {
    client: Client,
    rates_url: Url,
}

impl FeedClient {
    pub fn new(base_url: BaseUrl) -> anyhow::Result<Self> {
        Ok(Self {
            client: Client::builder().timeout(REQUEST_TIMEOUT).build()?,
            rates_url: base_url.append_path("v2/rates"),
        })
    }

    /// Returns the observations of supported currencies. One malformed row fails the whole response.
    pub(super) async fn fetch_observations(
        &self,
        start_date: NaiveDate,
        end_date: NaiveDate,
    ) -> anyhow::Result<Vec<Observation>> {
        let rows = self
            .fetch_rows(start_date, end_date)
            .await
            // The error is logged and mailed, and FX_FEED_URL may hold a credential.
            .map_err(reqwest::Error::without_url)?;

        let mut observations = Vec::new();
        for FeedRow {
            date,
            base,
            quote,
            rate,
        } in rows
        {
            ensure!(base == "EUR", "expected base EUR, received {base}");
            // A row dated tomorrow is left for tomorrow's refresh: the feed may still revise it.
            if let Ok(currency) = quote.parse::<Currency>()
                && !currency.is_euro()
                && date <= end_date
            {
                observations.push(Observation {
                    currency,
                    date,
                    rate,
                });
            }
        }
        Ok(observations)
    }

    async fn fetch_rows(
        &self,
        start_date: NaiveDate,
        end_date: NaiveDate,
    ) -> reqwest::Result<Vec<FeedRow>> {
        self.client
            .get(self.rates_url.clone())
            .query(&[("from", start_date), ("to", end_date)])
            .send()
            .await?
            .error_for_status()?
            .json()
            .await
    }
}
