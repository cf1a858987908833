use std::time::{Duration, Instant};

use actix_web::HttpRequest;
use ipnet::IpNet;

use super::client_address::resolve_client_address;
use super::client_limit::ClientLimiter;
use super::daily_cap::reserve_provider_call;
use super::provider::{ChatClient, TranscriptionClient};
use crate::config::AiConfig;
use crate::database::Database;
use crate::error::ApiError;

/// The provider clients, and the limits that every AI endpoint shares.
pub struct AiService {
    chat_client: Option<ChatClient>,
    transcription_client: Option<TranscriptionClient>,
    client_limiter: ClientLimiter,
    trusted_proxies: Vec<IpNet>,
    daily_call_limit: u32,
    deadline: Duration,
}

impl AiService {
    pub fn new(config: AiConfig) -> anyhow::Result<Self> {
        // A redirect would send user data to a host that the operator did not configure.
        let http_client = reqwest::Client::builder()
            .redirect(reqwest::redirect::Policy::none())
            .build()?;
        Ok(Self {
            chat_client: config.chat.map(|provider| ChatClient {
                http_client: http_client.clone(),
                provider,
                max_tokens_field: config.max_tokens_field,
                max_tokens: config.max_tokens.get(),
            }),
            transcription_client: config.transcription.map(|provider| TranscriptionClient {
                http_client,
                provider,
            }),
            client_limiter: ClientLimiter::new(
                config.client_limit_per_minute.get(),
                config.client_limit_per_day.get(),
            ),
            trusted_proxies: config.trusted_proxies,
            daily_call_limit: config.daily_call_limit.get(),
            deadline: config.deadline,
        })
    }

    pub fn get_chat_client(&self) -> Result<&ChatClient, ApiError> {
        self.chat_client.as_ref().ok_or(ApiError::AiNotConfigured)
    }

    pub fn get_transcription_client(&self) -> Result<&TranscriptionClient, ApiError> {
        self.transcription_client
            .as_ref()
            .ok_or(ApiError::AiNotConfigured)
    }

    /// Applies the client's limits first, so that a refused client cannot exhaust the shared cap.
    pub async fn reserve_call(
        &self,
        request: &HttpRequest,
        database: &Database,
    ) -> Result<(), ApiError> {
        let client = resolve_client_address(request, &self.trusted_proxies);
        self.client_limiter.record_call(client, Instant::now())?;
        reserve_provider_call(database, self.daily_call_limit).await
    }

    /// Gives `call` one deadline for its upload, database query and provider request together.
    pub async fn enforce_deadline<T>(
        &self,
        call: impl Future<Output = Result<T, ApiError>>,
    ) -> Result<T, ApiError> {
        tokio::time::timeout(self.deadline, call)
            .await
            .map_err(|_| {
                tracing::warn!("AI call exceeded the deadline of {:?}", self.deadline);
                ApiError::ProviderTimeout
            })?
    }
}
