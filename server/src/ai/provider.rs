//! Clients for an OpenAI-compatible provider.
//!
//! A provider's error body can quote the API key or the user's text, and a serde error quotes
//! its input. Neither is logged or returned.

use reqwest::multipart::{Form, Part};
use reqwest::{Client, RequestBuilder, StatusCode};
use secrecy::ExposeSecret;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};

use crate::config::ProviderConfig;
use crate::error::ApiError;

/// The system message of a task, and the JSON schema of its reply.
pub struct Prompt {
    pub instructions: &'static str,
    pub schema_name: &'static str,
    pub schema: &'static str,
}

pub struct ChatClient {
    pub http_client: Client,
    pub provider: ProviderConfig,
    pub max_tokens_field: String,
    pub max_tokens: u32,
}

#[derive(Deserialize)]
struct ChatCompletion {
    choices: Vec<ChatChoice>,
}

#[derive(Deserialize)]
struct ChatChoice {
    finish_reason: Option<String>,
    message: ChatMessage,
}

#[derive(Deserialize)]
struct ChatMessage {
    content: Option<String>,
    refusal: Option<String>,
}

impl ChatClient {
    /// Sends `input` as a JSON user message, so that user text is never part of the instructions.
    pub async fn request_completion<T: DeserializeOwned>(
        &self,
        prompt: &Prompt,
        input: &impl Serialize,
    ) -> Result<T, ApiError> {
        let schema: Value = serde_json::from_str(prompt.schema).map_err(ApiError::from_internal)?;
        let input = serde_json::to_string(input).map_err(ApiError::from_internal)?;
        let body = json!({
            "model": self.provider.model,
            "messages": [
                { "role": "system", "content": prompt.instructions },
                { "role": "user", "content": input },
            ],
            "response_format": {
                "type": "json_schema",
                "json_schema": { "name": prompt.schema_name, "strict": true, "schema": schema },
            },
            &self.max_tokens_field: self.max_tokens,
        });
        let url = self.provider.base_url.append_path("chat/completions");
        let request = self.http_client.post(url).json(&body);
        let completion: ChatCompletion = send_request(&self.provider, request).await?;

        let Some(ChatChoice {
            finish_reason,
            message,
        }) = completion.choices.into_iter().next()
        else {
            return Err(reject_response("choices is empty"));
        };
        if message.refusal.is_some_and(|refusal| !refusal.is_empty()) {
            return Err(reject_response("the model refused"));
        }
        match finish_reason.as_deref() {
            Some("stop") => serde_json::from_str(&message.content.unwrap_or_default())
                .map_err(|_| reject_response("content does not match the schema")),
            Some("length") => Err(reject_response("content was truncated at AI_MAX_TOKENS")),
            _ => Err(reject_response("finish_reason is not stop")),
        }
    }
}

pub struct TranscriptionClient {
    pub http_client: Client,
    pub provider: ProviderConfig,
}

#[derive(Deserialize)]
struct Transcription {
    text: String,
}

impl TranscriptionClient {
    pub async fn request_transcript(&self, audio: Vec<u8>) -> Result<String, ApiError> {
        let file = Part::bytes(audio)
            .file_name("audio.m4a")
            .mime_str("audio/mp4")
            .map_err(ApiError::from_internal)?;
        let form = Form::new()
            .text("model", self.provider.model.clone())
            .part("file", file);
        let url = self.provider.base_url.append_path("audio/transcriptions");
        let request = self.http_client.post(url).multipart(form);
        let transcription: Transcription = send_request(&self.provider, request).await?;
        Ok(transcription.text)
    }
}

async fn send_request<T: DeserializeOwned>(
    provider: &ProviderConfig,
    mut request: RequestBuilder,
) -> Result<T, ApiError> {
    if let Some(api_key) = &provider.api_key {
        request = request.bearer_auth(api_key.expose_secret());
    }
    let response = request.send().await.map_err(|error| {
        let error = anyhow::Error::new(error.without_url());
        tracing::warn!("AI provider is unreachable: {error:#}");
        ApiError::ProviderUnavailable
    })?;

    let status = response.status();
    if !status.is_success() {
        tracing::warn!("AI provider returned status {status}");
        return Err(match status {
            StatusCode::TOO_MANY_REQUESTS | StatusCode::SERVICE_UNAVAILABLE => {
                ApiError::ProviderUnavailable
            }
            StatusCode::REQUEST_TIMEOUT | StatusCode::GATEWAY_TIMEOUT => ApiError::ProviderTimeout,
            _ => ApiError::ProviderError,
        });
    }
    response
        .json()
        .await
        .map_err(|_| reject_response("the body does not match the protocol"))
}

/// `reason` is static so that it cannot contain provider content.
pub fn reject_response(reason: &'static str) -> ApiError {
    tracing::warn!("AI provider response rejected: {reason}");
    ApiError::ProviderError
}
