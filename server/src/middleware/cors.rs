use std::str::FromStr;

use actix_cors::Cors;
use actix_web::http::header;
use actix_web::middleware::Condition;
use anyhow::ensure;
use reqwest::Url;

use super::app_version::APP_VERSION_HEADER;

const PREFLIGHT_MAX_AGE_SECONDS: usize = 3600;

#[derive(Clone, Debug)]
pub enum AllowedOrigin {
    Any,
    Exact(String),
}

impl FromStr for AllowedOrigin {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        if text == "*" {
            return Ok(Self::Any);
        }
        let origin = Url::parse(text)?.origin();
        ensure!(
            origin.is_tuple(),
            "expected * or an origin such as http://localhost:5173"
        );
        Ok(Self::Exact(origin.ascii_serialization()))
    }
}

/// Disabled when `allowed_origins` is empty: the phone app needs no CORS.
pub fn build_cors(allowed_origins: &[AllowedOrigin]) -> Condition<Cors> {
    let mut cors = Cors::default()
        .allowed_methods(["GET", "POST"])
        .allowed_headers([header::CONTENT_TYPE, APP_VERSION_HEADER])
        .expose_headers([header::RETRY_AFTER])
        .max_age(PREFLIGHT_MAX_AGE_SECONDS);
    for origin in allowed_origins {
        cors = match origin {
            AllowedOrigin::Any => cors.allow_any_origin(),
            AllowedOrigin::Exact(origin) => cors.allowed_origin(origin),
        };
    }
    Condition::new(!allowed_origins.is_empty(), cors)
}
