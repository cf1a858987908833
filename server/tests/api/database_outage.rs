use std::time::Duration;

use diesel::connection::SimpleConnection;
use diesel::{Connection, PgConnection};
use serde_json::json;
use tokio::time::timeout;

use crate::support::server::TestServer;
use crate::support::wait_until;

const RESPONSE_TIMEOUT: Duration = Duration::from_secs(3);

#[tokio::test]
async fn requests_that_need_the_database_get_503_within_3_seconds() {
    let server = TestServer::start().await;
    server.database.start_outage();

    let requests = async {
        tokio::join!(
            server.client.get_json("/health"),
            server.client.parse_text("Gym 49")
        )
    };
    let (health, parse) = timeout(RESPONSE_TIMEOUT, requests).await.unwrap();

    assert_eq!(health.get_status_and_code(), (503, "database_unavailable"));
    assert_eq!(parse.get_status_and_code(), (503, "database_unavailable"));
}

#[tokio::test]
async fn a_blocked_query_gets_503_within_3_seconds() {
    let server = TestServer::start().await;
    let mut connection = PgConnection::establish(&server.database.url).unwrap();
    connection
        .batch_execute("BEGIN; LOCK TABLE ai_daily_usage")
        .unwrap();

    let request = server.client.parse_text("Gym 49");
    let response = timeout(RESPONSE_TIMEOUT, request).await.unwrap();

    assert_eq!(
        response.get_status_and_code(),
        (503, "database_unavailable")
    );
}

#[tokio::test]
async fn rates_are_served_during_an_outage() {
    let server = TestServer::start().await;
    server.database.start_outage();

    let response = server.client.get_json("/fx?base=EUR&date=2025-03-07").await;

    assert_eq!(response.body["rates"]["USD"], 1.08);
}

#[tokio::test]
async fn recovers_without_a_restart() {
    let server = TestServer::start().await;
    server
        .provider
        .set_model_output(json!({ "items": [] }))
        .await;
    server.database.start_outage();
    assert_eq!(server.client.get_json("/health").await.status, 503);

    server.database.end_outage();

    wait_until(async || server.client.get_json("/health").await.status == 200).await;
    assert_eq!(server.client.parse_text("Gym 49").await.status, 200);
}
