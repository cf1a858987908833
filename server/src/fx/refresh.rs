use std::pin::Pin;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, ensure};
use chrono::{Days, Months, NaiveDate, Utc};
use tokio_cron_scheduler::{Job, JobScheduler};

use super::feed::FeedClient;
use super::store::RateStore;
use crate::mail::Mailer;

/// 17:00 UTC, after the ECB publishes at about 16:00 Central European Time.
const DAILY_SCHEDULE: &str = "0 0 17 * * *";
const BACKFILL_PERIOD: Months = Months::new(120);
/// Requested again on each refresh, for observations that are published late.
const OVERLAP_PERIOD: Days = Days::new(30);
/// The feed answers 422 to very long ranges.
const DAYS_PER_REQUEST: u64 = 60;
/// Longer than any run of bank holidays.
const MAX_FEED_AGE_DAYS: i64 = 7;

#[derive(Default)]
struct RefreshProgress {
    stored_count: usize,
    withheld_descriptions: Vec<String>,
}

/// Copies new observations from the feed to the store. Any number of instances may run it at once.
pub struct RateRefresher {
    feed: FeedClient,
    store: RateStore,
    mailer: Option<Mailer>,
}

impl RateRefresher {
    pub fn new(feed: FeedClient, store: RateStore, mailer: Option<Mailer>) -> Self {
        Self {
            feed,
            store,
            mailer,
        }
    }

    /// Refreshes in the background now, and then on `DAILY_SCHEDULE`.
    pub async fn start_schedule(self) -> anyhow::Result<JobScheduler> {
        let refresher = Arc::new(self);
        let run_job = move |_, _| -> Pin<Box<dyn Future<Output = ()> + Send>> {
            let refresher = Arc::clone(&refresher);
            Box::pin(async move { refresher.refresh_rates(Utc::now().date_naive()).await })
        };
        let startup_job = Job::new_one_shot_async(Duration::ZERO, run_job.clone())?;
        let daily_job = Job::new_async(DAILY_SCHEDULE, run_job)?;

        let scheduler = JobScheduler::new().await?;
        scheduler.add(startup_job).await?;
        scheduler.add(daily_job).await?;
        scheduler.start().await?;
        Ok(scheduler)
    }

    /// Catches up through `today`, and reports failures and withheld rates to the operator.
    pub async fn refresh_rates(&self, today: NaiveDate) {
        let mut progress = RefreshProgress::default();
        match self.import_observations(today, &mut progress).await {
            Ok(()) => tracing::info!(
                stored_count = progress.stored_count,
                "exchange rates refreshed"
            ),
            Err(error) => {
                self.notify_operator("exchange rate refresh failed", format!("{error:#}"))
                    .await;
            }
        }
        if !progress.withheld_descriptions.is_empty() {
            let details = progress.withheld_descriptions.join("\n");
            self.notify_operator("exchange rates withheld", details)
                .await;
        }
    }

    /// Commits each feed response with its cursor, so an interrupted backfill resumes.
    async fn import_observations(
        &self,
        today: NaiveDate,
        progress: &mut RefreshProgress,
    ) -> anyhow::Result<()> {
        let mut start_date = match self.store.load_feed_cursor().await? {
            Some(latest_date) => latest_date - OVERLAP_PERIOD,
            None => today - BACKFILL_PERIOD,
        };
        while start_date <= today {
            let end_date = today.min(start_date + Days::new(DAYS_PER_REQUEST - 1));
            let observations = self
                .feed
                .fetch_observations(start_date, end_date)
                .await
                .with_context(|| {
                    format!("cannot read FX_FEED_URL from {start_date} to {end_date}")
                })?;
            let result = self.store.store_feed_observations(observations).await?;
            progress.stored_count += result.accepted.len();
            progress
                .withheld_descriptions
                .extend(result.withheld.iter().map(ToString::to_string));
            start_date = end_date + Days::new(1);
        }

        let cursor = self.store.load_feed_cursor().await?;
        let latest_date = cursor.context("FX_FEED_URL returned no rates")?;
        ensure!(
            (today - latest_date).num_days() <= MAX_FEED_AGE_DAYS,
            "FX_FEED_URL returned no rates after {latest_date}"
        );
        Ok(())
    }

    async fn notify_operator(&self, subject: &str, details: String) {
        tracing::error!("{subject}: {details}");
        if let Some(mailer) = &self.mailer
            && let Err(error) = mailer.send_notice(subject, details).await
        {
            tracing::error!("cannot send mail through SMTP_URL: {error:#}");
        }
    }
}
