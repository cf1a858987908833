//! Parsing, summaries and transcription through an OpenAI-compatible provider.
//!
//! Request and provider content is user data: nothing in this module may log or store it.

mod aggregates;
mod client_address;
mod client_limit;
mod daily_cap;
mod item;
pub mod parse;
mod provider;
pub mod service;
pub mod summary;
pub mod transcribe;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum TransactionType {
    Income,
    Expense,
}
