use std::io::{IsTerminal, stdout};

use anyhow::Context;
use dotworth_server::application::Application;
use dotworth_server::config::Config;
use dotworth_server::fx::bundle::read_bundled_observations;
use tracing::level_filters::LevelFilter;
use tracing_subscriber::EnvFilter;

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    if let Err(error) = dotenvy::from_path(".env")
        && !error.not_found()
    {
        return Err(error).context("cannot read .env");
    }
    let log_filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env()
        .context("RUST_LOG is invalid")?
        // lofty logs fragments of the uploads that it parses.
        .add_directive("lofty=off".parse()?);
    tracing_subscriber::fmt()
        .with_env_filter(log_filter)
        .with_ansi(stdout().is_terminal())
        .init();

    let config = Config::from_variables(std::env::vars())?;
    let application = Application::build(config, read_bundled_observations()).await?;
    tracing::info!("listening on http://{}", application.address);
    application.run_until_stopped().await
}
