use std::time::Duration;

use actix_web::web;
use anyhow::Context;
use diesel::prelude::*;
use diesel::r2d2::{ConnectionManager, NopErrorHandler, Pool};
use diesel::sql_types::BigInt;
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use secrecy::{ExposeSecret, SecretString};

use crate::error::ApiError;

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const MAX_CONNECTION_COUNT: u32 = 5;
const CONNECTION_TIMEOUT: Duration = Duration::from_secs(2);
/// Also covers a connection that is open but unresponsive, which `CONNECTION_TIMEOUT` does not.
const REQUEST_QUERY_TIMEOUT: Duration = Duration::from_millis(2500);
const WRITE_LOCK_KEY: i64 = i64::from_be_bytes(*b"dotworth");

#[derive(Clone)]
pub struct Database {
    pool: Pool<ConnectionManager<PgConnection>>,
}

impl Database {
    /// Connects to `url` and applies the pending migrations.
    pub async fn open(url: SecretString) -> anyhow::Result<Self> {
        let manager = ConnectionManager::new(url.expose_secret());
        web::block(move || run_migrations(&url)).await??;
        let pool = Pool::builder()
            .max_size(MAX_CONNECTION_COUNT)
            .min_idle(Some(1))
            .connection_timeout(CONNECTION_TIMEOUT)
            // Callers log the error once. The default handler logs every reconnection attempt.
            .error_handler(Box::new(NopErrorHandler))
            .build_unchecked(manager);
        Ok(Self { pool })
    }

    /// Runs `query` on the blocking thread pool.
    pub async fn run_query<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut PgConnection) -> QueryResult<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let pool = self.pool.clone();
        web::block(move || Ok(query(&mut *pool.get()?)?)).await?
    }

    /// Runs `query` for a waiting client: a failure or `REQUEST_QUERY_TIMEOUT` becomes a 503.
    pub(crate) async fn run_request_query<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut PgConnection) -> QueryResult<T> + Send + 'static,
    ) -> Result<T, ApiError> {
        tokio::time::timeout(REQUEST_QUERY_TIMEOUT, self.run_query(query))
            .await
            .unwrap_or_else(|elapsed| Err(elapsed.into()))
            .map_err(|error| {
                tracing::error!("database query failed: {error:#}");
                ApiError::DatabaseUnavailable
            })
    }
}

/// Runs `operation` in a transaction that excludes the same call on every other instance.
pub(crate) fn run_exclusive_transaction<T, E: From<diesel::result::Error>>(
    connection: &mut PgConnection,
    operation: impl FnOnce(&mut PgConnection) -> Result<T, E>,
) -> Result<T, E> {
    // READ COMMITTED lets `operation` see what the previous lock holder committed.
    connection
        .build_transaction()
        .read_committed()
        .run(|connection| {
            diesel::sql_query("SELECT pg_advisory_xact_lock($1)")
                .bind::<BigInt, _>(WRITE_LOCK_KEY)
                .execute(connection)?;
            operation(connection)
        })
}

fn run_migrations(url: &SecretString) -> anyhow::Result<()> {
    let mut connection = PgConnection::establish(url.expose_secret())
        .context("cannot connect to the PostgreSQL database in DATABASE_URL")?;
    run_exclusive_transaction(&mut connection, |connection| {
        connection
            .run_pending_migrations(MIGRATIONS)
            .map_err(anyhow::Error::from_boxed)
            .context("cannot migrate the database in DATABASE_URL")?;
        Ok(())
    })
}
