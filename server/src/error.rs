use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use crate::middleware::app_version::AppVersion;

/// Every failure of the API. The app shows the message of a 4xx to its user.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("No endpoint matches this method and path.")]
    NotFound,
    #[error("Unsupported client: X-App-Version must be {min_version} or later.")]
    UnsupportedClient { min_version: AppVersion },
    #[error("The request is larger than the limit of {} KB.", max_bytes / 1024)]
    PayloadTooLarge { max_bytes: usize },
    #[error("The range from startDate to endDate is longer than the limit of {max_days} days.")]
    RangeTooLong { max_days: i64 },
    #[error("The text is longer than {max_characters} characters. Shorten it and try again.")]
    TextTooLong { max_characters: usize },
    #[error("The text has more than {max_items} transactions. Enter fewer at a time.")]
    TooManyItems { max_items: usize },
    #[error("The recording is not readable MPEG-4 audio. Record it again.")]
    InvalidAudio,
    #[error("The recording is longer than {max_seconds} seconds. Record a shorter one.")]
    AudioTooLong { max_seconds: u64 },
    #[error("No speech was recognized in the recording. Record it again.")]
    NoSpeech,
    #[error("You have reached the limit of {limit} AI requests a minute. Try again shortly.")]
    MinuteLimitReached {
        limit: u32,
        retry_after_seconds: u64,
    },
    #[error("You have reached the limit of {limit} AI requests a day. Try again tomorrow.")]
    DailyLimitReached {
        limit: u32,
        retry_after_seconds: u64,
    },
    #[error("The AI service has reached its daily limit. Try again tomorrow.")]
    ServiceLimitReached { retry_after_seconds: u64 },
    #[error("This AI feature is not configured on the server.")]
    AiNotConfigured,
    #[error("The AI provider did not return a usable response.")]
    ProviderError,
    #[error("The AI provider is unavailable.")]
    ProviderUnavailable,
    #[error("The AI request timed out.")]
    ProviderTimeout,
    #[error("The database is unavailable.")]
    DatabaseUnavailable,
    #[error("The server failed to process the request.")]
    Internal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    NotFound,
    UnsupportedClient,
    PayloadTooLarge,
    RangeTooLong,
    TextTooLong,
    TooManyItems,
    InvalidAudio,
    AudioTooLong,
    NoSpeech,
    MinuteLimitReached,
    DailyLimitReached,
    ServiceLimitReached,
    AiNotConfigured,
    ProviderError,
    ProviderUnavailable,
    ProviderTimeout,
    DatabaseUnavailable,
    InternalError,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    code: ErrorCode,
    message: String,
}

impl ApiError {
    pub fn from_invalid_parameter(name: &str, reason: impl std::fmt::Display) -> Self {
        Self::InvalidRequest(format!("Invalid {name}: {reason}."))
    }

    /// Logs `error` and keeps it out of the response.
    pub fn from_internal(error: impl std::error::Error) -> Self {
        tracing::error!("internal error: {error}");
        Self::Internal
    }

    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use ErrorCode as Code;
        use StatusCode as Status;
        match self {
            Self::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
            Self::NotFound => (Status::NOT_FOUND, Code::NotFound),
            Self::UnsupportedClient { .. } => (Status::UPGRADE_REQUIRED, Code::UnsupportedClient),
            Self::PayloadTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::PayloadTooLarge),
            Self::RangeTooLong { .. } => (Status::BAD_REQUEST, Code::RangeTooLong),
            Self::TextTooLong { .. } => (Status::BAD_REQUEST, Code::TextTooLong),
            Self::TooManyItems { .. } => (Status::UNPROCESSABLE_ENTITY, Code::TooManyItems),
            Self::InvalidAudio => (Status::UNSUPPORTED_MEDIA_TYPE, Code::InvalidAudio),
            Self::AudioTooLong { .. } => (Status::BAD_REQUEST, Code::AudioTooLong),
            Self::NoSpeech => (Status::UNPROCESSABLE_ENTITY, Code::NoSpeech),
            Self::MinuteLimitReached { .. } => {
                (Status::TOO_MANY_REQUESTS, Code::MinuteLimitReached)
            }
            Self::DailyLimitReached { .. } => (Status::TOO_MANY_REQUESTS, Code::DailyLimitReached),
            Self::ServiceLimitReached { .. } => {
                (Status::TOO_MANY_REQUESTS, Code::ServiceLimitReached)
            }
            Self::AiNotConfigured => (Status::SERVICE_UNAVAILABLE, Code::AiNotConfigured),
            Self::ProviderError => (Status::BAD_GATEWAY, Code::ProviderError),
            Self::ProviderUnavailable => (Status::SERVICE_UNAVAILABLE, Code::ProviderUnavailable),
            Self::ProviderTimeout => (Status::GATEWAY_TIMEOUT, Code::ProviderTimeout),
            Self::DatabaseUnavailable => (Status::SERVICE_UNAVAILABLE, Code::DatabaseUnavailable),
            Self::Internal => (Status::INTERNAL_SERVER_ERROR, Code::InternalError),
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let (status, code) = self.get_status_and_code();
        let mut response = HttpResponse::build(status);
        if let Self::MinuteLimitReached {
            retry_after_seconds,
            ..
        }
        | Self::DailyLimitReached {
            retry_after_seconds,
            ..
        }
        | Self::ServiceLimitReached {
            retry_after_seconds,
        } = self
        {
            response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
        }
        response.json(ErrorResponse {
            code,
            message: self.to_string(),
        })
    }
}
