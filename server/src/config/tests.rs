use super::*;

fn read_config(variables: &[(&str, &str)]) -> anyhow::Result<Config> {
    let database_url = [("DATABASE_URL", "postgres://localhost/dotworth")];
    let variables = database_url.iter().chain(variables);
    Config::from_variables(variables.map(|&(name, value)| (name.into(), value.into())))
}

fn read_error(variables: &[(&str, &str)]) -> String {
    read_config(variables).unwrap_err().to_string()
}

#[test]
fn requires_database_url() {
    assert_eq!(
        read_error(&[("DATABASE_URL", "")]),
        "DATABASE_URL is required"
    );
}

#[test]
fn has_no_default_provider_or_feed() {
    let config = read_config(&[]).unwrap();
    assert!(config.ai.chat.is_none());
    assert!(config.ai.transcription.is_none());
    assert!(config.fx_feed_url.is_none());
}

#[test]
fn names_an_invalid_variable() {
    for (name, value) in [
        ("PORT", "80800"),
        ("MIN_APP_VERSION", "latest"),
        ("CORS_ALLOWED_ORIGINS", "localhost:5173"),
        ("FX_FEED_URL", "localhost:8080"),
        ("AI_DAILY_CALL_LIMIT", "0"),
        ("AI_MAX_TOKENS_FIELD", "model"),
        ("TRUSTED_PROXIES", "10.0.0.0/8,proxy"),
    ] {
        let error = read_error(&[(name, value)]);
        assert!(error.starts_with(&format!("{name} is invalid")), "{error}");
    }
}

#[test]
fn rejects_a_partly_configured_service() {
    assert_eq!(
        read_error(&[("AI_API_KEY", "key")]),
        "AI_BASE_URL is required"
    );
    assert_eq!(
        read_error(&[("SMTP_URL", "smtp://localhost")]),
        "MAIL_FROM is required"
    );
}

#[test]
fn accepts_the_example_file() {
    let variables = dotenvy::from_read_iter(include_str!("../../.env.example").as_bytes());
    let config = Config::from_variables(variables.map(Result::unwrap)).unwrap();
    assert_eq!(config.port, 8080);
}

#[test]
fn appends_a_path_with_or_without_a_trailing_slash() {
    for text in ["http://localhost/v1", "http://localhost/v1/"] {
        let url = text
            .parse::<BaseUrl>()
            .unwrap()
            .append_path("chat/completions");
        assert_eq!(url.as_str(), "http://localhost/v1/chat/completions");
    }
}
