//! Tests over HTTP, each with its own PostgreSQL database. One binary keeps linking short.

mod ai_limits;
mod ai_parse;
mod ai_provider_faults;
mod ai_summary;
mod ai_transcribe;
mod database_outage;
mod fx;
mod fx_refresh;
mod instances;
mod middleware;
mod openapi;
#[cfg(unix)]
mod process;
mod support;
