use reqwest::Method;
use serde_json::json;

use crate::support::client::{ApiResponse, send_request};
use crate::support::server::TestServer;

const RATES_PATH: &str = "/fx?base=USD&date=2025-03-07";
const PREVIEW_ORIGIN: &str = "http://localhost:5173";

async fn request_rates(
    server: &TestServer,
    method: Method,
    headers: &[(&str, &str)],
) -> ApiResponse {
    let mut request = server.client.build_unversioned_request(method, RATES_PATH);
    for &(name, value) in headers {
        request = request.header(name, value);
    }
    send_request(request).await
}

#[tokio::test]
async fn compares_the_app_version_numerically() {
    let server = TestServer::start_with_variables(&[("MIN_APP_VERSION", "1.9.0")]).await;
    for (version, expected_status) in [
        ("1.8.99", 426),
        ("1.9.0", 200),
        ("1.9", 200),
        ("1.10.0", 200),
        ("2.0.0-beta.1", 200),
        ("latest", 426),
    ] {
        let response = request_rates(&server, Method::GET, &[("X-App-Version", version)]).await;

        assert_eq!(response.status, expected_status, "{version}");
    }
}

#[tokio::test]
async fn refuses_a_missing_version_header() {
    let server = TestServer::start().await;

    let response = request_rates(&server, Method::GET, &[]).await;

    assert_eq!(response.get_status_and_code(), (426, "unsupported_client"));
}

#[tokio::test]
async fn health_needs_no_version_header() {
    let server = TestServer::start().await;

    let request = server
        .client
        .build_unversioned_request(Method::GET, "/health");

    assert_eq!(send_request(request).await.body, json!({ "status": "ok" }));
}

#[tokio::test]
async fn an_unknown_route_gets_the_error_body() {
    let server = TestServer::start().await;
    for path in ["/rates", "/ai/parse"] {
        let response = server.client.get_json(path).await;

        assert_eq!(response.get_status_and_code(), (404, "not_found"), "{path}");
    }
}

#[tokio::test]
async fn allows_only_the_configured_origins() {
    for (origins, is_allowed) in [
        ("", false),
        ("http://localhost:3000", false),
        ("http://localhost:3000, http://localhost:5173/", true),
        ("*", true),
    ] {
        let server = TestServer::start_with_variables(&[("CORS_ALLOWED_ORIGINS", origins)]).await;
        let headers = [
            ("Origin", PREVIEW_ORIGIN),
            ("Access-Control-Request-Method", "GET"),
            ("Access-Control-Request-Headers", "x-app-version"),
        ];

        let response = request_rates(&server, Method::OPTIONS, &headers).await;

        assert_eq!(response.status == 200, is_allowed, "{origins}");
    }
}

#[tokio::test]
async fn a_426_has_cors_headers() {
    let server = TestServer::start_with_variables(&[("CORS_ALLOWED_ORIGINS", "*")]).await;

    let response = request_rates(&server, Method::GET, &[("Origin", PREVIEW_ORIGIN)]).await;

    assert_eq!(response.status, 426);
    assert_eq!(
        response.headers["access-control-allow-origin"],
        PREVIEW_ORIGIN
    );
}
