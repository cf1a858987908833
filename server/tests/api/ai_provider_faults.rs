use std::net::TcpListener;
use std::thread;
use std::time::Duration;

use serde_json::json;
use wiremock::ResponseTemplate;

use crate::support::client::ApiResponse;
use crate::support::provider::{create_completion, create_successful_completion};
use crate::support::server::TestServer;

async fn parse_with_provider_response(response: ResponseTemplate) -> ApiResponse {
    let server = TestServer::start().await;
    server.provider.set_chat_response(response).await;
    server.client.parse_text("Gym 49").await
}

#[tokio::test]
async fn a_slow_provider_becomes_504() {
    let server = TestServer::start_with_config(&[], |config| {
        config.ai.deadline = Duration::from_millis(500);
    })
    .await;
    let completion = create_successful_completion(json!({ "items": [] }));
    server
        .provider
        .set_chat_response(completion.set_delay(Duration::from_secs(30)))
        .await;

    let response = server.client.parse_text("Gym 49").await;

    assert_eq!(response.get_status_and_code(), (504, "provider_timeout"));
}

#[tokio::test]
async fn status_429_becomes_503() {
    let response = parse_with_provider_response(ResponseTemplate::new(429)).await;

    assert_eq!(
        response.get_status_and_code(),
        (503, "provider_unavailable")
    );
}

#[tokio::test]
async fn status_500_becomes_502() {
    let response = parse_with_provider_response(ResponseTemplate::new(500)).await;

    assert_eq!(response.get_status_and_code(), (502, "provider_error"));
}

#[tokio::test]
async fn does_not_expose_the_error_body() {
    let body = json!({ "error": { "message": "Incorrect API key: secret-chat-key", "code": 401 } });

    let response =
        parse_with_provider_response(ResponseTemplate::new(401).set_body_json(body)).await;

    assert_eq!(
        response.body,
        json!({
            "code": "provider_error",
            "message": "The AI provider did not return a usable response.",
        })
    );
}

#[tokio::test]
async fn a_refusal_becomes_502() {
    let message = json!({ "content": r#"{"items":[]}"#, "refusal": "I cannot help with that." });

    let response = parse_with_provider_response(create_completion("stop", message)).await;

    assert_eq!(response.get_status_and_code(), (502, "provider_error"));
}

#[tokio::test]
async fn a_truncated_completion_becomes_502_even_when_it_parses() {
    let message = json!({ "content": r#"{"items":[]}"# });

    let response = parse_with_provider_response(create_completion("length", message)).await;

    assert_eq!(response.get_status_and_code(), (502, "provider_error"));
}

#[tokio::test]
async fn a_malformed_completion_becomes_502() {
    for provider_response in [
        ResponseTemplate::new(200).set_body_string("<html>"),
        ResponseTemplate::new(200).set_body_json(json!({ "choices": [] })),
        create_completion("stop", json!({ "content": null })),
        create_completion("stop", json!({ "content": r#"{"items":[{"type":"# })),
        create_successful_completion(json!({ "transactions": [] })),
    ] {
        let response = parse_with_provider_response(provider_response).await;

        assert_eq!(response.get_status_and_code(), (502, "provider_error"));
    }
}

#[tokio::test]
async fn a_closed_connection_becomes_503() {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let base_url = format!("http://{}", listener.local_addr().unwrap());
    thread::spawn(move || drop(listener.accept()));
    let server = TestServer::start_with_variables(&[("AI_BASE_URL", &base_url)]).await;

    let response = server.client.parse_text("Gym 49").await;

    assert_eq!(
        response.get_status_and_code(),
        (503, "provider_unavailable")
    );
}

#[tokio::test]
async fn an_unconfigured_provider_becomes_503() {
    let variables = [("AI_BASE_URL", ""), ("AI_API_KEY", ""), ("AI_MODEL", "")];
    let server = TestServer::start_with_variables(&variables).await;

    let response = server.client.parse_text("Gym 49").await;

    assert_eq!(response.get_status_and_code(), (503, "ai_not_configured"));
}
