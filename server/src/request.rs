//! Request deserialization whose errors name the parameter, which Actix's extractors do not.

use std::fmt::Display;

use actix_web::{HttpRequest, web};
use chrono::NaiveDate;
use serde::de::{self, DeserializeOwned};
use serde::{Deserialize, Deserializer};

use crate::error::ApiError;

const MAX_JSON_BYTES: usize = 64 * 1024;

pub fn parse_query<T: DeserializeOwned>(request: &HttpRequest) -> Result<T, ApiError> {
    let pairs = form_urlencoded::parse(request.query_string().as_bytes());
    serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs))
        .map_err(|error| convert_error(&error, "query"))
}

pub async fn read_json<T: DeserializeOwned>(payload: web::Payload) -> Result<T, ApiError> {
    let body = payload
        .to_bytes_limited(MAX_JSON_BYTES)
        .await
        .map_err(|_| ApiError::PayloadTooLarge {
            max_bytes: MAX_JSON_BYTES,
        })?
        .map_err(|error| ApiError::from_invalid_parameter("body", error))?;
    let value: serde_json::Value = serde_json::from_slice(&body)
        .map_err(|error| ApiError::from_invalid_parameter("body", error))?;
    serde_path_to_error::deserialize(value).map_err(|error| convert_error(&error, "body"))
}

fn convert_error(error: &serde_path_to_error::Error<impl Display>, root_name: &str) -> ApiError {
    match error.path().iter().next() {
        Some(_) => ApiError::from_invalid_parameter(&error.path().to_string(), error.inner()),
        None => ApiError::from_invalid_parameter(root_name, error.inner()),
    }
}

/// Accepts only `YYYY-MM-DD`. chrono alone also accepts `2025-3-5` and years that PostgreSQL rejects.
pub fn deserialize_date<'de, D: Deserializer<'de>>(deserializer: D) -> Result<NaiveDate, D::Error> {
    let text = String::deserialize(deserializer)?;
    let has_iso_shape = text.split('-').map(str::len).eq([4, 2, 2])
        && text
            .bytes()
            .all(|byte| byte.is_ascii_digit() || byte == b'-');
    match text.parse() {
        Ok(date) if has_iso_shape => Ok(date),
        _ => Err(de::Error::custom("expected a calendar date as YYYY-MM-DD")),
    }
}

/// Accepts a string of at most `MAX_CHARACTERS` Unicode code points.
pub fn deserialize_text<'de, D: Deserializer<'de>, const MAX_CHARACTERS: usize>(
    deserializer: D,
) -> Result<String, D::Error> {
    let text = String::deserialize(deserializer)?;
    if text.chars().count() > MAX_CHARACTERS {
        return Err(de::Error::custom(format!(
            "expected at most {MAX_CHARACTERS} characters"
        )));
    }
    Ok(text)
}
