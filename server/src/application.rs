use std::net::{SocketAddr, TcpListener};
use std::time::Duration;

use actix_web::dev::{Server, ServerHandle};
use actix_web::middleware::from_fn;
use actix_web::web::{self, Data};
use actix_web::{App, HttpServer, ResponseError};
use anyhow::Context;
use utoipa_actix_web::AppExt;

use crate::ai::service::AiService;
use crate::ai::transcribe::build_upload_config;
use crate::config::Config;
use crate::database::Database;
use crate::error::ApiError;
use crate::fx::Observation;
use crate::fx::feed::FeedClient;
use crate::fx::handlers::RatesBodyCache;
use crate::fx::refresh::RateRefresher;
use crate::fx::store::RateStore;
use crate::mail::Mailer;
use crate::middleware::app_version::require_supported_version;
use crate::middleware::cors::build_cors;
use crate::middleware::request_log::log_request;
use crate::routes::configure_routes;

/// Longer than the AI deadline, so that shutdown lets every request in flight finish.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 20;

/// The HTTP server and its background jobs.
pub struct Application {
    pub address: SocketAddr,
    server: Server,
    rate_store: Data<RateStore>,
    rate_sync_interval: Duration,
    rate_refresher: Option<RateRefresher>,
}

impl Application {
    /// Migrates the database, stores the `seed_observations` that it lacks, and binds the port.
    pub async fn build(
        config: Config,
        seed_observations: impl IntoIterator<Item = Observation> + Send + 'static,
    ) -> anyhow::Result<Self> {
        let ai_service = Data::new(AiService::new(config.ai)?);
        let mailer = config.mail.map(Mailer::new).transpose()?;
        let feed = config.fx_feed_url.map(FeedClient::new).transpose()?;

        let database = Database::open(config.database_url).await?;
        let rate_store = Data::new(RateStore::open(database.clone(), seed_observations).await?);
        let rate_refresher =
            feed.map(|feed| RateRefresher::new(feed, RateStore::clone(&rate_store), mailer));

        let listener = TcpListener::bind((config.host.as_str(), config.port))
            .with_context(|| format!("cannot bind HOST={} PORT={}", config.host, config.port))?;
        let address = listener.local_addr()?;
        let database = Data::new(database);
        let body_cache = Data::new(RatesBodyCache::default());
        let worker_rate_store = rate_store.clone();
        let server = HttpServer::new(move || {
            App::new()
                .into_utoipa_app()
                .configure(configure_routes)
                .into_app()
                .default_service(web::to(async || ApiError::NotFound.error_response()))
                .app_data(database.clone())
                .app_data(worker_rate_store.clone())
                .app_data(body_cache.clone())
                .app_data(ai_service.clone())
                .app_data(build_upload_config())
                .wrap(from_fn(move |request, next| {
                    require_supported_version(config.min_app_version, request, next)
                }))
                .wrap(build_cors(&config.cors_allowed_origins))
                .wrap(from_fn(log_request))
        })
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run();

        Ok(Self {
            address,
            server,
            rate_store,
            rate_sync_interval: config.rate_sync_interval,
            rate_refresher,
        })
    }

    pub fn get_server_handle(&self) -> ServerHandle {
        self.server.handle()
    }

    /// Serves until a signal arrives. After SIGTERM, requests in flight finish first.
    pub async fn run_until_stopped(self) -> anyhow::Result<()> {
        let scheduler = match self.rate_refresher {
            Some(refresher) => Some(refresher.start_schedule().await?),
            None => {
                tracing::warn!("FX_FEED_URL is not set: exchange rates will not be refreshed");
                None
            }
        };
        tokio::select! {
            result = self.server => result?,
            () = self.rate_store.sync_periodically(self.rate_sync_interval) => {}
        }
        if let Some(mut scheduler) = scheduler {
            scheduler.shutdown().await?;
        }
        Ok(())
    }
}
