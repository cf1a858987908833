use std::collections::HashSet;
use std::sync::Arc;
use std::time::Duration;

use chrono::NaiveDate;
use diesel::{PgConnection, QueryResult};
use parking_lot::{RwLock, RwLockReadGuard};

use super::screening::{ScreeningResult, screen_observations};
use super::table::RateTable;
use super::{Observation, queries};
use crate::database::{Database, run_exclusive_transaction};

/// The rows of `fx_rates` up to `last_id`, in memory.
#[derive(Default)]
pub struct Replica {
    pub table: RateTable,
    pub last_id: i64,
}

/// Writes rates to PostgreSQL and keeps this instance's replica up to date.
#[derive(Clone)]
pub struct RateStore {
    database: Database,
    replica: Arc<RwLock<Replica>>,
}

impl RateStore {
    /// Loads the stored rates, after storing the `seed_observations` that the database lacks.
    pub async fn open(
        database: Database,
        seed_observations: impl IntoIterator<Item = Observation> + Send + 'static,
    ) -> anyhow::Result<Self> {
        let replica = Arc::default();
        let store = Self { database, replica };
        store
            .run_write(move |connection, table| {
                let missing_observations: Vec<_> = seed_observations
                    .into_iter()
                    .filter(|seed| !table.contains(seed.currency, seed.date))
                    .collect();
                queries::insert_rates(connection, &missing_observations)
            })
            .await?;
        Ok(store)
    }

    pub fn read_replica(&self) -> RwLockReadGuard<'_, Replica> {
        self.replica.read()
    }

    /// Loads the rates that other instances store, every `interval`. Never returns.
    pub(crate) async fn sync_periodically(&self, interval: Duration) {
        loop {
            tokio::time::sleep(interval).await;
            let replica = Arc::clone(&self.replica);
            let query = move |connection: &mut _| sync_replica(connection, &replica);
            if let Err(error) = self.database.run_query(query).await {
                tracing::warn!("cannot load new exchange rates: {error:#}");
            }
        }
    }

    pub(super) async fn load_feed_cursor(&self) -> anyhow::Result<Option<NaiveDate>> {
        self.database.run_query(queries::load_feed_cursor).await
    }

    /// Screens and stores `observations` atomically. The result holds only what is new.
    pub(super) async fn store_feed_observations(
        &self,
        observations: Vec<Observation>,
    ) -> anyhow::Result<ScreeningResult> {
        self.run_write(move |connection, table| {
            let already_withheld: HashSet<_> = queries::load_withheld_rates(connection)?
                .into_iter()
                .collect();
            let mut result =
                screen_observations(table, already_withheld.iter().chain(&observations));

            queries::insert_rates(connection, &result.accepted)?;
            let withheld = result.withheld.iter().map(|entry| &entry.observation);
            queries::replace_withheld_rates(connection, withheld)?;
            if let Some(latest_date) = observations.iter().map(|entry| entry.date).max() {
                queries::advance_feed_cursor(connection, latest_date)?;
            }

            result
                .withheld
                .retain(|entry| !already_withheld.contains(&entry.observation));
            Ok(result)
        })
        .await
    }

    /// Runs `write` as the only writer among all instances, with a table of every stored rate.
    async fn run_write<T: Send + 'static>(
        &self,
        write: impl FnOnce(&mut PgConnection, &RateTable) -> QueryResult<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let replica = Arc::clone(&self.replica);
        self.database
            .run_query(move |connection| {
                let result = run_exclusive_transaction(connection, |connection| {
                    sync_replica(connection, &replica)?;
                    write(connection, &replica.upgradable_read().table)
                })?;
                sync_replica(connection, &replica)?;
                Ok(result)
            })
            .await
    }
}

/// Database work holds only an upgradable lock, which excludes other database work but not
/// readers, so a slow database never delays a request.
fn sync_replica(connection: &mut PgConnection, replica: &RwLock<Replica>) -> QueryResult<()> {
    let mut replica = replica.upgradable_read();
    while let Some(page) = queries::load_rate_page(connection, replica.last_id)? {
        replica.with_upgraded(|replica| {
            for observation in page.observations {
                replica.table.insert(observation);
            }
            replica.last_id = page.last_id;
        });
    }
    Ok(())
}
