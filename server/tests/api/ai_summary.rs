use serde_json::{Value, json};

use crate::support::server::TestServer;

fn create_transaction() -> Value {
    json!({
        "type": "expense",
        "amount": "€1,140.00",
        "category": "Housing",
        "date": "2026-12-01",
        "note": "é".repeat(40),
    })
}

fn create_summary_request() -> Value {
    let comparison = json!({
        "previousTotal": "€1,200.00",
        "direction": "decrease",
        "difference": "€60.00",
        "percentChange": "5%",
    });
    json!({
        "periodType": "month",
        "start": "2026-12-01",
        "end": "2026-12-31",
        "language": "de",
        "aggregates": {
            "isInProgress": false,
            "previousPeriod": { "start": "2026-11-01", "end": "2026-11-30" },
            "income": { "total": "€4,000.00" },
            "expenses": { "total": "€1,140.00", "comparison": comparison },
            "net": { "total": "€2,860.00" },
            "savingsRate": "72%",
            "incomeCategories": [{ "name": "Salary", "total": "€4,000.00", "share": "100%" }],
            "expenseCategories": [{ "name": "Housing", "total": "€1,140.00", "share": "100%" }],
            "topTransactions": [create_transaction()],
        },
    })
}

async fn start_server(summary: &str) -> TestServer {
    let server = TestServer::start().await;
    server
        .provider
        .set_model_output(json!({ "text": summary }))
        .await;
    server
}

#[tokio::test]
async fn returns_the_trimmed_summary() {
    let server = start_server("Du hast €1,140.00 ausgegeben.\n").await;

    let response = server
        .client
        .post_json("/ai/summary", &create_summary_request())
        .await;

    assert_eq!(
        response.body,
        json!({ "text": "Du hast €1,140.00 ausgegeben." })
    );
}

#[tokio::test]
async fn sends_the_language_and_figures_unchanged() {
    let server = start_server("Summary").await;

    server
        .client
        .post_json("/ai/summary", &create_summary_request())
        .await;

    let (_, input) = server.provider.read_messages().await;
    assert_eq!(input, create_summary_request());
}

#[tokio::test]
async fn a_blank_summary_becomes_502() {
    let server = start_server(" ").await;

    let response = server
        .client
        .post_json("/ai/summary", &create_summary_request())
        .await;

    assert_eq!(response.get_status_and_code(), (502, "provider_error"));
}

#[tokio::test]
async fn does_not_forward_data_beyond_the_aggregates() {
    let server = start_server("Summary").await;
    let mut request = create_summary_request();
    request["aggregates"]["netWorth"] = json!("€184,269.50");

    let response = server.client.post_json("/ai/summary", &request).await;

    assert_eq!(response.get_status_and_code(), (400, "invalid_request"));
    assert!(server.provider.list_requests().await.is_empty());
}

#[tokio::test]
async fn names_the_invalid_field() {
    let server = start_server("Summary").await;
    for (pointer, value, expected_prefix) in [
        ("/periodType", json!("decade"), "Invalid periodType"),
        ("/end", json!("2026-11-30"), "Invalid end"),
        ("/language", json!("German, in verse"), "Invalid language"),
        (
            "/aggregates/topTransactions",
            json!(vec![create_transaction(); 11]),
            "Invalid aggregates.topTransactions: expected at most 10 items",
        ),
        (
            "/aggregates/topTransactions/0/note",
            json!("a".repeat(41)),
            "Invalid aggregates.topTransactions[0].note: expected at most 40 characters",
        ),
    ] {
        let mut request = create_summary_request();
        *request.pointer_mut(pointer).unwrap() = value;

        let response = server.client.post_json("/ai/summary", &request).await;

        assert_eq!(response.status, 400);
        let message = response.body["message"].as_str().unwrap();
        assert!(message.starts_with(expected_prefix), "{message}");
    }
}
