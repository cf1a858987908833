use reqwest::Method;
use serde_json::json;

use crate::support::client::{create_parse_request, send_request};
use crate::support::read_fixture;
use crate::support::server::TestServer;

async fn start_server(variables: &[(&str, &str)]) -> TestServer {
    let server = TestServer::start_with_variables(variables).await;
    server
        .provider
        .set_model_output(json!({ "items": [] }))
        .await;
    server
}

/// Sends one parse request with each `X-Forwarded-For` value, and returns the statuses.
async fn send_forwarded_requests(server: &TestServer, addresses: &[&str]) -> Vec<u16> {
    let mut statuses = Vec::new();
    for &address in addresses {
        let request = server
            .client
            .build_request(Method::POST, "/ai/parse")
            .header("X-Forwarded-For", address)
            .json(&create_parse_request("Gym 49"));
        statuses.push(send_request(request).await.status);
    }
    statuses
}

#[tokio::test]
async fn limits_a_client_per_minute() {
    let server = start_server(&[("AI_CLIENT_LIMIT_PER_MINUTE", "1")]).await;
    server.client.parse_text("Gym 49").await;

    let response = server.client.parse_text("Gym 49").await;

    assert_eq!(
        response.get_status_and_code(),
        (429, "minute_limit_reached")
    );
    assert!(response.headers.contains_key("retry-after"));
}

#[tokio::test]
async fn limits_a_client_per_day_across_endpoints() {
    let server = start_server(&[("AI_CLIENT_LIMIT_PER_DAY", "1")]).await;
    server.client.parse_text("Gym 49").await;

    let response = server
        .client
        .transcribe_audio(read_fixture("2-seconds.mp4"))
        .await;

    assert_eq!(response.get_status_and_code(), (429, "daily_limit_reached"));
}

#[tokio::test]
async fn limits_each_client_behind_a_trusted_proxy() {
    let server = start_server(&[
        ("AI_CLIENT_LIMIT_PER_DAY", "1"),
        ("TRUSTED_PROXIES", "127.0.0.1/32"),
    ])
    .await;

    let statuses = send_forwarded_requests(&server, &["192.0.2.1", "192.0.2.2", "192.0.2.1"]).await;

    assert_eq!(statuses, [200, 200, 429]);
}

#[tokio::test]
async fn ignores_forwarded_addresses_by_default() {
    let server = start_server(&[("AI_CLIENT_LIMIT_PER_DAY", "1")]).await;

    let statuses = send_forwarded_requests(&server, &["192.0.2.1", "192.0.2.2"]).await;

    assert_eq!(statuses, [200, 429]);
}

#[tokio::test]
async fn a_limited_client_does_not_consume_the_shared_limit() {
    let server = start_server(&[
        ("AI_CLIENT_LIMIT_PER_DAY", "1"),
        ("AI_DAILY_CALL_LIMIT", "2"),
        ("TRUSTED_PROXIES", "127.0.0.1/32"),
    ])
    .await;

    let statuses = send_forwarded_requests(&server, &["192.0.2.1", "192.0.2.1", "192.0.2.2"]).await;

    assert_eq!(statuses, [200, 429, 200]);
}

#[tokio::test]
async fn an_invalid_request_consumes_no_limit() {
    let server = start_server(&[
        ("AI_CLIENT_LIMIT_PER_DAY", "1"),
        ("AI_DAILY_CALL_LIMIT", "1"),
    ])
    .await;
    server.client.parse_text(&"a".repeat(501)).await;

    assert_eq!(server.client.parse_text("Gym 49").await.status, 200);
}
