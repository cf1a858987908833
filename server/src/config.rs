use std::collections::HashMap;
use std::fmt::Display;
use std::num::NonZeroU32;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use ipnet::IpNet;
use lettre::message::Mailbox;
use reqwest::Url;
use secrecy::SecretString;

use crate::middleware::app_version::AppVersion;
use crate::middleware::cors::AllowedOrigin;

/// Shorter than the app's 20-second timeout, so that the app receives the 504.
const AI_DEADLINE: Duration = Duration::from_secs(18);
const RATE_SYNC_INTERVAL: Duration = Duration::from_secs(15);

#[derive(Debug)]
pub struct Config {
    pub database_url: SecretString,
    pub host: String,
    pub port: u16,
    pub min_app_version: AppVersion,
    pub cors_allowed_origins: Vec<AllowedOrigin>,
    pub fx_feed_url: Option<BaseUrl>,
    pub rate_sync_interval: Duration,
    pub ai: AiConfig,
    pub mail: Option<MailConfig>,
}

#[derive(Debug)]
pub struct AiConfig {
    pub chat: Option<ProviderConfig>,
    pub transcription: Option<ProviderConfig>,
    pub max_tokens_field: String,
    pub max_tokens: NonZeroU32,
    pub deadline: Duration,
    pub client_limit_per_minute: NonZeroU32,
    pub client_limit_per_day: NonZeroU32,
    pub daily_call_limit: NonZeroU32,
    pub trusted_proxies: Vec<IpNet>,
}

#[derive(Debug)]
pub struct ProviderConfig {
    pub base_url: BaseUrl,
    pub api_key: Option<SecretString>,
    pub model: String,
}

#[derive(Debug)]
pub struct MailConfig {
    pub smtp_url: SecretString,
    pub sender: Mailbox,
    pub recipient: Mailbox,
}

impl Config {
    /// Validates environment `variables`. Each error names its variable.
    pub fn from_variables(
        variables: impl IntoIterator<Item = (String, String)>,
    ) -> anyhow::Result<Self> {
        let environment = Environment(variables.into_iter().collect());
        Ok(Self {
            database_url: environment.read_required::<String>("DATABASE_URL")?.into(),
            host: environment.read_or_default("HOST", "127.0.0.1")?,
            port: environment.read_or_default("PORT", "8080")?,
            min_app_version: environment.read_or_default("MIN_APP_VERSION", "1.0.0")?,
            cors_allowed_origins: environment.read_list("CORS_ALLOWED_ORIGINS")?,
            fx_feed_url: environment.read_optional("FX_FEED_URL")?,
            rate_sync_interval: RATE_SYNC_INTERVAL,
            ai: read_ai_config(&environment)?,
            mail: read_mail_config(&environment)?,
        })
    }
}

fn read_ai_config(environment: &Environment) -> anyhow::Result<AiConfig> {
    let max_tokens_field: String =
        environment.read_or_default("AI_MAX_TOKENS_FIELD", "max_completion_tokens")?;
    ensure!(
        ["max_completion_tokens", "max_tokens"].contains(&max_tokens_field.as_str()),
        "AI_MAX_TOKENS_FIELD is invalid: expected max_completion_tokens or max_tokens"
    );
    Ok(AiConfig {
        chat: read_provider_config(environment, "AI")?,
        transcription: read_provider_config(environment, "TRANSCRIPTION")?,
        max_tokens_field,
        max_tokens: environment.read_or_default("AI_MAX_TOKENS", "4096")?,
        deadline: AI_DEADLINE,
        client_limit_per_minute: environment.read_or_default("AI_CLIENT_LIMIT_PER_MINUTE", "20")?,
        client_limit_per_day: environment.read_or_default("AI_CLIENT_LIMIT_PER_DAY", "200")?,
        daily_call_limit: environment.read_or_default("AI_DAILY_CALL_LIMIT", "10000")?,
        trusted_proxies: environment.read_list("TRUSTED_PROXIES")?,
    })
}

fn read_provider_config(
    environment: &Environment,
    prefix: &str,
) -> anyhow::Result<Option<ProviderConfig>> {
    let [base_url, api_key, model] =
        ["BASE_URL", "API_KEY", "MODEL"].map(|suffix| format!("{prefix}_{suffix}"));
    if !environment.has_any(&[&base_url, &api_key, &model]) {
        return Ok(None);
    }
    Ok(Some(ProviderConfig {
        base_url: environment.read_required(&base_url)?,
        api_key: environment.get_value(&api_key).map(SecretString::from),
        model: environment.read_required(&model)?,
    }))
}

fn read_mail_config(environment: &Environment) -> anyhow::Result<Option<MailConfig>> {
    if !environment.has_any(&["SMTP_URL", "MAIL_FROM", "MAIL_TO"]) {
        return Ok(None);
    }
    Ok(Some(MailConfig {
        smtp_url: environment.read_required::<String>("SMTP_URL")?.into(),
        sender: environment.read_required("MAIL_FROM")?,
        recipient: environment.read_required("MAIL_TO")?,
    }))
}

/// Environment variables by name. An empty value counts as unset.
struct Environment(HashMap<String, String>);

impl Environment {
    fn get_value(&self, name: &str) -> Option<&str> {
        let value = self.0.get(name)?.trim();
        (!value.is_empty()).then_some(value)
    }

    fn has_any(&self, names: &[&str]) -> bool {
        names.iter().any(|name| self.get_value(name).is_some())
    }

    fn read_optional<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        self.get_value(name)
            .map(|value| parse_variable(name, value))
            .transpose()
    }

    fn read_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.read_optional(name)?
            .with_context(|| format!("{name} is required"))
    }

    fn read_or_default<T: FromStr<Err: Display>>(
        &self,
        name: &str,
        default: &str,
    ) -> anyhow::Result<T> {
        parse_variable(name, self.get_value(name).unwrap_or(default))
    }

    fn read_list<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Vec<T>> {
        self.get_value(name)
            .into_iter()
            .flat_map(|list| list.split(','))
            .map(|value| parse_variable(name, value.trim()))
            .collect()
    }
}

fn parse_variable<T: FromStr<Err: Display>>(name: &str, value: &str) -> anyhow::Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}

/// An HTTP or HTTPS URL to which endpoint paths are appended.
#[derive(Debug)]
pub struct BaseUrl(Url);

impl BaseUrl {
    pub fn append_path(&self, path: &str) -> Url {
        let mut url = self.0.clone();
        url.set_path(&format!("{}/{path}", self.0.path().trim_end_matches('/')));
        url
    }
}

impl FromStr for BaseUrl {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let url = Url::parse(text)?;
        ensure!(
            matches!(url.scheme(), "http" | "https"),
            "expected an http or https URL"
        );
        Ok(Self(url))
    }
}

#[cfg(test)]
mod tests;
