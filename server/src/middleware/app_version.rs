use std::fmt;
use std::str::FromStr;

use actix_web::body::BoxBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::HeaderName;
use actix_web::middleware::Next;

use crate::error::ApiError;

pub const APP_VERSION_HEADER: HeaderName = HeaderName::from_static("x-app-version");

/// A store version. Not SemVer, since the stores also allow `1` and `1.2`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct AppVersion([u32; 3]);

#[derive(Debug, thiserror::Error)]
#[error("expected a version such as 1.2.0")]
pub struct InvalidVersionError;

impl FromStr for AppVersion {
    type Err = InvalidVersionError;

    /// Ignores a suffix such as `-beta.1`.
    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let numbers = text.split_once(['-', '+']).map_or(text, |parts| parts.0);
        let mut components = [0; 3];
        for (index, number) in numbers.splitn(3, '.').enumerate() {
            components[index] = number.parse().map_err(|_| InvalidVersionError)?;
        }
        Ok(Self(components))
    }
}

impl fmt::Display for AppVersion {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let [major, minor, patch] = self.0;
        write!(formatter, "{major}.{minor}.{patch}")
    }
}

/// Answers 426 when `X-App-Version` is missing, invalid or below `min_version`.
pub async fn require_supported_version(
    min_version: AppVersion,
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    let is_supported = read_app_version(&request).is_some_and(|version| version >= min_version);
    if is_supported || request.path() == "/health" {
        return next.call(request).await;
    }
    // An `Err` would bypass the CORS middleware, and a browser could not read the 426.
    Ok(request.error_response(ApiError::UnsupportedClient { min_version }))
}

fn read_app_version(request: &ServiceRequest) -> Option<AppVersion> {
    let header = request.headers().get(APP_VERSION_HEADER)?;
    header.to_str().ok()?.parse().ok()
}
