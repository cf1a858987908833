//! The Dotworth API: exchange rates and AI calls. It keeps no user state.

mod ai;
pub mod application;
pub mod config;
pub mod currency;
pub mod database;
mod error;
pub mod fx;
mod health;
pub mod mail;
mod middleware;
mod request;
pub mod routes;
mod schema;
